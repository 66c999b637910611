import { eq } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../database/database";
import { notFound } from "../http/api-error";
import type { Change } from "./record-handler";

export type DriverTable = PgTable & { id: PgColumn; driverId: PgColumn };

/** Locks the record that a change names, if there is one. Somebody else's is not found. */
export async function findOwn<Table extends DriverTable>(
  transaction: Database,
  table: Table,
  { entityId, driver }: Change,
): Promise<Table["$inferSelect"] | undefined> {
  const [row] = await transaction
    .select()
    .from<PgTable>(table)
    .where(eq(table.id, entityId))
    .for("update");
  if (row && row.driverId !== driver.driverId) throw notFound("The record");
  return row;
}
