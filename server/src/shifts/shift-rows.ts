import { toFils } from "@driver-shifts/domain/money";
import { isJump } from "@driver-shifts/domain/odometer";
import { CLOCK_TOLERANCE_MS, flagsOf } from "@driver-shifts/domain/shift-flags";
import {
  NO_FIX_REASONS,
  SHIFT_FLAGS,
  type ShiftFlag,
  type ShiftPayload,
  type ZoneOutcome,
} from "@driver-shifts/domain/wire/shift";
import type { ZoneName } from "@driver-shifts/domain/wire/zone";
import type { shifts } from "../database/schema/shifts";
import { toShift } from "../database/to-wire";
import type { ZoneCheck } from "../fleet/zone-cache";
import type { Change } from "../sync/record-handler";

export type ShiftRow = typeof shifts.$inferSelect;

/** What the server knows that the phone may not. */
export interface Surroundings {
  checkZones: ZoneCheck;
  vehicleKm: number;
}

const NOT_ENDED = {
  endAt: null,
  endOdometerKm: null,
  endCashFils: null,
  orderCount: null,
  slipPhotoId: null,
  endLat: null,
  endLng: null,
  endAccuracyM: null,
  endMocked: null,
  endZoneOutcome: null,
  endZone: null,
};

function locate(
  lat: number | null,
  lng: number | null,
  phoneOutcome: ZoneOutcome | null,
  checkZones: ZoneCheck,
): { outcome: ZoneOutcome; zone: ZoneName | null } {
  if (lat !== null && lng !== null) return checkZones({ lat, lng });
  const reason = NO_FIX_REASONS.find((known) => known === phoneOutcome);
  return { outcome: reason ?? "unavailable", zone: null };
}

function isClockOff(time: string, { sentAt, now }: Change): boolean {
  const aheadMs = (instant: string): number => Date.parse(instant) - now.getTime();
  return Math.max(aheadMs(time), sentAt ? Math.abs(aheadMs(sentAt)) : 0) > CLOCK_TOLERANCE_MS;
}

export function flagged(shift: ShiftRow, found: Partial<Record<ShiftFlag, boolean>>): ShiftRow {
  const known = [...shift.flags, ...SHIFT_FLAGS.filter((flag) => found[flag])];
  return { ...shift, flags: flagsOf(toShift(shift), known) };
}

export function started(
  payload: ShiftPayload,
  change: Change,
  { checkZones, vehicleKm }: Surroundings,
): ShiftRow {
  const { startLat, startLng, startOdometerKm } = payload;
  const { outcome, zone } = locate(startLat, startLng, payload.startZoneOutcome, checkZones);
  const shift: ShiftRow = {
    id: payload.id,
    companyId: change.driver.companyId,
    driverId: change.driver.driverId,
    vehicleId: payload.vehicleId,
    status: "active",
    flags: [],
    startAt: new Date(payload.startAt),
    startOdometerKm,
    startFloorKm: Math.min(payload.startFloorKm ?? vehicleKm, vehicleKm),
    originalStartOdometerKm: null,
    startCashFils: toFils(payload.startCashKwd),
    startPhotoId: payload.startPhotoId,
    startLat,
    startLng,
    startAccuracyM: payload.startAccuracyM,
    startMocked: payload.startMocked,
    startZoneOutcome: outcome,
    startZone: zone,
    odometerReviewedAt: null,
    ...NOT_ENDED,
  };
  return flagged(shift, {
    zone_disputed: payload.startInZone !== (outcome === "inside"),
    clock_off: isClockOff(payload.startAt, change),
    odometer_jump: isJump(vehicleKm, startOdometerKm),
    odometer_behind: startOdometerKm < vehicleKm,
  });
}

/** Adds the payload's end report, if it has one. */
export function withEnd(
  shift: ShiftRow,
  payload: ShiftPayload,
  change: Change,
  { checkZones }: Surroundings,
): ShiftRow {
  const { endAt, endOdometerKm, endCashKwd, endLat, endLng, endInZone } = payload;
  if (endAt === null || endOdometerKm === null || endCashKwd === null) return shift;
  const { outcome, zone } = locate(endLat, endLng, payload.endZoneOutcome, checkZones);
  const ended: ShiftRow = {
    ...shift,
    status: "closed",
    endAt: new Date(endAt),
    endOdometerKm,
    endCashFils: toFils(endCashKwd),
    orderCount: payload.orderCount,
    slipPhotoId: payload.slipPhotoId,
    endLat,
    endLng,
    endAccuracyM: payload.endAccuracyM,
    endMocked: payload.endMocked ?? false,
    endZoneOutcome: outcome,
    endZone: zone,
  };
  return flagged(ended, {
    zone_disputed: endInZone !== null && endInZone !== (outcome === "inside"),
    clock_off: isClockOff(endAt, change),
    odometer_behind: endOdometerKm < shift.startOdometerKm,
  });
}
