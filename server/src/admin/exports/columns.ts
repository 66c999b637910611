import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { toKwd } from "@driver-shifts/domain/money";
import { sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { drivers } from "../../database/schema/people";
import { custodyItems, faultReports, hrRequests, inspections } from "../../database/schema/records";
import { shifts } from "../../database/schema/shifts";
import * as kinds from "../records/kinds";
import type { ExportKind } from "../wire/records";
import { phoneCell, plateCell, textCell, timeCell } from "./cells";

/** `write` never gets a null. Without it, the value is a figure or one of the server's own words. */
type Column = [
  english: string,
  arabic: string,
  value: SQL | PgColumn,
  write?: (value: never) => string,
];

export interface ExportLayout {
  kind: kinds.RecordKind<unknown>;
  columns: Column[];
}

function layout(kind: ExportLayout["kind"], own: Column[]): ExportLayout {
  const { table } = kind;
  const columns: Column[] = [
    ["Driver", "السائق", kinds.driverNameOf(table), textCell],
    ["Phone", "الهاتف", kinds.lookUp(drivers.phone, drivers.id, table.driverId), phoneCell],
    ...own,
    ["Id", "المعرّف", table.id],
  ];
  return { kind, columns };
}

function plate(table: { vehicleId: PgColumn }): Column {
  return ["Plate", "اللوحة", kinds.plateOf(table), plateCell];
}

function decision({ status, companyNote }: Record<"status" | "companyNote", PgColumn>): Column[] {
  return [
    ["Status", "الحالة", status],
    ["Company's note", "ملاحظة الشركة", companyNote, textCell],
  ];
}

function zoneOrWhyNot(zone: PgColumn, outcome: PgColumn): SQL {
  return sql`coalesce(${zone} ->> 'name', ${outcome})`;
}

function spaced(words: string[]): string {
  return words.join(" ");
}

const { direction, category, itemName } = custodyItems;

export const EXPORTS: Record<ExportKind, ExportLayout> = {
  shifts: layout(kinds.SHIFTS, [
    plate(shifts),
    ["Day", "اليوم", shifts.startAt, kuwaitDay],
    ["Start", "البداية", shifts.startAt, timeCell],
    ["End", "النهاية", shifts.endAt, timeCell],
    ["Start odometer", "عداد البداية", shifts.startOdometerKm],
    ["End odometer", "عداد النهاية", shifts.endOdometerKm],
    ["Distance (km)", "المسافة (كم)", sql`${shifts.endOdometerKm} - ${shifts.startOdometerKm}`],
    ["Orders", "الطلبات", shifts.orderCount],
    ["Opening cash (KWD)", "نقد البداية (د.ك)", shifts.startCashFils, toKwd],
    ["Closing cash (KWD)", "نقد النهاية (د.ك)", shifts.endCashFils, toKwd],
    [
      "Start zone",
      "منطقة البداية",
      zoneOrWhyNot(shifts.startZone, shifts.startZoneOutcome),
      textCell,
    ],
    ["End zone", "منطقة النهاية", zoneOrWhyNot(shifts.endZone, shifts.endZoneOutcome), textCell],
    ["Flags", "التنبيهات", shifts.flags, spaced],
    ["Start before correction", "البداية قبل التصحيح", kinds.REPORTED.reportedStartKm],
    ["End before correction", "النهاية قبل التصحيح", kinds.REPORTED.reportedEndKm],
    ["Status", "الحالة", shifts.status],
  ]),
  custody: layout(kinds.CUSTODY, [
    ["Time", "الوقت", custodyItems.createdAt, timeCell],
    ["Kind", "النوع", custodyItems.kind],
    ["Detail", "التفصيل", sql`coalesce(${direction}, ${category}, ${itemName})`, textCell],
    ["Quantity", "الكمية", custodyItems.quantity],
    ["Amount (KWD)", "المبلغ (د.ك)", custodyItems.amountFils, toKwd],
    ["Note", "الملاحظة", custodyItems.note, textCell],
    ...decision(custodyItems),
  ]),
  requests: layout(kinds.REQUESTS, [
    ["Time", "الوقت", hrRequests.createdAt, timeCell],
    ["Type", "النوع", hrRequests.type],
    ["Amount (KWD)", "المبلغ (د.ك)", hrRequests.amountFils, toKwd],
    ["First day", "من تاريخ", hrRequests.fromDate],
    ["Last day", "إلى تاريخ", hrRequests.toDate],
    ["From", "من الساعة", hrRequests.fromTime],
    ["To", "إلى الساعة", hrRequests.toTime],
    ["Reason", "السبب", hrRequests.reason, textCell],
    ...decision(hrRequests),
  ]),
  faults: layout(kinds.FAULTS, [
    plate(faultReports),
    ["Time", "الوقت", faultReports.createdAt, timeCell],
    ["Severity", "الخطورة", faultReports.severity],
    ["Description", "الوصف", faultReports.description, textCell],
    ...decision(faultReports),
  ]),
  inspections: layout(kinds.INSPECTIONS, [
    plate(inspections),
    ["Time", "الوقت", inspections.createdAt, timeCell],
    ["Items checked", "البنود المفحوصة", sql`jsonb_array_length(${inspections.items})`],
    [
      "Items failed",
      "البنود غير السليمة",
      inspections.items,
      (items) => spaced(kinds.failedCodes(items)),
    ],
  ]),
};
