import fc from "fast-check";
import { expect, test } from "vitest";
import { dayFigures, dayState, minutesWorked } from "../src/working-day";
import { days, forAll, instants } from "./support/property";
import { ended, started } from "./support/shifts";

const night = started({ startAt: "2026-10-05T18:30:00+03:00" });
const nightEnded = ended(night, { endAt: "2026-10-06T07:10:00+03:00" });

test("an active shift is Active on any day, wherever it is in the list", () => {
  forAll(days, (day) =>
    expect(dayState([nightEnded, night], day)).toEqual({ name: "active", shift: night }),
  );
});

test("a night shift reads Closed on the day it ends, and counts on the day it started", () => {
  expect(dayState([nightEnded], "2026-10-06").name).toBe("closed");
  expect(dayState([nightEnded], "2026-10-07").name).toBe("not_started");
  expect(dayFigures([nightEnded], "2026-10-05")).toEqual({
    km: 140,
    orders: 23,
    cashKwd: "42.750",
  });
  expect(dayFigures([nightEnded], "2026-10-06")).toEqual({ km: 0, orders: 0, cashKwd: "0.000" });
});

test("a shift started at Kuwait's midnight belongs to the new day", () => {
  const shifts = ["2026-10-04T21:00:00Z", "2026-10-04T20:59:59Z"].map((startAt) =>
    ended(started({ startAt })),
  );
  expect(dayFigures(shifts, "2026-10-05").km).toBe(140);
});

test("a split day adds up distance and orders, and shows the cash last counted", () => {
  const morning = ended(started(), { endCashKwd: "10.000" });
  const figures = { km: 280, orders: 46, cashKwd: "42.750" };
  expect(dayFigures([nightEnded, morning], "2026-10-05")).toEqual(figures);
  expect(dayFigures([night, morning], "2026-10-05").cashKwd).toBe("5.250");
});

test("time worked is whole minutes, and never negative", () => {
  expect(minutesWorked(night.startAt, "2026-10-06T07:10:59+03:00")).toBe(760);
  forAll(fc.tuple(instants, fc.nat()), ([start, setBackMs]) =>
    expect(minutesWorked(start, start.getTime() - setBackMs)).toBe(0),
  );
});
