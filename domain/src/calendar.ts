export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Kuwait keeps UTC+3 all year. */
const KUWAIT_OFFSET_MS = 3 * HOUR_MS;

export type Instant = Date | number | string;

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** A date whose UTC fields read as Kuwait's wall clock at that instant. */
export function kuwaitWallClock(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + KUWAIT_OFFSET_MS);
}

/** The day in Kuwait, as YYYY-MM-DD. */
export function kuwaitDay(instant: Instant): string {
  return kuwaitWallClock(instant).toISOString().slice(0, 10);
}

/** When a day begins in Kuwait, in epoch milliseconds. */
export function startOfKuwaitDay(day: string): number {
  return Date.parse(day) - KUWAIT_OFFSET_MS;
}

export function addDays(day: string, days: number): string {
  return kuwaitDay(startOfKuwaitDay(day) + days * DAY_MS);
}

export function daysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}
