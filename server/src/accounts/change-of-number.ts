import { and, eq, notExists, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../database/database";
import { certificates, jobOffers } from "../database/schema/career";
import { drivers, people } from "../database/schema/people";

interface Move {
  driverId: string;
  fromPersonId: string;
  toPersonId: string;
}

/**
 * Tidies up after an employment is activated on a new number. The certificates that it issued
 * follow, but only from a person with no employment left, as whom nobody can sign in. Nothing
 * else moves, since a company can have any number activated.
 */
export async function settleChangeOfNumber(
  transaction: Database,
  { driverId, fromPersonId, toPersonId }: Move,
): Promise<void> {
  const hasNo = (table: PgTable & { personId: PgColumn }): SQL =>
    notExists(transaction.select().from(table).where(eq(table.personId, fromPersonId)));
  await transaction
    .update(certificates)
    .set({ personId: toPersonId })
    .where(
      and(
        eq(certificates.personId, fromPersonId),
        eq(certificates.driverId, driverId),
        hasNo(drivers),
      ),
    );
  await transaction
    .delete(people)
    .where(and(eq(people.id, fromPersonId), ...[drivers, certificates, jobOffers].map(hasNo)));
}
