import { kuwaitWallClock, type Instant } from "./calendar";
import { FILS_PER_DINAR, toFils } from "./money";
import type { Language } from "./wire/driver";

/** The digits are named, because each engine has its own default. */
const LOCALES: Record<Language, string> = {
  ar: "ar-KW-u-nu-arab",
  en: "en-GB-u-nu-latn",
  ur: "ur-u-nu-latn",
  hi: "hi-u-nu-latn",
  bn: "bn-u-nu-beng",
};

/** Each language in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ar: "العربية",
  en: "English",
  ur: "اردو",
  hi: "हिन्दी",
  bn: "বাংলা",
};

export type Direction = "ltr" | "rtl";

export function directionOf(language: Language): Direction {
  return language === "ar" || language === "ur" ? "rtl" : "ltr";
}

/** Keeps a plate, code or phone number in its order inside right-to-left text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps somebody's own words, in whichever direction they run, from reordering the sentence around them. */
export function isolated(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Dates and times are Kuwait's, wherever this runs. A date may be an instant or a YYYY-MM-DD day. */
export interface LocaleFormat {
  number: (value: number) => string;
  /** "5.250" with the dinar's sign. */
  money: (kwd: string) => string;
  /** "5.250" without a sign, for where a label names the unit. */
  amount: (kwd: string) => string;
  time: (instant: Instant) => string;
  /** From HH:MM. */
  timeOfDay: (time: string) => string;
  date: (instant: Instant) => string;
  shortDate: (instant: Instant) => string;
  weekdayDate: (instant: Instant) => string;
  /** From YYYY-MM. */
  month: (month: string) => string;
}

/** Building an Intl formatter is slow on a cheap phone, so each waits for its first use. */
function numberStyle(locale: string, options: Intl.NumberFormatOptions): (value: number) => string {
  let formatter: Intl.NumberFormat | undefined;
  return (value) => (formatter ??= new Intl.NumberFormat(locale, options)).format(value);
}

function createFormat(locale: string): LocaleFormat {
  const number = numberStyle(locale, {});
  const localDigits = (text: string): string =>
    text.replace(/\d/g, (digit) => number(Number(digit)));
  const dinarStyle = (options: Intl.NumberFormatOptions): LocaleFormat["money"] => {
    const format = numberStyle(locale, {
      ...options,
      minimumFractionDigits: 3,
      maximumFractionDigits: 3,
    });
    // With a no-break space, large text would break inside the number instead.
    return (kwd) => format(toFils(kwd) / FILS_PER_DINAR).replace("\u00a0", " ");
  };
  const dateStyle = (options: Intl.DateTimeFormatOptions): LocaleFormat["date"] => {
    let formatter: Intl.DateTimeFormat | undefined;
    // Hermes on iOS ignores the locale's digits.
    return (instant) =>
      localDigits(
        (formatter ??= new Intl.DateTimeFormat(locale, {
          ...options,
          calendar: "gregory",
          timeZone: "UTC",
        })).format(kuwaitWallClock(instant)),
      );
  };
  return {
    number,
    money: dinarStyle({ style: "currency", currency: "KWD" }),
    amount: dinarStyle({}),
    time: dateStyle({ hour: "2-digit", minute: "2-digit", hourCycle: "h23" }),
    timeOfDay: localDigits,
    date: dateStyle({ day: "numeric", month: "long", year: "numeric" }),
    shortDate: dateStyle({ weekday: "short", day: "numeric", month: "short" }),
    weekdayDate: dateStyle({ weekday: "long", day: "numeric", month: "long" }),
    month: dateStyle({ month: "long", year: "numeric" }),
  };
}

const formats: Partial<Record<Language, LocaleFormat>> = {};

export function formatFor(language: Language): LocaleFormat {
  return (formats[language] ??= createFormat(LOCALES[language]));
}
