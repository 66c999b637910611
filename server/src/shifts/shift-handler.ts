import { readingAfter } from "@driver-shifts/domain/odometer";
import { shiftPayloadSchema, type ShiftPayload } from "@driver-shifts/domain/wire/shift";
import { eq } from "drizzle-orm";
import { onlyRow, type Database } from "../database/database";
import { vehicles } from "../database/schema/fleet";
import { shifts } from "../database/schema/shifts";
import { toShift } from "../database/to-wire";
import type { ZoneCache } from "../fleet/zone-cache";
import { findOwn } from "../sync/find-own";
import type { Change, Needs, RecordHandler, Write } from "../sync/record-handler";
import { settleOverlaps } from "./overlaps";
import { prepareQuickStart, type QuickStart } from "./quick-start";
import { reviseStart } from "./shift-revision";
import { started, withEnd, type ShiftRow, type Surroundings } from "./shift-rows";

export class ShiftHandler implements RecordHandler<ShiftPayload, ShiftRow> {
  readonly schema = shiftPayloadSchema;
  readonly toWire = toShift;
  readonly createQuickly: QuickStart;

  constructor(
    database: Database,
    private readonly zones: ZoneCache,
  ) {
    this.createQuickly = prepareQuickStart(database, zones);
  }

  /** A shift that began within the employment may end after it. */
  needsOf({ vehicleId, startAt, startPhotoId, slipPhotoId }: ShiftPayload): Needs {
    return { vehicleId, madeAt: startAt, photoIds: [startPhotoId, slipPhotoId] };
  }

  find(transaction: Database, change: Change): Promise<ShiftRow | undefined> {
    return findOwn(transaction, shifts, change);
  }

  create(payload: ShiftPayload, change: Change): Write<ShiftRow> {
    return async (transaction) => {
      const around = await this.lockSurroundings(transaction, payload.vehicleId);
      const reported = withEnd(started(payload, change, around), payload, change, around);
      const shift = await this.count(transaction, reported, around);
      await transaction.insert(shifts).values(shift);
      return shift;
    };
  }

  update(stored: ShiftRow, payload: ShiftPayload, change: Change): Write<ShiftRow> {
    const revised = reviseStart(stored, payload, change.op);
    if (!revised) return null;
    return async (transaction) => {
      const around = await this.lockSurroundings(transaction, stored.vehicleId);
      const reported = withEnd(revised, payload, change, around);
      const shift = await this.count(transaction, reported, around);
      await transaction.update(shifts).set(shift).where(eq(shifts.id, shift.id));
      return shift;
    };
  }

  private async lockSurroundings(transaction: Database, vehicleId: string): Promise<Surroundings> {
    const { companyId, currentOdometerKm: vehicleKm } = await transaction
      .select()
      .from(vehicles)
      .where(eq(vehicles.id, vehicleId))
      .for("no key update")
      .then(onlyRow);
    const { checkZones } = await this.zones.current(companyId, transaction);
    return { vehicleKm, checkZones };
  }

  /** Counts a shift towards its vehicle's reading, and against the driver's other shifts. */
  private async count(
    transaction: Database,
    shift: ShiftRow,
    { vehicleKm }: Surroundings,
  ): Promise<ShiftRow> {
    await transaction
      .update(vehicles)
      .set({ currentOdometerKm: readingAfter(vehicleKm, shift) })
      .where(eq(vehicles.id, shift.vehicleId));
    return settleOverlaps(transaction, shift);
  }
}
