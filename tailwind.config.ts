import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import { PALETTES } from "./src/theme/palettes";

const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48,
];

/** In a browser, each of these styles every element, used or not, which slows every redraw. */
const UNIVERSAL = [
  "preflight",
  "backdropFilter",
  "borderSpacing",
  "boxShadow",
  "contain",
  "filter",
  "fontVariantNumeric",
  "gradientColorStops",
  "ringWidth",
  "scrollSnapType",
  "touchAction",
  "transform",
];

export default {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}"],
  presets: [nativewind],
  darkMode: "class",
  corePlugins: Object.fromEntries(UNIVERSAL.map((plugin) => [plugin, false])),
  theme: {
    colors: Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
    // Spacing is in pixels and text in rem, so that large text grows without its margins.
    spacing: Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: { sm: "0.875rem", base: "1rem", lg: "1.125rem", xl: "1.375rem", "2xl": "1.75rem" },
    borderRadius: { sm: "8px", md: "12px", lg: "16px", xl: "20px", full: "999px" },
  },
} satisfies Config;
