import { en, type Translation } from "./en";

export const ar: Translation = en;
