import type { Language } from "@driver-shifts/domain/wire/driver";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { NotoNastaliqUrdu_400Regular } from "@expo-google-fonts/noto-nastaliq-urdu/400Regular";
import { NotoNastaliqUrdu_600SemiBold } from "@expo-google-fonts/noto-nastaliq-urdu/600SemiBold";
import { NotoSansArabic_400Regular } from "@expo-google-fonts/noto-sans-arabic/400Regular";
import { NotoSansArabic_600SemiBold } from "@expo-google-fonts/noto-sans-arabic/600SemiBold";
import { NotoSansBengali_400Regular } from "@expo-google-fonts/noto-sans-bengali/400Regular";
import { NotoSansBengali_600SemiBold } from "@expo-google-fonts/noto-sans-bengali/600SemiBold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";

export type Weight = "regular" | "bold";

interface Typeface extends Record<Weight, number> {
  /** Tall enough that the script's marks never clip. Nastaliq stacks its letters, and needs the most. */
  leading: string;
}

export const TYPEFACES: Record<Language, Typeface> = {
  en: { regular: Inter_400Regular, bold: Inter_600SemiBold, leading: "leading-[1.35]" },
  ar: {
    regular: NotoSansArabic_400Regular,
    bold: NotoSansArabic_600SemiBold,
    leading: "leading-[1.7]",
  },
  ur: {
    regular: NotoNastaliqUrdu_400Regular,
    bold: NotoNastaliqUrdu_600SemiBold,
    leading: "leading-[2.3]",
  },
  hi: {
    regular: NotoSansDevanagari_400Regular,
    bold: NotoSansDevanagari_600SemiBold,
    leading: "leading-[1.6]",
  },
  bn: {
    regular: NotoSansBengali_400Regular,
    bold: NotoSansBengali_600SemiBold,
    leading: "leading-[1.6]",
  },
};

export function fontFamily(language: Language, weight: Weight): string {
  return `${language}-${weight}`;
}
