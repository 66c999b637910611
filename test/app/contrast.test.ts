import { describe, expect, test } from "vitest";
import { PALETTES } from "../../src/theme/palettes";
import { INK_CLASSES, TINT_CLASSES } from "../../src/theme/tones";

const SURFACES = ["canvas", "card", "raised"];
const tintOf = (tone) => TINT_CLASSES[tone].replace("bg-", "");

/** WCAG 2's relative luminance. */
function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function surfacesUnder(ink) {
  if (ink === "on-accent") return ["accent"];
  if (ink === "canvas") return ["ink"];
  return [
    ...SURFACES,
    ...(ink === "ink" || ink === "muted" ? Object.keys(TINT_CLASSES) : [ink]).map(tintOf),
  ];
}

test("the measure gives WCAG's known ratios", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))("%s", (_, palette) => {
  const pairs = Object.keys(INK_CLASSES).flatMap((ink) =>
    surfacesUnder(ink).map((surface) => [ink, surface]),
  );

  test.each(pairs)("%s text on %s is 4.5:1 or better", (ink, surface) => {
    expect(contrast(palette[ink], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["outline", "accent", "bad"])("a field's %s border is 3:1 or better", (border) => {
    expect(
      Math.min(contrast(palette[border], palette.canvas), contrast(palette[border], palette.card)),
    ).toBeGreaterThanOrEqual(3);
  });
});
