import { problem } from "@driver-shifts/domain/problems";
import {
  CASH_DIRECTIONS,
  CUSTODY_KINDS,
  CUSTODY_STATUSES,
  custodyItemSchema,
} from "@driver-shifts/domain/wire/custody";
import { FAULT_STATUSES, faultReportSchema } from "@driver-shifts/domain/wire/fault";
import { inspectionSchema } from "@driver-shifts/domain/wire/inspection";
import { hrRequestSchema, REQUEST_STATUSES } from "@driver-shifts/domain/wire/request";
import { SHIFT_FLAGS, SHIFT_STATUSES, shiftSchema } from "@driver-shifts/domain/wire/shift";
import {
  day,
  id,
  instant,
  kwd,
  month,
  odometerKm,
  pageQuerySchema,
  text,
  version,
} from "@driver-shifts/domain/wire/values";
import { z } from "zod";

/** Whose records, and of which of Kuwait's days. */
const scopeSchema = z
  .strictObject({
    driverId: id.optional(),
    day: day.optional(),
    month: month.regex(/^20/).optional(),
    from: day.optional().describe("The first day."),
    to: day.optional().describe("The last day, included."),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: problem("dates_reversed"),
  });
export type Scope = z.output<typeof scopeSchema>;

export const recordQuerySchema = scopeSchema.extend(pageQuerySchema.shape);
export type RecordQuery = z.output<typeof recordQuerySchema>;

export const shiftQuerySchema = recordQuerySchema.extend({
  status: z.enum(SHIFT_STATUSES).optional(),
  flag: z.enum(["any", ...SHIFT_FLAGS]).optional(),
});
export type ShiftQuery = z.output<typeof shiftQuerySchema>;

export const custodyQuerySchema = recordQuerySchema.extend({
  status: z.enum(CUSTODY_STATUSES).optional(),
  kind: z.enum(CUSTODY_KINDS).optional(),
});
export type CustodyQuery = z.output<typeof custodyQuerySchema>;

export const requestQuerySchema = recordQuerySchema.extend({
  status: z.enum(REQUEST_STATUSES).optional(),
});
export type RequestQuery = z.output<typeof requestQuerySchema>;

export const faultQuerySchema = recordQuerySchema.extend({
  status: z.enum(FAULT_STATUSES).optional(),
});
export type FaultQuery = z.output<typeof faultQuerySchema>;

const byDriver = { driverId: id, driverName: z.string() };
const onVehicle = { ...byDriver, plate: z.string() };

export const companyShiftSchema = shiftSchema.extend({
  ...onVehicle,
  distanceKm: z.int().nullable(),
  reportedStartKm: odometerKm.nullable().describe("The driver's reading, if it was corrected."),
  reportedEndKm: odometerKm.nullable(),
  odometerReviewedAt: instant.nullable(),
});
export type CompanyShift = z.output<typeof companyShiftSchema>;

export const companyCustodyItemSchema = custodyItemSchema.extend(byDriver);
export type CompanyCustodyItem = z.output<typeof companyCustodyItemSchema>;

export const companyRequestSchema = hrRequestSchema.extend(byDriver);
export type CompanyRequest = z.output<typeof companyRequestSchema>;

export const companyFaultSchema = faultReportSchema.extend(onVehicle);
export type CompanyFault = z.output<typeof companyFaultSchema>;

export const companyInspectionSchema = inspectionSchema.extend({
  ...onVehicle,
  photoIds: z.array(id),
  failed: z.array(z.string()).describe("The codes of the items that failed."),
});
export type CompanyInspection = z.output<typeof companyInspectionSchema>;

export const decisionSchema = z.strictObject({
  status: z.enum(["approved", "rejected"]),
  version: version.describe("The version that the administrator saw."),
  note: text.default("").describe("The driver sees it."),
});
export type Decision = z.output<typeof decisionSchema>;

export const faultDecisionSchema = decisionSchema.extend({
  status: z.enum(["in_repair", "closed"]),
});
export type FaultDecision = z.output<typeof faultDecisionSchema>;

export const cashMoveSchema = z.strictObject({
  id: id.describe("Chosen by the caller, so that a repeated call counts once."),
  driverId: id,
  direction: z.enum(CASH_DIRECTIONS),
  amountKwd: kwd,
  note: text.default(""),
});
export type CashMove = z.output<typeof cashMoveSchema>;

export const odometerAcceptanceSchema = z.strictObject({
  odometerKm: odometerKm.describe("The shift's last reading, as the administrator saw it."),
});
export type OdometerAcceptance = z.output<typeof odometerAcceptanceSchema>;

export const odometerCorrectionSchema = z
  .strictObject({ startOdometerKm: odometerKm.optional(), endOdometerKm: odometerKm.optional() })
  .refine((readings) => Object.keys(readings).length > 0, "Give the start, the end, or both.");
export type OdometerCorrection = z.output<typeof odometerCorrectionSchema>;

export const EXPORT_KINDS = ["shifts", "custody", "requests", "faults", "inspections"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const exportQuerySchema = scopeSchema.extend({
  language: z.enum(["en", "ar"]).default("en").describe("The language of the column titles."),
  separator: z.enum(["comma", "semicolon"]).default("comma"),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;
