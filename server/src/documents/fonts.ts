import { createRequire } from "node:module";

export const NASTALIQ = "Noto Nastaliq Urdu";

/** Between them they cover the five languages. A letter comes from the first that has it. */
export const FAMILIES = [
  "Inter",
  NASTALIQ,
  "Noto Sans Arabic",
  "Noto Sans Devanagari",
  "Noto Sans Bengali",
];

const WEIGHTS = ["400Regular", "600SemiBold"];

export function fontPaths(): string[] {
  const { resolve } = createRequire(import.meta.url);
  return FAMILIES.flatMap((family) =>
    WEIGHTS.map((weight) => {
      const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(" ", "-")}/${weight}`;
      return resolve(`${folder}/${family.replaceAll(" ", "")}_${weight}.ttf`);
    }),
  );
}
