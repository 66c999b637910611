import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween, kuwaitDay } from "../src/calendar";
import { documentStatuses, expiryReminders } from "../src/expiry";
import { days, forAll } from "./support/property";

const TODAY = "2026-10-05";

function licenceIn(daysLeft: number) {
  return { residencyExpiry: null, licenceExpiry: addDays(TODAY, daysLeft) };
}

test.for<[number, string, number[]]>([
  [31, "valid", [30, 14, 1, 0, -1]],
  [30, "expiring", [30, 14, 1, 0, -1]],
  [29, "expiring", [14, 1, 0, -1, -2]],
  [14, "expiring", [14, 1, 0, -1, -2]],
  [1, "expiring", [1, 0, -1, -2, -3]],
  [0, "expiring", [0, -1, -2, -3, -4]],
  [-1, "expired", [-1, -2, -3, -4, -5]],
])("with %i days left a licence is %s, with reminders at %j", ([daysLeft, state, next]) => {
  expect(documentStatuses(licenceIn(daysLeft), TODAY)).toMatchObject([
    { kind: "residency", state: "unknown" },
    { kind: "licence", state, daysLeft },
  ]);
  const reminders = expiryReminders(licenceIn(daysLeft), TODAY);
  expect(reminders.slice(0, 5).map((reminder) => reminder.daysLeft)).toEqual(next);
});

test("a reminder comes at nine in Kuwait", () => {
  expect(expiryReminders(licenceIn(14), TODAY)[0]?.at).toBe(Date.parse("2026-10-05T09:00+03:00"));
});

test("reminders fit iOS, are never past or doubled, and stay the same from day to day", () => {
  const ahead = fc.integer({ min: -60, max: 60 });
  forAll(fc.tuple(days, ahead, ahead), ([today, residency, licence]) => {
    const driver = {
      residencyExpiry: addDays(today, residency),
      licenceExpiry: addDays(today, licence),
    };
    const reminders = expiryReminders(driver, today);
    expect(reminders.length).toBeLessThan(50);
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    const tomorrow = new Map(
      expiryReminders(driver, addDays(today, 1)).map(({ id, at }) => [id, at]),
    );
    const wrong = reminders.filter(
      ({ id, kind, at, daysLeft }) =>
        daysBetween(kuwaitDay(at), driver[`${kind}Expiry`]) !== daysLeft ||
        kuwaitDay(at) < today ||
        tomorrow.get(id) !== (kuwaitDay(at) === today ? undefined : at),
    );
    expect(wrong).toEqual([]);
  });
});
