/** Colour with a meaning. It always comes with an icon or a word. */
export type Tone = "muted" | "good" | "warn" | "bad" | "info";
export type Ink = Tone | "ink" | "canvas" | "on-accent";

export const INK_CLASSES: Record<Ink, string> = {
  ink: "text-ink",
  canvas: "text-canvas",
  muted: "text-muted",
  good: "text-good",
  warn: "text-warn",
  bad: "text-bad",
  info: "text-info",
  "on-accent": "text-on-accent",
};

export const TINT_CLASSES: Record<Tone, string> = {
  muted: "bg-raised",
  good: "bg-good-tint",
  warn: "bg-warn-tint",
  bad: "bg-bad-tint",
  info: "bg-info-tint",
};
