import type { Language } from "@driver-shifts/domain/wire/driver";
import { loadAsync } from "expo-font";
import { fontFamily, TYPEFACES, type Weight } from "@/theme/typefaces";

/** Never rejects: without its font, text still shows in the system's. */
export async function loadFonts(
  language: Language,
  weights: readonly Weight[] = ["regular", "bold"],
): Promise<void> {
  await Promise.allSettled(
    weights.map((weight) => loadAsync(fontFamily(language, weight), TYPEFACES[language][weight])),
  );
}
