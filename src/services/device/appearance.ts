import type { Language, Theme } from "@driver-shifts/domain/wire/driver";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

export interface Surroundings {
  theme: Theme;
  canvas: string;
  language: Language;
}

/** Makes what the system draws, such as the keyboard and pickers, match the app. */
export function matchSurroundings({ theme, canvas }: Surroundings): void {
  Appearance.setColorScheme(theme === "system" ? "auto" : theme);
  void setBackgroundColorAsync(canvas);
}
