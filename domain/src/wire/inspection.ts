import { z } from "zod";
import { INSPECTION_CODES } from "../checklists";
import { id, instant, orNull } from "./values";

const item = z.object({ code: z.enum(INSPECTION_CODES), ok: z.boolean(), photoId: orNull(id) });
export type InspectionItem = z.output<typeof item>;

/** Sent and read back in the same shape: an inspection never changes. */
export const inspectionSchema = z.object({
  id,
  vehicleId: id,
  shiftId: orNull(id),
  items: z.array(item).min(1).max(INSPECTION_CODES.length),
  createdAt: instant,
});
export type Inspection = z.output<typeof inspectionSchema>;
