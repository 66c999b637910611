import { en, type Translation } from "./en";

export const bn: Translation = en;
