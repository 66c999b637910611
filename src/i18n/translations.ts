import type { Language } from "@driver-shifts/domain/wire/driver";
import { ar } from "./locales/ar";
import { bn } from "./locales/bn";
import { en, type Translation } from "./locales/en";
import { hi } from "./locales/hi";
import { ur } from "./locales/ur";

/** Functions, so that only the language in use is ever loaded. */
export const TRANSLATIONS: Record<Language, () => Translation> = {
  ar: () => ar,
  en: () => en,
  ur: () => ur,
  hi: () => hi,
  bn: () => bn,
};
