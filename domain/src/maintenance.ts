import { daysBetween } from "./calendar";
import type { MaintenanceRecord, MaintenanceRule, Vehicle } from "./wire/vehicle";

const BY_URGENCY = ["due", "due_soon", "no_record", "ok"] as const;
type MaintenanceState = (typeof BY_URGENCY)[number];

const DUE_SOON_PERCENT = 90;

export interface MaintenanceTask {
  task: string;
  state: MaintenanceState;
  /** Negative once passed. Null when the rule has no such limit, or the task has no record. */
  remainingKm: number | null;
  remainingDays: number | null;
}

function hasUsed(percent: number, used: number, limit: number | null): boolean {
  return limit !== null && used * 100 >= limit * percent;
}

function assess(
  { task, everyKm, everyDays }: MaintenanceRule,
  km: number,
  days: number,
): MaintenanceTask {
  const reached = (percent: number): boolean =>
    hasUsed(percent, km, everyKm) || hasUsed(percent, days, everyDays);
  return {
    task,
    state: reached(100) ? "due" : reached(DUE_SOON_PERCENT) ? "due_soon" : "ok",
    remainingKm: everyKm === null ? null : everyKm - km,
    remainingDays: everyDays === null ? null : everyDays - days,
  };
}

/** The tasks for this type of vehicle, the most urgent first. */
export function maintenanceTasks(
  vehicle: Vehicle,
  rules: readonly MaintenanceRule[],
  records: readonly MaintenanceRecord[],
  today: string,
): MaintenanceTask[] {
  return rules
    .filter(({ vehicleType }) => vehicleType === vehicle.type)
    .map((rule): MaintenanceTask => {
      const done = records.find(
        ({ vehicleId, task }) => vehicleId === vehicle.id && task === rule.task,
      );
      return done
        ? assess(
            rule,
            vehicle.currentOdometerKm - done.lastDoneKm,
            daysBetween(done.lastDoneAt, today),
          )
        : { task: rule.task, state: "no_record", remainingKm: null, remainingDays: null };
    })
    .sort((a, b) => BY_URGENCY.indexOf(a.state) - BY_URGENCY.indexOf(b.state));
}
