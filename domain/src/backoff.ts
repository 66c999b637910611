import { HOUR_MS, MINUTE_MS } from "./calendar";

export const MAX_ATTEMPTS = 10;
const FIRST_WAITS_MS = [30_000, 2 * MINUTE_MS, 10 * MINUTE_MS];

/** How long to wait after the given number of failed attempts. */
export function backoffMs(attempts: number): number {
  return FIRST_WAITS_MS[attempts - 1] ?? HOUR_MS;
}
