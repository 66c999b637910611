import { z } from "zod";
import { MAX_FAULT_PHOTOS } from "../limits";
import { problem } from "../problems";
import { id, instant, requiredText, text, version } from "./values";

export const FAULT_SEVERITIES = ["low", "medium", "high"] as const;
export const FAULT_STATUSES = ["open", "in_repair", "closed"] as const;

export const faultPayloadSchema = z.object({
  id,
  vehicleId: id,
  description: requiredText,
  severity: z.enum(FAULT_SEVERITIES, problem("required")),
  photoIds: z.array(id).max(MAX_FAULT_PHOTOS, problem("too_many_photos")),
  createdAt: instant.optional(),
  version: version.optional(),
});
export type FaultPayload = z.output<typeof faultPayloadSchema>;

export const faultReportSchema = faultPayloadSchema.extend({
  status: z.enum(FAULT_STATUSES),
  companyNote: text,
  createdAt: instant,
  version,
});
export type FaultReport = z.output<typeof faultReportSchema>;
