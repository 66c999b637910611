import type { Language } from "@driver-shifts/domain/wire/driver";
import { createRequire } from "node:module";

export const FAMILIES: Record<Language, string> = {
  en: "Inter",
  ar: "Noto Sans Arabic",
  hi: "Noto Sans Devanagari",
  bn: "Noto Sans Bengali",
  ur: "Noto Nastaliq Urdu",
};

const WEIGHTS = ["400Regular", "600SemiBold"];

export function fontPaths(): string[] {
  const { resolve } = createRequire(import.meta.url);
  return Object.values(FAMILIES).flatMap((family) =>
    WEIGHTS.map((weight) => {
      const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(" ", "-")}/${weight}`;
      return resolve(`${folder}/${family.replaceAll(" ", "")}_${weight}.ttf`);
    }),
  );
}
