import { en, type Translation } from "./en";

export const hi: Translation = en;
