import { directionOf } from "@driver-shifts/domain/locale-format";
import type { Surroundings } from "./appearance";

export function matchSurroundings({ theme, language }: Surroundings): void {
  const page = document.documentElement;
  page.style.colorScheme = theme === "system" ? "" : theme;
  page.lang = language;
  page.dir = directionOf(language);
}
