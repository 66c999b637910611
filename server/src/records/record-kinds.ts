import { toFils } from "@driver-shifts/domain/money";
import { custodyPayloadSchema, type CustodyPayload } from "@driver-shifts/domain/wire/custody";
import { faultPayloadSchema, type FaultPayload } from "@driver-shifts/domain/wire/fault";
import { inspectionSchema, type Inspection } from "@driver-shifts/domain/wire/inspection";
import {
  requestPayloadSchema,
  startsInPast,
  type RequestPayload,
} from "@driver-shifts/domain/wire/request";
import { custodyItems, faultReports, hrRequests, inspections } from "../database/schema/records";
import { toCustodyItem, toFaultReport, toHrRequest, toInspection } from "../database/to-wire";
import { fieldRefusal } from "../http/validation";
import type { RecordKind } from "./report-handler";

export const CUSTODY_ITEMS: RecordKind<CustodyPayload, typeof custodyItems.$inferSelect> = {
  table: custodyItems,
  schema: custodyPayloadSchema,
  toWire: toCustodyItem,
  initial: { status: "pending", companyNote: "", direction: null },
  needsOf: (item) => ({ photoIds: item.kind === "expense" ? [item.receiptPhotoId] : [] }),
  contentOf: (item) => {
    const expense = item.kind === "expense" ? item : null;
    const supply = item.kind === "supply" ? item : null;
    return {
      kind: item.kind,
      note: item.note,
      amountFils: expense && toFils(expense.amountKwd),
      category: expense && expense.category,
      receiptPhotoId: expense && expense.receiptPhotoId,
      itemName: supply && supply.itemName,
      quantity: supply && supply.quantity,
    };
  },
};

export const INSPECTIONS: RecordKind<Inspection, typeof inspections.$inferSelect> = {
  table: inspections,
  schema: inspectionSchema,
  toWire: toInspection,
  initial: {},
  needsOf: ({ vehicleId, items }) => ({ vehicleId, photoIds: items.map((item) => item.photoId) }),
  contentOf: ({ vehicleId, shiftId, items }) => ({ vehicleId, shiftId, items }),
};

export const FAULT_REPORTS: RecordKind<FaultPayload, typeof faultReports.$inferSelect> = {
  table: faultReports,
  schema: faultPayloadSchema,
  toWire: toFaultReport,
  initial: { status: "open", companyNote: "" },
  needsOf: ({ vehicleId, photoIds }) => ({ vehicleId, photoIds }),
  contentOf: ({ id, createdAt, version, ...content }) => content,
};

export const HR_REQUESTS: RecordKind<RequestPayload, typeof hrRequests.$inferSelect> = {
  table: hrRequests,
  schema: requestPayloadSchema,
  toWire: toHrRequest,
  initial: { status: "pending", companyNote: "" },
  insteadOfDeleting: { status: "cancelled" },
  needsOf: () => ({}),
  objectionTo: (request, madeAt) =>
    startsInPast(request, madeAt) ? fieldRefusal("fromDate", "date_in_past") : null,
  contentOf: (request) => ({
    type: request.type,
    reason: request.reason,
    amountFils: request.type === "advance" ? toFils(request.amountKwd) : null,
    fromDate: request.type === "advance" ? null : request.fromDate,
    toDate: request.type === "leave" ? request.toDate : null,
    fromTime: request.type === "permission" ? request.fromTime : null,
    toTime: request.type === "permission" ? request.toTime : null,
  }),
};
