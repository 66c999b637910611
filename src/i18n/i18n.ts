import {
  formatFor,
  isolated,
  leftToRight,
  type LocaleFormat,
} from "@driver-shifts/domain/locale-format";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import type { en } from "./locales/en";
import { TRANSLATIONS } from "./translations";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// React Native shows text as text, so there is nothing to escape.
void i18n
  .use(initReactI18next)
  .init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });

// A placeholder names its format, as in {{amount, money}}.
for (const name of Object.keys(formatFor("en")) as (keyof LocaleFormat)[]) {
  i18n.services.formatter?.add(name, (value, language) =>
    formatFor(language as Language)[name](value as never),
  );
}
i18n.services.formatter?.add("ltr", leftToRight);
i18n.services.formatter?.add("isolated", isolated);

export async function speak(language: Language): Promise<void> {
  i18n.addResourceBundle(language, "translation", TRANSLATIONS[language]());
  await i18n.changeLanguage(language);
}
