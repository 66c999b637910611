import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { toLatinDigits } from "@driver-shifts/domain/digits";
import { refuseValue } from "./unreadable";
import { folded } from "./words";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_DATE_LENGTH = 60;
const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /[T\s]\s*\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|[صم])?$/i;
/** As in "15th", and the Arabic "2027م". */
const SUFFIXES = /(?<=\d)(st|nd|rd|th)\b|(?<=\d)\s?م$/gi;
const MONTH_LOCALES = ["en-US", "en-GB", "ar-KW", "ar-SY"];

let monthsByName: Map<string, number> | undefined;

function monthNames(locale: string, month: "long" | "short"): [string, number][] {
  const { format } = new Intl.DateTimeFormat(locale, { month, timeZone: "UTC" });
  return Array.from({ length: 12 }, (_, at) => [folded(format(Date.UTC(2000, at))), at + 1]);
}

function monthNamed(word: string): number {
  monthsByName ??= new Map(
    MONTH_LOCALES.flatMap((locale) => [
      ...monthNames(locale, "long"),
      ...monthNames(locale, "short"),
    ]),
  );
  return monthsByName.get(folded(word)) ?? Number.NaN;
}

interface Parts {
  /** A letter for each part: Y for four digits, N for one or two, W for a word, and ? for others. */
  pattern: string;
  numbers: number[];
}

function letterFor(part: string): string {
  if (!/^\d/.test(part)) return "W";
  if (part.length <= 2) return "N";
  return part.length === 4 ? "Y" : "?";
}

function partsOf(text: string): Parts {
  if (text.length > MAX_DATE_LENGTH) return { pattern: "", numbers: [] };
  const parts =
    toLatinDigits(text)
      .replace(/\p{Cf}/gu, "")
      .trim()
      .replace(TIME_OF_DAY, "")
      .replace(SUFFIXES, "")
      .match(/\d+|\p{L}[\p{L}\p{M}\s]*/gu) ?? [];
  return {
    pattern: parts.map(letterFor).join(""),
    numbers: parts.map((part) => (letterFor(part) === "W" ? monthNamed(part) : Number(part))),
  };
}

function calendarDay(text: string, year: number, month: number, day: number): string {
  if (year >= 1300 && year < 1600) {
    refuseValue(text, "looks like a Hijri date. Give the Gregorian one.");
  }
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  if (!exists || year < 1950 || year > 2099) refuseValue(text, "is not a date from 1950 to 2099.");
  return date.toISOString().slice(0, 10);
}

/** The order that a date such as 25/03/2027 gives away, because no month is 25. */
function orderShownBy({ pattern, numbers: [first = 0, second = 0] }: Parts): DateOrder | undefined {
  if (pattern !== "NNY" || first > 12 === second > 12) return undefined;
  return first > 12 ? "dmy" : "mdy";
}

/** The order of a file's dates, if some show it and none shows the other. */
export function orderOfDates(texts: readonly string[]): DateOrder | undefined {
  const shown = new Set([...new Set(texts)].map((text) => orderShownBy(partsOf(text))));
  shown.delete(undefined);
  return shown.size === 1 ? [...shown][0] : undefined;
}

/** A date as people write it, as YYYY-MM-DD. */
export function readDay(text: string, order?: DateOrder): string {
  if (ZONED_TIME.test(text) && !Number.isNaN(Date.parse(text))) {
    // Date.parse would take 30 February for 2 March.
    return kuwaitDay(readDay(text.slice(0, 10)) + text.slice(10));
  }
  const parts = partsOf(text);
  const [first = 0, second = 0, third = 0] = parts.numbers;
  const year = parts.pattern.endsWith("N") ? 2000 + third : third;
  switch (parts.pattern) {
    case "YNN":
    case "YWN":
      return calendarDay(text, first, second, third);
    case "NWY":
    case "NWN":
      return calendarDay(text, year, second, first);
    case "WNY":
      return calendarDay(text, year, first, second);
    case "NNY":
    case "NNN": {
      const eitherWay = parts.pattern === "NNY" && (first === second || first > 12);
      const known = order ?? orderShownBy(parts);
      if (known === "mdy") return calendarDay(text, year, first, second);
      if (known === "dmy" || eitherWay) return calendarDay(text, year, second, first);
      return refuseValue(
        text,
        "is ambiguous: the day or the month could come first. Write it as in 2027-03-15 or 15 Mar 2027, or import with --date-order dmy or mdy.",
      );
    }
    default:
      return refuseValue(
        text,
        /^\d{5}(\.\d+)?$/.test(text)
          ? "looks like a spreadsheet's day number. Format the column as dates and save again."
          : "is not a date. Write it as in 2027-03-15 or 15 Mar 2027.",
      );
  }
}

/** A month as people write it, or any day of it, as YYYY-MM. */
export function readMonth(text: string, order?: DateOrder): string {
  const { pattern, numbers } = partsOf(text);
  const [first = 0, second = 0] = numbers;
  const monthOf = (year: number, month: number): string =>
    calendarDay(text, year, month, 1).slice(0, 7);
  if (pattern === "YN" || pattern === "YW") return monthOf(first, second);
  if (pattern === "NY" || pattern === "WY") return monthOf(second, first);
  // Excel shows, and saves, a typed month as Oct-26.
  if (pattern === "WN") return monthOf(2000 + second, first);
  if (pattern.length > 2 || pattern === "?") return readDay(text, order).slice(0, 7);
  return refuseValue(text, "is not a month with its year. Write it as in 2026-10 or Oct 2026.");
}
