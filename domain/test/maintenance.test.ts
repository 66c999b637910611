import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays } from "../src/calendar";
import { maintenanceTasks } from "../src/maintenance";
import type { MaintenanceRule } from "../src/wire/vehicle";
import { forAll } from "./support/property";

const CAR = { id: "car", plate: "21-48213", type: "car", currentOdometerKm: 12_000 } as const;
const OIL: MaintenanceRule = { vehicleType: "car", task: "Oil", everyKm: 5000, everyDays: 180 };
const DONE = { vehicleId: "car", task: "Oil", lastDoneKm: 7000, lastDoneAt: "2026-01-01" };

function after(km: number, days: number, rule = OIL) {
  const vehicle = { ...CAR, currentOdometerKm: DONE.lastDoneKm + km };
  return maintenanceTasks(vehicle, [rule], [DONE], addDays(DONE.lastDoneAt, days))[0];
}

test.for<[number, number, string]>([
  [4499, 161, "ok"],
  [4500, 0, "due_soon"],
  [0, 162, "due_soon"],
  [4999, 179, "due_soon"],
  [5000, 0, "due"],
  [0, 180, "due"],
  [6000, 200, "due"],
])("after %i km and %i days a task is %s", ([km, days, state]) => {
  expect(after(km, days)).toMatchObject({
    state,
    remainingKm: 5000 - km,
    remainingDays: 180 - days,
  });
});

test("for any limit, due soon begins at the first whole km that reaches 90% of it", () => {
  forAll(fc.integer({ min: 10, max: 500_000 }), (everyKm) => {
    const first = everyKm - Math.floor(everyKm / 10);
    const states = [first - 1, first, everyKm - 1, everyKm].map(
      (km) => after(km, 9999, { ...OIL, everyKm, everyDays: null })?.state,
    );
    expect(states).toEqual(["ok", "due_soon", "due_soon", "due"]);
  });
});

test("tasks follow the vehicle's type and its own records, the most urgent first", () => {
  const rules = [{ ...OIL, task: "Tyres" }, { ...OIL, vehicleType: "van" as const }, OIL];
  const records = [{ ...DONE, task: "Tyres", vehicleId: "another" }, DONE];
  expect(maintenanceTasks(CAR, rules, records, "2026-01-02")).toMatchObject([
    { task: "Oil", state: "due" },
    { task: "Tyres", state: "no_record", remainingKm: null, remainingDays: null },
  ]);
});
