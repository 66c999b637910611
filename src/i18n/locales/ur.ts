import { en, type Translation } from "./en";

export const ur: Translation = en;
