import { SHIFT_FLAGS, SHIFT_STATUSES, ZONE_OUTCOMES } from "@driver-shifts/domain/wire/shift";
import type { ZoneName } from "@driver-shifts/domain/wire/zone";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { vehicles } from "./fleet";
import { drivers } from "./people";

export const shifts = pgTable(
  "shifts",
  {
    id: uuid().primaryKey(),
    /** The driver's company, repeated here so that its lists and exports read one index. */
    companyId: uuid().notNull(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    status: text({ enum: SHIFT_STATUSES }).notNull(),
    flags: text({ enum: SHIFT_FLAGS }).array().notNull(),

    startAt: instant().notNull(),
    startOdometerKm: integer().notNull(),
    startFloorKm: integer().notNull(),
    originalStartOdometerKm: integer(),
    startCashFils: integer().notNull(),
    startPhotoId: uuid().notNull(),
    startLat: doublePrecision(),
    startLng: doublePrecision(),
    startAccuracyM: doublePrecision(),
    startMocked: boolean().notNull(),
    startZoneOutcome: text({ enum: ZONE_OUTCOMES }).notNull(),
    startZone: jsonb().$type<ZoneName>(),

    endAt: instant(),
    endOdometerKm: integer(),
    endCashFils: integer(),
    orderCount: integer(),
    slipPhotoId: uuid(),
    endLat: doublePrecision(),
    endLng: doublePrecision(),
    endAccuracyM: doublePrecision(),
    endMocked: boolean(),
    endZoneOutcome: text({ enum: ZONE_OUTCOMES }),
    endZone: jsonb().$type<ZoneName>(),

    /** When the company last accepted or corrected the readings. From then on its start reading wins over the phone's. */
    odometerReviewedAt: instant(),
  },
  (table) => [
    uniqueIndex("shifts_one_active_per_driver")
      .on(table.driverId)
      .where(sql`${table.status} = 'active'`),
    index("shifts_by_driver").on(table.driverId, table.startAt, table.id),
    index("shifts_by_company").on(table.companyId, table.startAt, table.id),
    index("shifts_flagged")
      .on(table.companyId, table.startAt, table.id)
      .where(sql`${table.flags} <> '{}'`),
    check("shifts_ended_is_closed", sql`${table.endAt} is null or ${table.status} = 'closed'`),
  ],
);
