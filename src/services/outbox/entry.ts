import type { ErrorCode } from "@driver-shifts/domain/problems";
import { photoRefSchema } from "@driver-shifts/domain/wire/photo";
import { SYNC_OPS } from "@driver-shifts/domain/wire/sync";
import { z } from "zod";

export const outboxEntrySchema = z.object({
  id: z.string(),
  /** The place in the queue. A counter, since the clock can be set back. */
  position: z.number(),
  /** Entries of one lane go one at a time, in order. */
  lane: z.string(),
  entity: z.string(),
  entityId: z.string(),
  op: z.enum(SYNC_OPS),
  /** The whole record, so that the entry is also the phone's copy of it. */
  payload: z
    .unknown()
    .refine((payload): boolean => typeof payload === "object" && payload !== null),
  photos: z.array(photoRefSchema),
  remoteKeys: z.record(z.string(), z.string()),
  /** Entries that this one stands in for. Naming them makes a correction one atomic write. */
  replaces: z.array(z.string()),
  savedAt: z.string(),
  state: z.enum(["queued", "failed", "refused"]),
  attempts: z.number(),
  nextTryAt: z.number(),
  /** The code of the last failure. */
  reason: z.string().nullable(),
});
export type OutboxEntry = z.output<typeof outboxEntrySchema>;

export interface Change extends Pick<
  OutboxEntry,
  "lane" | "entity" | "entityId" | "op" | "payload" | "photos" | "remoteKeys"
> {
  /** Only the newest value matters, as with a setting. */
  supersedes?: boolean;
}

export function isSameRecord(a: Change, b: Change): boolean {
  return a.entityId === b.entityId && a.entity === b.entity;
}

/** Refusals which say that the matter was settled some other way, so no other record need wait for it. */
const SETTLED = new Set<string | null>([
  "shift_closed",
  "changed_elsewhere",
  "offer_expired",
  "consent_off",
  "not_found",
] satisfies ErrorCode[]);

/** The entries whose turn it is: of each lane, the first, unless it waits for the driver. */
export function nextInLanes(entries: readonly OutboxEntry[]): OutboxEntry[] {
  const firsts = new Map<string, OutboxEntry>();
  const settled: OutboxEntry[] = [];
  for (const entry of entries) {
    if (firsts.has(entry.lane) || settled.some((other) => isSameRecord(other, entry))) continue;
    if (entry.state === "refused" && SETTLED.has(entry.reason)) settled.push(entry);
    else firsts.set(entry.lane, entry);
  }
  return [...firsts.values()].filter(({ state }) => state === "queued");
}
