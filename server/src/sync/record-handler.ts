import type { SyncRequest } from "@driver-shifts/domain/wire/sync";
import type { z } from "zod";
import type { Database } from "../database/database";
import type { SignedInDriver } from "../http/access";

export interface Change extends SyncRequest {
  driver: SignedInDriver;
  /** Empty when the request had none. */
  idempotencyKey: string;
  now: Date;
}

/** What has to exist, and be the driver's, before a change is stored. */
export interface Needs {
  photoIds?: (string | null)[];
  vehicleId?: string;
  /** Has to lie within the employment. Absent where employment does not matter. */
  madeAt?: string;
}

/** Stores a change and gives the record as it then is. Null in its place: the change is already stored. */
export type Write<Row> = ((transaction: Database) => Promise<Row | null>) | null;

/** The rules of one kind of record. A method refuses a change by throwing. */
export interface RecordHandler<Payload, Row> {
  readonly schema: z.ZodType<Payload>;
  needsOf(payload: Payload, change: Change): Needs;
  /** Locks the record if there is one. Throws a 404 if it is somebody else's. */
  find(transaction: Database, change: Change): Promise<Row | undefined>;
  toWire(row: Row): unknown;
  /** Stores an ordinary new record without a transaction. Null leaves it to `create`. */
  createQuickly?(payload: Payload, change: Change, needs: Needs): Promise<Row | null>;
  create(payload: Payload, change: Change): Write<Row>;
  update(stored: Row, payload: Payload, change: Change): Write<Row>;
  /** Absent if the kind cannot be deleted. */
  delete?(stored: Row): Write<Row>;
}

/** When the driver made a change: by the phone's word, else by the new record's own time, else now. */
export function madeAt({ savedAt, op, now }: Change, createdAt?: string): string {
  return savedAt ?? (op === "create" ? createdAt : undefined) ?? now.toISOString();
}
