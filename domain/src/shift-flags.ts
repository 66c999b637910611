import { MINUTE_MS } from "./calendar";
import { isJump } from "./odometer";
import { SHIFT_FLAGS, type Shift, type ShiftFlag } from "./wire/shift";

const POOR_ACCURACY_M = 100;
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * The flags that a shift's own fields show, joined with `known`: those found earlier, and those
 * that take the server's clock, the vehicle's reading or other shifts. A flag is never dropped.
 */
export function flagsOf(
  shift: Omit<Shift, "flags">,
  known: readonly ShiftFlag[] = [],
): ShiftFlag[] {
  const { startOdometerKm, endOdometerKm, endAt } = shift;
  const shown: Partial<Record<ShiftFlag, boolean>> = {
    outside_zone: shift.startZoneOutcome === "outside" || shift.endZoneOutcome === "outside",
    no_location: shift.startLat === null || (endAt !== null && shift.endLat === null),
    mocked_location: shift.startMocked || shift.endMocked === true,
    poor_accuracy: Math.max(shift.startAccuracyM ?? 0, shift.endAccuracyM ?? 0) > POOR_ACCURACY_M,
    clock_off: endAt !== null && Date.parse(endAt) < Date.parse(shift.startAt),
    odometer_jump:
      shift.originalStartOdometerKm !== null ||
      (endOdometerKm !== null && isJump(startOdometerKm, endOdometerKm)),
  };
  return SHIFT_FLAGS.filter((flag) => shown[flag] === true || known.includes(flag));
}
