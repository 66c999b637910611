import { kuwaitDay, MINUTE_MS, type Instant } from "./calendar";
import { distanceKm } from "./odometer";
import type { Shift } from "./wire/shift";

export type DayState<Known extends Shift = Shift> =
  { name: "not_started"; shift: null } | { name: "active" | "closed"; shift: Known };

export interface DayFigures {
  km: number;
  orders: number;
  /** The cash last counted. Adding up a split day's closing cash would count it twice. */
  cashKwd: string;
}

/** `shifts` is newest first. A night shift reads Closed for the rest of the day on which it ended. */
export function dayState<Known extends Shift>(
  shifts: readonly Known[],
  today: string,
): DayState<Known> {
  const active = shifts.find(({ status }) => status === "active");
  if (active) return { name: "active", shift: active };
  const closed = shifts.find(
    ({ startAt, endAt }) => kuwaitDay(startAt) === today || kuwaitDay(endAt ?? startAt) === today,
  );
  return closed ? { name: "closed", shift: closed } : { name: "not_started", shift: null };
}

/** `shifts` is newest first. A shift counts on the day it started. */
export function dayFigures(shifts: readonly Shift[], day: string): DayFigures {
  const worked = shifts.filter(({ startAt }) => kuwaitDay(startAt) === day);
  const [latest] = worked;
  return {
    km: worked.reduce((km, shift) => km + (distanceKm(shift) ?? 0), 0),
    orders: worked.reduce((orders, { orderCount }) => orders + (orderCount ?? 0), 0),
    cashKwd: latest?.endCashKwd ?? latest?.startCashKwd ?? "0.000",
  };
}

/** Whole minutes, and never negative, even if the clock was set back in between. */
export function minutesWorked(startAt: Instant, endAt: Instant): number {
  return Math.max(
    0,
    Math.floor((new Date(endAt).getTime() - new Date(startAt).getTime()) / MINUTE_MS),
  );
}
