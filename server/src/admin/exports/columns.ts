import { kuwaitDay } from "@driver-shifts/domain/calendar";
import type { ZoneName } from "@driver-shifts/domain/wire/zone";
import { CUSTODY, FAULTS, INSPECTIONS, REQUESTS, SHIFTS, type RecordKind } from "../records/kinds";
import type { ExportKind, ExportQuery } from "../wire/records";
import { phoneCell, plateCell, textCell, timeCell, type Cell } from "./cells";

export interface ExportContext {
  language: ExportQuery["language"];
  phones: Map<string, string | null>;
}

type Column<Wire> = [
  english: string,
  arabic: string,
  cell: (record: Wire, context: ExportContext) => Cell,
];

interface ByDriver {
  id: string;
  driverId: string;
  driverName: string;
}

export interface ExportLayout {
  kind: RecordKind<ByDriver>;
  titles: Record<ExportContext["language"], string[]>;
  cellsOf: (record: ByDriver, context: ExportContext) => Cell[];
}

function layout<Wire extends ByDriver>(kind: RecordKind<Wire>, own: Column<Wire>[]): ExportLayout {
  const columns: Column<Wire>[] = [
    ["Driver", "السائق", (record) => textCell(record.driverName)],
    ["Phone", "الهاتف", (record, { phones }) => phoneCell(phones.get(record.driverId))],
    ...own,
    ["Id", "المعرّف", (record) => record.id],
  ];
  return {
    kind,
    titles: { en: columns.map(([english]) => english), ar: columns.map(([, arabic]) => arabic) },
    cellsOf: (record, context) => columns.map(([, , cell]) => cell(record as Wire, context)),
  };
}

function zoneCell(zone: ZoneName | null, { language }: ExportContext): Cell {
  return textCell((language === "ar" && zone?.nameAr) || zone?.name);
}

const TIME: Column<{ createdAt: string }> = ["Time", "الوقت", (it) => timeCell(it.createdAt)];
const PLATE: Column<{ plate: string }> = ["Plate", "اللوحة", (it) => plateCell(it.plate)];
const STATUS: Column<{ status: string }> = ["Status", "الحالة", (it) => it.status];
const AMOUNT: Column<{ amountKwd: Cell }> = ["Amount (KWD)", "المبلغ (د.ك)", (it) => it.amountKwd];
const COMPANY_NOTE: Column<{ companyNote: string }> = [
  "Company's note",
  "ملاحظة الشركة",
  (it) => textCell(it.companyNote),
];

export const EXPORTS: Record<ExportKind, ExportLayout> = {
  shifts: layout(SHIFTS, [
    PLATE,
    ["Day", "اليوم", (it) => kuwaitDay(it.startAt)],
    ["Start", "البداية", (it) => timeCell(it.startAt)],
    ["End", "النهاية", (it) => timeCell(it.endAt)],
    ["Start odometer", "عداد البداية", (it) => it.startOdometerKm],
    ["End odometer", "عداد النهاية", (it) => it.endOdometerKm],
    ["Distance (km)", "المسافة (كم)", (it) => it.distanceKm],
    ["Orders", "الطلبات", (it) => it.orderCount],
    ["Opening cash (KWD)", "نقد البداية (د.ك)", (it) => it.startCashKwd],
    ["Closing cash (KWD)", "نقد النهاية (د.ك)", (it) => it.endCashKwd],
    ["Start zone", "منطقة البداية", (it, by) => zoneCell(it.startZone, by) ?? it.startZoneOutcome],
    ["End zone", "منطقة النهاية", (it, by) => zoneCell(it.endZone, by) ?? it.endZoneOutcome],
    ["Flags", "التنبيهات", (it) => it.flags.join(" ")],
    ["Start before correction", "البداية قبل التصحيح", (it) => it.reportedStartKm],
    ["End before correction", "النهاية قبل التصحيح", (it) => it.reportedEndKm],
    STATUS,
  ]),
  custody: layout(CUSTODY, [
    TIME,
    ["Kind", "النوع", (it) => it.kind],
    ["Detail", "التفصيل", (it) => it.direction ?? it.category ?? textCell(it.itemName)],
    ["Quantity", "الكمية", (it) => it.quantity],
    AMOUNT,
    ["Note", "الملاحظة", (it) => textCell(it.note)],
    STATUS,
    COMPANY_NOTE,
  ]),
  requests: layout(REQUESTS, [
    TIME,
    ["Type", "النوع", (it) => it.type],
    AMOUNT,
    ["First day", "من تاريخ", (it) => it.fromDate],
    ["Last day", "إلى تاريخ", (it) => it.toDate],
    ["From", "من الساعة", (it) => it.fromTime],
    ["To", "إلى الساعة", (it) => it.toTime],
    ["Reason", "السبب", (it) => textCell(it.reason)],
    STATUS,
    COMPANY_NOTE,
  ]),
  faults: layout(FAULTS, [
    PLATE,
    TIME,
    ["Severity", "الخطورة", (it) => it.severity],
    ["Description", "الوصف", (it) => textCell(it.description)],
    STATUS,
    COMPANY_NOTE,
  ]),
  inspections: layout(INSPECTIONS, [
    PLATE,
    TIME,
    ["Items checked", "البنود المفحوصة", (it) => it.items.length],
    ["Items failed", "البنود غير السليمة", (it) => it.failed.join(" ")],
  ]),
};
