import { readingAfter } from "@driver-shifts/domain/odometer";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { reportedReadings } from "../../database/schema/admin";
import { vehicles } from "../../database/schema/fleet";
import { shifts } from "../../database/schema/shifts";
import { fieldRefusal } from "../../http/validation";
import type { Admin } from "../access/admin.guard";
import { Changes, type Change } from "../audit/changes";
import { insertMany } from "../bulk";
import { conflict } from "../conflict";
import { requireVehicle } from "../fleet/vehicles.service";
import { requireOwned } from "../owned";
import type { CompanyShift, OdometerCorrection } from "../wire/records";
import { SHIFTS } from "./kinds";
import { readRecord } from "./reading";

type Readings = Pick<CompanyShift, "startOdometerKm" | "endOdometerKm">;

async function lockedShift(change: Change, id: string): Promise<CompanyShift> {
  await requireOwned(change, shifts, id, "The shift");
  return readRecord(change, SHIFTS, id);
}

/** The vehicle rises to the trusted reading, and gives up only a reading that it took from this shift. */
async function review(
  change: Change,
  shift: CompanyShift,
  readings: Partial<Readings>,
  trustedKm: number,
): Promise<CompanyShift> {
  const { database, now, audit } = change;
  const { id, currentOdometerKm: fromKm } = await requireVehicle(change, shift.vehicleId);
  const cameFromShift = fromKm === shift.startOdometerKm || fromKm === shift.endOdometerKm;
  const toKm = Math.max(trustedKm, cameFromShift ? Math.min(fromKm, shift.startFloorKm) : fromKm);
  if (toKm !== fromKm) {
    await database.update(vehicles).set({ currentOdometerKm: toKm }).where(eq(vehicles.id, id));
    audit("vehicle.change", id, { shiftId: shift.id, fromKm, toKm });
  }
  await database
    .update(shifts)
    .set({ ...readings, odometerReviewedAt: now })
    .where(eq(shifts.id, shift.id));
  return readRecord(change, SHIFTS, shift.id);
}

@Injectable()
export class OdometerService {
  constructor(private readonly changes: Changes) {}

  accept(admin: Admin, id: string, seenKm: number): Promise<CompanyShift> {
    return this.changes.make(admin, async (change) => {
      const shift = await lockedShift(change, id);
      const lastKm = shift.endOdometerKm ?? shift.startOdometerKm;
      if (lastKm !== seenKm) {
        const message = `The shift's last reading is ${lastKm}, not ${seenKm}. Look at it again.`;
        throw conflict("changed_meanwhile", message, shift);
      }
      change.audit("odometer.accept", id, { odometerKm: lastKm });
      return review(change, shift, {}, lastKm);
    });
  }

  correct(admin: Admin, id: string, correction: OdometerCorrection): Promise<CompanyShift> {
    return this.changes.make(admin, async (change) => {
      const shift = await lockedShift(change, id);
      const { startOdometerKm: oldStartKm, endOdometerKm: oldEndKm } = shift;
      const { startOdometerKm = oldStartKm, endOdometerKm = oldEndKm } = correction;
      if (oldEndKm === null && endOdometerKm !== null) {
        throw conflict("shift_not_ended", "The shift has no end reading yet.", shift);
      }
      if (endOdometerKm !== null && endOdometerKm < startOdometerKm) {
        throw fieldRefusal("endOdometerKm", "odometer_below_start");
      }
      const reported = {
        shiftId: id,
        reportedStartKm:
          shift.reportedStartKm ?? (startOdometerKm === oldStartKm ? null : oldStartKm),
        reportedEndKm: shift.reportedEndKm ?? (endOdometerKm === oldEndKm ? null : oldEndKm),
      };
      await insertMany(change.database, reportedReadings, [reported], [reportedReadings.shiftId]);
      const readings = { startOdometerKm, endOdometerKm };
      change.audit("odometer.correct", id, { ...readings, oldStartKm, oldEndKm });
      // An end that the company has not named still waits for it, if it is a jump.
      const trustedKm = correction.endOdometerKm ?? readingAfter(startOdometerKm, readings);
      return review(change, shift, readings, trustedKm);
    });
  }
}
