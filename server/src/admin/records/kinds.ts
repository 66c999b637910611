import { distanceKm } from "@driver-shifts/domain/odometer";
import type { InspectionItem } from "@driver-shifts/domain/wire/inspection";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import type { PgColumn, SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { reportedReadings } from "../../database/schema/admin";
import { vehicles } from "../../database/schema/fleet";
import { drivers } from "../../database/schema/people";
import { custodyItems, faultReports, hrRequests, inspections } from "../../database/schema/records";
import { shifts } from "../../database/schema/shifts";
import {
  toCustodyItem,
  toFaultReport,
  toHrRequest,
  toInspection,
  toShift,
} from "../../database/to-wire";
import type { CompanyTable } from "../owned";
import type * as wire from "../wire/records";

type RecordTable = CompanyTable & { driverId: PgColumn };

/** One kind of record that drivers send, and how the company sees it. */
export interface RecordKind<Wire> {
  noun: string;
  table: RecordTable;
  /** What orders the records, and puts each on a day. */
  time: PgColumn;
  fields: SelectedFieldsFlat;
  toWire: (row: object) => Wire;
}

function kind<Table extends RecordTable, Extras extends SelectedFieldsFlat, Wire>(
  noun: string,
  table: Table,
  time: PgColumn,
  extras: Extras,
  toWire: (row: Table["$inferSelect"] & SelectResultFields<Extras>) => Wire,
): RecordKind<Wire> {
  const fields = { ...getTableColumns(table), ...extras };
  return { noun, table, time, fields, toWire: toWire as RecordKind<Wire>["toWire"] };
}

export function lookUp<Value>(wanted: PgColumn, key: PgColumn, value: PgColumn): SQL<Value> {
  // Nested, because Drizzle drops the table's name from a column at the top of a selected field.
  return sql`(${sql`select ${wanted} from ${wanted.table} where ${key} = ${value}`})`;
}

export function driverNameOf({ driverId }: { driverId: PgColumn }): SQL<string> {
  return lookUp(drivers.fullName, drivers.id, driverId);
}

export function plateOf({ vehicleId }: { vehicleId: PgColumn }): SQL<string> {
  return lookUp(vehicles.plate, vehicles.id, vehicleId);
}

function reported(reading: PgColumn): SQL<number | null> {
  const found = lookUp(reading, reportedReadings.shiftId, shifts.id);
  return sql`case when ${shifts.odometerReviewedAt} is not null then ${found} end`;
}

export const REPORTED = {
  reportedStartKm: reported(reportedReadings.reportedStartKm),
  reportedEndKm: reported(reportedReadings.reportedEndKm),
};

export function failedCodes(items: readonly InspectionItem[]): string[] {
  return items.filter(({ ok }) => !ok).map(({ code }) => code);
}

export const SHIFTS = kind(
  "shift",
  shifts,
  shifts.startAt,
  {
    driverName: driverNameOf(shifts),
    plate: plateOf(shifts),
    ...REPORTED,
  },
  (row): wire.CompanyShift => ({
    ...toShift(row),
    driverName: row.driverName,
    plate: row.plate,
    distanceKm: distanceKm(row),
    reportedStartKm: row.reportedStartKm,
    reportedEndKm: row.reportedEndKm,
    odometerReviewedAt: row.odometerReviewedAt?.toISOString() ?? null,
  }),
);

export const CUSTODY = kind(
  "custody item",
  custodyItems,
  custodyItems.createdAt,
  { driverName: driverNameOf(custodyItems) },
  (row): wire.CompanyCustodyItem => ({ ...toCustodyItem(row), driverName: row.driverName }),
);

export const REQUESTS = kind(
  "request",
  hrRequests,
  hrRequests.createdAt,
  { driverName: driverNameOf(hrRequests) },
  (row): wire.CompanyRequest => {
    const { driverId, driverName } = row;
    return { ...toHrRequest(row), driverId, driverName };
  },
);

export const FAULTS = kind(
  "fault",
  faultReports,
  faultReports.createdAt,
  { driverName: driverNameOf(faultReports), plate: plateOf(faultReports) },
  (row): wire.CompanyFault => {
    const { driverId, driverName, plate } = row;
    return { ...toFaultReport(row), driverId, driverName, plate };
  },
);

export const INSPECTIONS = kind(
  "inspection",
  inspections,
  inspections.createdAt,
  { driverName: driverNameOf(inspections), plate: plateOf(inspections) },
  (row): wire.CompanyInspection => {
    const { driverId, driverName, plate } = row;
    const failed = failedCodes(row.items);
    const photoIds = row.items.flatMap(({ photoId }) => photoId ?? []);
    return { ...toInspection(row), driverId, driverName, plate, failed, photoIds };
  },
);
