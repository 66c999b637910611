import fc from "fast-check";
import { expect, test } from "vitest";
import { canCorrectStart, distanceKm, isJump, readingAfter } from "../src/odometer";
import { correctStart } from "../src/shift-steps";
import { forAll } from "./support/property";
import { ended, started } from "./support/shifts";

test("more than 1,000 km is a jump", () => {
  const ends = [154_864, 155_754, 155_755, 301_464];
  expect(ends.map((km) => isJump(154_754, km))).toEqual([false, false, true, true]);
});

test("a shift has a distance once it has ended", () => {
  const shift = started({ startOdometerKm: 154_754 });
  expect(distanceKm(shift)).toBeNull();
  expect(distanceKm(ended(shift, { endOdometerKm: 154_864 }))).toBe(110);
});

test.for<[number, number | null, number]>([
  [12_010, null, 12_010],
  [12_000, 12_140, 12_140],
  [13_000, 14_000, 14_000],
  [13_001, 13_100, 12_000],
  [12_010, 13_011, 12_010],
  [11_800, 11_900, 12_000],
  [11_900, 12_050, 12_050],
])(
  "a shift from %s to %s takes a vehicle at 12000 to %s",
  ([startOdometerKm, endOdometerKm, km]) => {
    expect(readingAfter(12_000, { startOdometerKm, endOdometerKm })).toBe(km);
  },
);

test("no shift lowers a vehicle's reading or moves it far, and counting one twice changes nothing", () => {
  forAll(fc.tuple(fc.nat(4000), fc.nat(4000), fc.nat(2000)), ([km, startOdometerKm, distance]) => {
    const shift = { startOdometerKm, endOdometerKm: startOdometerKm + distance };
    const after = readingAfter(km, shift);
    expect(after).toBeGreaterThanOrEqual(km);
    expect(after).toBeLessThanOrEqual(km + 2000);
    expect(readingAfter(after, shift)).toBe(after);
    expect(readingAfter(readingAfter(km, { ...shift, endOdometerKm: null }), shift)).toBe(after);
  });
});

test("only a start that jumped can be corrected, until the shift ends, and both readings stay", () => {
  const mistyped = started({ startOdometerKm: 13_001 });
  const corrected = correctStart(correctStart(mistyped, 12_100), 12_010);
  expect(corrected).toMatchObject({
    startOdometerKm: 12_010,
    originalStartOdometerKm: 13_001,
    flags: ["odometer_jump"],
  });
  const shifts = [started({ startOdometerKm: 13_000 }), mistyped, corrected, ended(corrected)];
  expect(shifts.map(canCorrectStart)).toEqual([false, true, true, false]);
});
