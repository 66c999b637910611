import { readingAfter } from "@driver-shifts/domain/odometer";
import { shiftPayloadSchema, type ShiftPayload } from "@driver-shifts/domain/wire/shift";
import { and, eq, sql } from "drizzle-orm";
import { onlyRow, type Database } from "../database/database";
import { vehicles } from "../database/schema/fleet";
import { companies } from "../database/schema/people";
import { shifts } from "../database/schema/shifts";
import { toShift } from "../database/to-wire";
import { ZoneCache } from "../fleet/zone-cache";
import { findOwn } from "../sync/find-own";
import { prepareQuickInsert, type QuickInsert } from "../sync/quick-insert";
import type { Change, Needs, RecordHandler, Write } from "../sync/record-handler";
import { settleOverlaps } from "./overlaps";
import { reviseStart } from "./shift-revision";
import { started, withEnd, type ShiftRow, type Surroundings } from "./shift-rows";

const { placeholder } = sql;

const VEHICLE_FACTS = {
  vehicleKm: vehicles.currentOdometerKm,
  companyId: companies.id,
  zonesRevision: companies.zonesRevision,
};

const FOLLOWS_LAST_SHIFT = sql<boolean>`coalesce((
  select (${shifts.endAt} <= ${placeholder("startAt")}) is true from ${shifts}
  where ${shifts.driverId} = ${placeholder("driverId")}
  order by ${shifts.startAt} desc limit 1), true)`;

/** Does nothing if the company has lowered the reading since it was read. */
const RAISE_READING = sql`
  update ${vehicles} set current_odometer_km = ${placeholder("raisedKm")} from stored
  where ${vehicles.id} = stored.vehicle_id
    and ${vehicles.currentOdometerKm} >= ${placeholder("vehicleKm")}
    and ${vehicles.currentOdometerKm} < ${placeholder("raisedKm")}`;

interface StartFacts {
  vehicleKm: number;
  companyId: string;
  zonesRevision: string;
  followsLastShift: boolean;
}

export class ShiftHandler implements RecordHandler<ShiftPayload, ShiftRow> {
  readonly schema = shiftPayloadSchema;
  readonly toWire = toShift;
  private readonly zones = new ZoneCache();
  private readonly quickInsert: QuickInsert<ShiftRow>;
  private readonly startFacts: {
    execute: (values: Record<string, string>) => Promise<StartFacts[]>;
  };

  constructor(private readonly database: Database) {
    this.quickInsert = prepareQuickInsert(database, shifts, RAISE_READING);
    this.startFacts = database
      .select({ ...VEHICLE_FACTS, followsLastShift: FOLLOWS_LAST_SHIFT })
      .from(vehicles)
      .innerJoin(companies, eq(companies.id, vehicles.companyId))
      .where(
        and(eq(vehicles.id, placeholder("vehicleId")), eq(companies.id, placeholder("companyId"))),
      )
      .prepare("shift_start_facts");
  }

  /** A shift that began within the employment may end after it. */
  needsOf({ vehicleId, startAt, startPhotoId, slipPhotoId }: ShiftPayload): Needs {
    return { vehicleId, madeAt: startAt, photoIds: [startPhotoId, slipPhotoId] };
  }

  find(transaction: Database, change: Change): Promise<ShiftRow | undefined> {
    return findOwn(transaction, shifts, change);
  }

  async createQuickly(payload: ShiftPayload, change: Change): Promise<ShiftRow | null> {
    const [facts] = await this.startFacts.execute({
      driverId: change.driver.driverId,
      companyId: change.driver.companyId,
      vehicleId: payload.vehicleId,
      startAt: new Date(payload.startAt).toISOString(),
    });
    if (!facts?.followsLastShift) return null;
    const { vehicleKm } = facts;
    const around = { vehicleKm, checkZones: await this.zones.of(facts, this.database) };
    const shift = withEnd(started(payload, change, around), payload, change, around);
    const readings = { vehicleKm, raisedKm: readingAfter(vehicleKm, shift) };
    return (await this.quickInsert(shift, change, this.needsOf(payload), readings)) ? shift : null;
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
    const facts = await transaction
      .select(VEHICLE_FACTS)
      .from(vehicles)
      .innerJoin(companies, eq(companies.id, vehicles.companyId))
      .where(eq(vehicles.id, vehicleId))
      .for("no key update", { of: vehicles })
      .then(onlyRow);
    return { vehicleKm: facts.vehicleKm, checkZones: await this.zones.of(facts, transaction) };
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
