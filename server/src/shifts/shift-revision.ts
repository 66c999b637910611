import { toFils } from "@driver-shifts/domain/money";
import { canCorrectStart } from "@driver-shifts/domain/odometer";
import type { ShiftPayload } from "@driver-shifts/domain/wire/shift";
import type { SyncOp } from "@driver-shifts/domain/wire/sync";
import { refusal, type ApiError } from "../http/api-error";
import { fieldRefusal } from "../http/validation";
import { flagged, type ShiftRow } from "./shift-rows";

/** Leaves out the reading, which can be corrected. */
function hasSameStart(stored: ShiftRow, payload: ShiftPayload): boolean {
  return (
    stored.startAt.getTime() === Date.parse(payload.startAt) &&
    stored.startCashFils === toFils(payload.startCashKwd) &&
    stored.startPhotoId === payload.startPhotoId
  );
}

function hasSameEnd(stored: ShiftRow, payload: ShiftPayload): boolean {
  return (
    stored.endAt?.getTime() === Date.parse(payload.endAt ?? "") &&
    stored.endCashFils === toFils(payload.endCashKwd ?? "") &&
    stored.orderCount === payload.orderCount &&
    stored.slipPhotoId === payload.slipPhotoId &&
    (stored.endOdometerKm === payload.endOdometerKm || stored.odometerReviewedAt !== null)
  );
}

/** A reading from before the driver or the company corrected it. */
function isStale(stored: ShiftRow, startKm: number): boolean {
  return startKm === stored.originalStartOdometerKm || stored.odometerReviewedAt !== null;
}

function startLocked(): ApiError {
  return refusal("start_locked", "The start of this shift can no longer be changed.");
}

function objectionToCorrecting(stored: ShiftRow, startKm: number): ApiError | null {
  if (stored.odometerReviewedAt !== null || !canCorrectStart(stored)) return startLocked();
  if (startKm < stored.startFloorKm) return fieldRefusal("startOdometerKm", "odometer_below_floor");
  return null;
}

function corrected(stored: ShiftRow, startOdometerKm: number): ShiftRow {
  const originalStartOdometerKm = stored.originalStartOdometerKm ?? stored.startOdometerKm;
  return flagged({ ...stored, startOdometerKm, originalStartOdometerKm }, { odometer_jump: true });
}

/** The stored shift with the start that it has after this payload, or null if the payload brings nothing new. */
export function reviseStart(stored: ShiftRow, payload: ShiftPayload, op: SyncOp): ShiftRow | null {
  const startKm = payload.startOdometerKm;
  const isSameKm = startKm === stored.startOdometerKm;
  const isKnownKm = isSameKm || isStale(stored, startKm);
  const isKnownStart = isKnownKm && hasSameStart(stored, payload);

  if (stored.endAt !== null) {
    if (isKnownStart && (payload.endAt === null || hasSameEnd(stored, payload))) return null;
    throw refusal("shift_closed", "This shift has ended, and cannot be changed.");
  }
  // An end report is kept whatever start it carries.
  if (payload.endAt !== null) {
    return isKnownKm || objectionToCorrecting(stored, startKm)
      ? stored
      : corrected(stored, startKm);
  }
  if (isKnownStart && (isSameKm || op === "create")) return null;
  const objection = hasSameStart(stored, payload)
    ? objectionToCorrecting(stored, startKm)
    : startLocked();
  if (objection) throw objection;
  return corrected(stored, startKm);
}
