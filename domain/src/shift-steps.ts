import { isJump } from "./odometer";
import { flagsOf } from "./shift-flags";
import type { NoFixReason, Shift, ZoneOutcome } from "./wire/shift";
import type { Zone, ZoneName } from "./wire/zone";
import { checkZones, type Point } from "./zones";

export interface Fix extends Point {
  accuracyM: number | null;
  mocked: boolean;
}

/** Where a shift started or ended, or why that is unknown. */
export interface Place {
  fix: Fix | null;
  outcome: ZoneOutcome;
  zone: ZoneName | null;
}

export function placeOf(located: Fix | NoFixReason, zones: readonly Zone[]): Place {
  return typeof located === "string"
    ? { fix: null, outcome: located, zone: null }
    : { fix: located, ...checkZones(located, zones) };
}

type Opening = Pick<
  Shift,
  | "id"
  | "driverId"
  | "vehicleId"
  | "startAt"
  | "startOdometerKm"
  | "startFloorKm"
  | "startCashKwd"
  | "startPhotoId"
>;

interface EndReport {
  endAt: string;
  endOdometerKm: number;
  endCashKwd: string;
  orderCount: number;
  slipPhotoId: string;
}

function flagged(shift: Shift): Shift {
  return { ...shift, flags: flagsOf(shift, shift.flags) };
}

export function openShift(opening: Opening, { fix, outcome, zone }: Place): Shift {
  return flagged({
    ...opening,
    status: "active",
    flags: isJump(opening.startFloorKm, opening.startOdometerKm) ? ["odometer_jump"] : [],
    originalStartOdometerKm: null,
    startLat: fix?.lat ?? null,
    startLng: fix?.lng ?? null,
    startAccuracyM: fix?.accuracyM ?? null,
    startMocked: fix?.mocked ?? false,
    startInZone: outcome === "inside",
    startZoneOutcome: outcome,
    startZone: zone,
    endAt: null,
    endOdometerKm: null,
    endCashKwd: null,
    orderCount: null,
    slipPhotoId: null,
    endLat: null,
    endLng: null,
    endAccuracyM: null,
    endMocked: null,
    endInZone: null,
    endZoneOutcome: null,
    endZone: null,
  });
}

export function closeShift(shift: Shift, report: EndReport, { fix, outcome, zone }: Place): Shift {
  return flagged({
    ...shift,
    ...report,
    status: "closed",
    endLat: fix?.lat ?? null,
    endLng: fix?.lng ?? null,
    endAccuracyM: fix?.accuracyM ?? null,
    endMocked: fix?.mocked ?? false,
    endInZone: outcome === "inside",
    endZoneOutcome: outcome,
    endZone: zone,
  });
}

/** Keeps the reading first typed beside the corrected one. */
export function correctStart(shift: Shift, startOdometerKm: number): Shift {
  if (startOdometerKm === shift.startOdometerKm) return shift;
  const originalStartOdometerKm = shift.originalStartOdometerKm ?? shift.startOdometerKm;
  return flagged({ ...shift, startOdometerKm, originalStartOdometerKm });
}
