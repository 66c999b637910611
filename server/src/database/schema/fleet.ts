import { VEHICLE_TYPES } from "@driver-shifts/domain/wire/vehicle";
import type { ZoneShape } from "@driver-shifts/domain/wire/zone";
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { generatedId } from "./columns";
import { companies, drivers } from "./people";

export const zones = pgTable(
  "zones",
  {
    id: generatedId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    /** Where zones overlap, the first names the place, on the phone and the server alike. */
    position: integer().notNull(),
    name: text().notNull(),
    nameAr: text(),
    polygon: jsonb().$type<ZoneShape>().notNull(),
  },
  (table) => [index("zones_by_company").on(table.companyId, table.position)],
);

export const vehicles = pgTable(
  "vehicles",
  {
    id: generatedId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    plate: text().notNull(),
    type: text({ enum: VEHICLE_TYPES }).notNull(),
    currentOdometerKm: integer().notNull(),
  },
  (table) => [unique("vehicles_one_plate_per_company").on(table.companyId, table.plate)],
);

/** A driver has one vehicle at a time; a vehicle may have several drivers. */
export const assignments = pgTable(
  "assignments",
  {
    driverId: uuid()
      .primaryKey()
      .references(() => drivers.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
  },
  (table) => [index("assignments_by_vehicle").on(table.vehicleId)],
);

export const maintenanceRules = pgTable(
  "maintenance_rules",
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    vehicleType: text({ enum: VEHICLE_TYPES }).notNull(),
    task: text().notNull(),
    everyKm: integer(),
    everyDays: integer(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.vehicleType, table.task] })],
);

export const maintenanceRecords = pgTable(
  "maintenance_records",
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    task: text().notNull(),
    lastDoneKm: integer().notNull(),
    lastDoneAt: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vehicleId, table.task] })],
);
