import {
  directionOf,
  formatFor,
  type Direction,
  type LocaleFormat,
} from "@driver-shifts/domain/locale-format";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { createContext, use } from "react";
import { PALETTES, type Mode, type Palette } from "@/theme/palettes";

export interface Look {
  language: Language;
  direction: Direction;
  format: LocaleFormat;
  mode: Mode;
  palette: Palette;
}

export function lookOf(language: Language, mode: Mode): Look {
  return {
    language,
    direction: directionOf(language),
    format: formatFor(language),
    mode,
    palette: PALETTES[mode],
  };
}

export const LookContext = createContext(lookOf("en", "light"));

export function useLook(): Look {
  return use(LookContext);
}
