import fc from "fast-check";
import { expect, test } from "vitest";
import { orderOfDates, readDay, readMonth } from "../../src/imports/values/dates";
import { Unreadable } from "../../src/imports/values/unreadable";

const RUNS = { seed: 7, numRuns: 1000 };
const anyDate = fc.date({
  min: new Date("1950-01-01"),
  max: new Date("2099-12-31"),
  noInvalidDate: true,
});

function orRefusal(read: () => string) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return error;
    throw error;
  }
}

test.each([
  "2027-03-15",
  "2027/3/15",
  "15/03/2027",
  "15.3.2027",
  "3/15/2027",
  "15 Mar 2027",
  "15-MAR-27",
  "March 15th, 2027",
  "١٥/٠٣/٢٠٢٧",
  "١٥\u200f/٣\u200f/٢٠٢٧",
  "15 مارس 2027م",
  "15 آذار 2027",
  "2027-03-15 00:00:00",
  "3/15/2027 12:00 AM",
  "2027-03-14T21:00:00Z",
])("%s is 15 March 2027", (text) => {
  expect(readDay(text)).toBe("2027-03-15");
});

test.each([
  ["03/04/2027", "is ambiguous"],
  ["15/03/27", "is ambiguous"],
  ["46461", "day number"],
  ["1448/07/12", "Hijri"],
  ["2027-02-30", "is not a date"],
  ["2027-02-30T10:00:00Z", "is not a date"],
  ["15 Foo 2027", "is not a date"],
  ["soon", "is not a date"],
])("%s is refused: %s", (text, cause) => {
  expect(() => readDay(text)).toThrow(cause);
});

test.each([
  "2026-10",
  "10/2026",
  "Oct 2026",
  "Oct-26",
  "أكتوبر ٢٠٢٦",
  "تشرين الأول 2026",
  "2026-10-31",
])("%s is October 2026", (text) => expect(readMonth(text)).toBe("2026-10"));

test.each(["October", "10", "26-Oct", "10/26", "01/10/2026", "2026-13"])(
  "%s is no month",
  (text) => {
    expect(() => readMonth(text)).toThrow(Unreadable);
  },
);

test("a file's dates settle its order only when they agree", () => {
  expect(orderOfDates(["03/04/2027", "25/03/2027", ""])).toBe("dmy");
  expect(orderOfDates(["03/04/2027", "3/25/2027"])).toBe("mdy");
  expect(orderOfDates(["03/04/2027", "2027-03-25"])).toBeUndefined();
  expect(orderOfDates(["25/03/2027", "3/25/2027"])).toBeUndefined();
});

test("a date as any office's computer writes it is read rightly, or called ambiguous", () => {
  const formats = ["en-GB", "en-US", "ar-KW", "ar-SY"].flatMap((locale) =>
    (["numeric", "2-digit", "short", "long"] as const).map((month) => ({
      order: locale === "en-US" ? ("mdy" as const) : ("dmy" as const),
      format: new Intl.DateTimeFormat(locale, {
        day: "numeric",
        month,
        year: "numeric",
        timeZone: "UTC",
      }).format,
    })),
  );
  fc.assert(
    fc.property(anyDate, fc.constantFrom(...formats), (date, { order, format }) => {
      const day = date.toISOString().slice(0, 10);
      expect(readDay(format(date), order)).toBe(day);
      const unaided = orRefusal(() => readDay(format(date)));
      if (typeof unaided === "string") expect(unaided).toBe(day);
      else expect(date.getUTCDate()).toBeLessThanOrEqual(12);
    }),
    RUNS,
  );
});

test("any text gives a real day or a refusal, and nothing else", () => {
  const piece = fc.oneof(
    fc.nat(40).map(String),
    fc.constantFrom(
      "2027",
      "0000",
      "-",
      "/",
      " ",
      ".",
      ":",
      "T",
      "Z",
      "+03:00",
      "Mar",
      "مارس",
      "٢",
    ),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const day = orRefusal(() => readDay(pieces.join(""), "dmy"));
      if (typeof day === "string") expect(new Date(day).toISOString().slice(0, 10)).toBe(day);
      const month = orRefusal(() => readMonth(pieces.join("")));
      if (typeof month === "string") expect(month).toMatch(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);
    }),
    RUNS,
  );
});
