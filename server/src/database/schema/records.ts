import {
  CASH_DIRECTIONS,
  CUSTODY_KINDS,
  CUSTODY_STATUSES,
  EXPENSE_CATEGORIES,
} from "@driver-shifts/domain/wire/custody";
import { FAULT_SEVERITIES, FAULT_STATUSES } from "@driver-shifts/domain/wire/fault";
import type { InspectionItem } from "@driver-shifts/domain/wire/inspection";
import { PHOTO_KINDS } from "@driver-shifts/domain/wire/photo";
import { REQUEST_STATUSES, REQUEST_TYPES } from "@driver-shifts/domain/wire/request";
import { sql } from "drizzle-orm";
import { date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "./columns";
import { vehicles } from "./fleet";
import { drivers } from "./people";

const reportedByDriver = {
  id: uuid().primaryKey(),
  companyId: uuid().notNull(),
  driverId: uuid()
    .notNull()
    .references(() => drivers.id),
  createdAt: instant().notNull(),
};

const decidedByCompany = {
  version: integer().notNull().default(1),
  companyNote: text().notNull().default(""),
};

export const photos = pgTable(
  "photos",
  {
    ...reportedByDriver,
    kind: text({ enum: PHOTO_KINDS }).notNull(),
    contentType: text().notNull(),
  },
  (table) => [index("photos_by_driver").on(table.driverId)],
);

export const custodyItems = pgTable(
  "custody_items",
  {
    ...reportedByDriver,
    ...decidedByCompany,
    kind: text({ enum: CUSTODY_KINDS }).notNull(),
    direction: text({ enum: CASH_DIRECTIONS }),
    amountFils: integer(),
    category: text({ enum: EXPENSE_CATEGORIES }),
    receiptPhotoId: uuid(),
    itemName: text(),
    quantity: integer(),
    note: text().notNull().default(""),
    status: text({ enum: CUSTODY_STATUSES }).notNull().default("pending"),
  },
  (table) => [
    index("custody_items_by_driver").on(table.driverId, table.createdAt, table.id),
    index("custody_items_by_company").on(table.companyId, table.createdAt, table.id),
    index("custody_items_pending")
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export const inspections = pgTable(
  "inspections",
  {
    ...reportedByDriver,
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    /** No foreign key: an inspection may arrive before its shift. */
    shiftId: uuid(),
    items: jsonb().$type<InspectionItem[]>().notNull(),
  },
  (table) => [
    index("inspections_by_driver").on(table.driverId, table.createdAt, table.id),
    index("inspections_by_company").on(table.companyId, table.createdAt, table.id),
  ],
);

export const faultReports = pgTable(
  "fault_reports",
  {
    ...reportedByDriver,
    ...decidedByCompany,
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    description: text().notNull(),
    severity: text({ enum: FAULT_SEVERITIES }).notNull(),
    photoIds: uuid().array().notNull(),
    status: text({ enum: FAULT_STATUSES }).notNull().default("open"),
  },
  (table) => [
    index("fault_reports_by_driver").on(table.driverId, table.createdAt, table.id),
    index("fault_reports_by_company").on(table.companyId, table.createdAt, table.id),
    index("fault_reports_unclosed")
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`${table.status} <> 'closed'`),
  ],
);

export const hrRequests = pgTable(
  "hr_requests",
  {
    ...reportedByDriver,
    ...decidedByCompany,
    type: text({ enum: REQUEST_TYPES }).notNull(),
    amountFils: integer(),
    fromDate: date(),
    toDate: date(),
    fromTime: text(),
    toTime: text(),
    reason: text().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default("pending"),
  },
  (table) => [
    index("hr_requests_by_driver").on(table.driverId, table.createdAt, table.id),
    index("hr_requests_by_company").on(table.companyId, table.createdAt, table.id),
    index("hr_requests_pending")
      .on(table.companyId, table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
  ],
);
