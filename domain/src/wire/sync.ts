import { z } from "zod";
import { id, instant } from "./values";

const SYNC_ENTITIES = [
  "shift",
  "custodyItem",
  "inspection",
  "faultReport",
  "request",
  "jobOffer",
] as const;
export type SyncEntity = (typeof SYNC_ENTITIES)[number];

export const SYNC_OPS = ["create", "update", "delete"] as const;
export type SyncOp = (typeof SYNC_OPS)[number];

export const syncRequestSchema = z.object({
  entity: z.enum(SYNC_ENTITIES),
  entityId: id,
  op: z.enum(SYNC_OPS),
  payload: z
    .record(z.string(), z.unknown())
    .nullish()
    .describe("The whole record. A delete needs none."),
  savedAt: instant.optional().describe("The phone's clock when the driver saved this change."),
  sentAt: instant.optional().describe("The phone's clock now, which shows whether it is off."),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

/** The body of a 200, and of a 409. `record` is null once the record is deleted. */
export const syncReplySchema = z.object({ entityId: id, record: z.unknown() });
export type SyncReply = z.output<typeof syncReplySchema>;

/** `code` is open-ended here, so that an older app can still read a newer server's errors. */
export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  entityId: id.optional(),
  record: z.unknown().optional(),
});
export type ErrorReply = z.output<typeof errorReplySchema>;
