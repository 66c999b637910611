import type { Shift } from "./wire/shift";

/** A larger step is more likely a slip of the thumb than a drive. */
const JUMP_KM = 1000;

type Readings = Pick<Shift, "startOdometerKm" | "endOdometerKm">;

export function isJump(fromKm: number, toKm: number): boolean {
  return toKm - fromKm > JUMP_KM;
}

export function distanceKm({ startOdometerKm, endOdometerKm }: Readings): number | null {
  return endOdometerKm === null ? null : endOdometerKm - startOdometerKm;
}

/** The vehicle's reading once a shift is counted. A jump waits for the company, so one extra zero cannot lock a vehicle. */
export function readingAfter(
  vehicleKm: number,
  { startOdometerKm, endOdometerKm }: Readings,
): number {
  if (isJump(vehicleKm, startOdometerKm)) return vehicleKm;
  const endCounts = endOdometerKm !== null && !isJump(startOdometerKm, endOdometerKm);
  return Math.max(vehicleKm, endCounts ? endOdometerKm : startOdometerKm);
}

/** Only a start that jumped can be corrected, and only until the shift is ended. */
export function canCorrectStart(
  shift: Pick<
    Shift,
    "startOdometerKm" | "originalStartOdometerKm" | "startFloorKm" | "endOdometerKm"
  >,
): boolean {
  const firstTyped = shift.originalStartOdometerKm ?? shift.startOdometerKm;
  return shift.endOdometerKm === null && isJump(shift.startFloorKm, firstTyped);
}
