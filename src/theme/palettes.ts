// The one source of colours: Tailwind's classes, icons, the splash and the status bar all read it.

const light = {
  canvas: "#FFFFFF",
  card: "#F6F6F9",
  raised: "#EAEAF0",
  line: "#E1E1E8",
  outline: "#868691",
  scrim: "#000000A6",
  ink: "#0E0E11",
  muted: "#53535C",
  accent: "#137A3A",
  "on-accent": "#FFFFFF",
  good: "#11692F",
  "good-tint": "#DFF3E6",
  warn: "#854400",
  "warn-tint": "#FDEED3",
  bad: "#B01818",
  "bad-tint": "#FCE5E4",
  info: "#1A4BC9",
  "info-tint": "#E2EBFD",
};

export type Palette = typeof light;
export type Mode = "light" | "dark";

const dark: Palette = {
  canvas: "#000000",
  card: "#0F0F12",
  raised: "#1E1E24",
  line: "#27272E",
  outline: "#6C6C77",
  scrim: "#000000C2",
  ink: "#F6F6F7",
  muted: "#A6A6B0",
  accent: "#22C55E",
  "on-accent": "#03140A",
  good: "#4ADE80",
  "good-tint": "#0C2917",
  warn: "#FBBF24",
  "warn-tint": "#2D2106",
  bad: "#FF8A82",
  "bad-tint": "#361210",
  info: "#86B6FF",
  "info-tint": "#0F2140",
};

export const PALETTES: Record<Mode, Palette> = { light, dark };
