import type { SyncOp } from "@driver-shifts/domain/wire/sync";
import { and, eq } from "drizzle-orm";
import type { Database } from "../database/database";
import { operations } from "../database/schema/operations";
import type { Change } from "./record-handler";

type Operation = typeof operations.$inferInsert;

export function operationOf({ driver, entity, entityId, op, idempotencyKey }: Change): Operation {
  return {
    driverId: driver.driverId,
    subject: `${entity}/${entityId}`,
    key: `${op}/${idempotencyKey}`,
  };
}

/** False if the operation was noted before. */
export async function noteOperation(transaction: Database, operation: Operation): Promise<boolean> {
  const noted = await transaction
    .insert(operations)
    .values(operation)
    .onConflictDoNothing()
    .returning({ key: operations.key });
  return noted.length > 0;
}

export interface History {
  /** This change's Idempotency-Key has come before. */
  isRepeat: boolean;
  isFirst: boolean;
  has: (op: SyncOp) => boolean;
}

/** Notes a change, and tells what had been heard of its record before. */
export async function noteChange(transaction: Database, change: Change): Promise<History> {
  const operation = operationOf(change);
  const earlier = await transaction
    .select({ key: operations.key })
    .from(operations)
    .where(
      and(eq(operations.driverId, operation.driverId), eq(operations.subject, operation.subject)),
    );
  const isFirst = earlier.length === 0;
  const isNew = await noteOperation(transaction, { ...operation, isFirst });
  return {
    isRepeat: !isNew && change.idempotencyKey !== "",
    isFirst,
    has: (op) => earlier.some(({ key }) => key.startsWith(`${op}/`)),
  };
}
