import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween, kuwaitDay, startOfKuwaitDay } from "../src/calendar";
import { toLatinDigits } from "../src/digits";
import { formatFor } from "../src/locale-format";
import { LANGUAGES } from "../src/wire/driver";
import { days, forAll, instants } from "./support/property";

test("Kuwait's day turns at 21:00 UTC", () => {
  expect(kuwaitDay("2026-12-31T20:59:59.999Z")).toBe("2026-12-31");
  expect(kuwaitDay("2026-12-31T21:00:00.000Z")).toBe("2027-01-01");
  forAll(days, (day) => {
    expect(kuwaitDay(startOfKuwaitDay(day))).toBe(day);
    expect(kuwaitDay(startOfKuwaitDay(day) - 1)).toBe(addDays(day, -1));
  });
});

test("days and times agree with the time zone database, in every language", () => {
  const official = new Intl.DateTimeFormat("sv", {
    timeZone: "Asia/Kuwait",
    dateStyle: "short",
    timeStyle: "short",
  });
  forAll(fc.tuple(instants, fc.constantFrom(...LANGUAGES)), ([instant, language]) => {
    const time = toLatinDigits(formatFor(language).time(instant));
    expect(`${kuwaitDay(instant)} ${time}`).toBe(official.format(instant));
  });
});

test("15:30 UTC reads 18:30, also when written in India's time", () => {
  const starts = ["2026-10-05T15:30:00Z", "2026-10-05T21:00:00+05:30"];
  expect(starts.map(formatFor("en").time)).toEqual(["18:30", "18:30"]);
});

test("adding days and counting them agree, across leap days", () => {
  expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  expect(addDays("2027-02-28", 2)).toBe("2027-03-02");
  forAll(fc.tuple(days, fc.integer({ min: -4000, max: 4000 })), ([day, count]) =>
    expect(daysBetween(day, addDays(day, count))).toBe(count),
  );
});
