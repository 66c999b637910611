import { toLatinDigits } from "@driver-shifts/domain/digits";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "@driver-shifts/domain/limits";
import { LANGUAGE_NAMES } from "@driver-shifts/domain/locale-format";
import type { Language } from "@driver-shifts/domain/wire/driver";
import type { VehicleType } from "@driver-shifts/domain/wire/vehicle";
import { stripVTControlCharacters } from "node:util";
import { refuseValue } from "./unreadable";

/** What is left of a word without case, spacing, punctuation, and the Arabic letters that are typed for each other. */
export function folded(text: string): string {
  return toLatinDigits(text.normalize("NFKD"))
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]|ـ/gu, "")
    .replaceAll("ة", "ه")
    .replace(/[ىی]/g, "ي");
}

/** Finds a key by any of its spellings. */
export function vocabulary<Key extends string>(
  spellings: Record<Key, readonly string[]>,
): (text: string) => Key | undefined {
  const keys = Object.keys(spellings) as Key[];
  const known = new Map(
    keys.flatMap((key) => spellings[key].map((word) => [folded(word), key] as const)),
  );
  return (text) => known.get(folded(text));
}

function printable(text: string, maxLength: number): string {
  const clean = stripVTControlCharacters(text)
    .replace(/[^\P{Cc}\n\t]/gu, "")
    .normalize()
    .trim();
  return clean.length > maxLength
    ? refuseValue(text, `is longer than ${maxLength} characters.`)
    : clean;
}

export function readText(text: string): string {
  if (/^\?{2}[?\s.,]*$/.test(text)) {
    refuseValue(text, 'has lost its letters. Save the original as "CSV UTF-8" or as .xlsx.');
  }
  if (/^#(N\/A|[A-Z/0]+[!?])$/.test(text)) refuseValue(text, "is a spreadsheet's error.");
  return printable(text, MAX_TEXT_LENGTH);
}

export function readName(text: string): string {
  const name = printable(readText(text).replace(/\s+/g, " "), MAX_NAME_LENGTH);
  return /[\p{L}\p{N}]/u.test(name) ? name : refuseValue(text, "has no letters or digits.");
}

/** One spelling for each plate, so that "12/34567" and "١٢ - ٣٤٥٦٧" are the same vehicle. */
export function plateSpelling(text: string): string {
  const groups = toLatinDigits(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return groups.join("-").toUpperCase();
}

export function readPlate(text: string): string {
  if (/^\d{4}-\d\d-\d\d$|^(Jan|Feb|Ma[ry]|Apr|Ju[nl]|Aug|Sep|Oct|Nov|Dec)-\d\d$/.test(text)) {
    refuseValue(text, "is a plate that Excel turned into a date. Format the column as text.");
  }
  return plateSpelling(readName(text));
}

const languageOf = vocabulary<Language>({
  ar: ["ar", LANGUAGE_NAMES.ar, "Arabic", "عربي", "عربية"],
  en: ["en", LANGUAGE_NAMES.en, "الإنجليزية", "إنجليزي", "الإنكليزية"],
  ur: ["ur", LANGUAGE_NAMES.ur, "Urdu", "الأردية", "أوردو"],
  hi: ["hi", LANGUAGE_NAMES.hi, "हिंदी", "Hindi", "الهندية", "هندي"],
  bn: ["bn", LANGUAGE_NAMES.bn, "Bengali", "Bangla", "البنغالية", "بنغالي"],
});

export function readLanguage(text: string): Language {
  return languageOf(text) ?? refuseValue(text, "is not Arabic, English, Urdu, Hindi or Bengali.");
}

const vehicleTypeOf = vocabulary<VehicleType>({
  motorbike: [
    "motorbike",
    "motorcycle",
    "bike",
    "scooter",
    "دراجة",
    "دراجة نارية",
    "دراجة آلية",
    "سيكل",
  ],
  car: ["car", "sedan", "saloon", "سيارة", "صالون"],
  van: ["van", "فان"],
  truck: ["truck", "lorry", "شاحنة", "لوري"],
});

export function readVehicleType(text: string): VehicleType {
  return vehicleTypeOf(text) ?? refuseValue(text, "is not motorbike, car, van or truck.");
}
