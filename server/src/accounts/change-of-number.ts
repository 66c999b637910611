import { and, eq, inArray, notExists } from "drizzle-orm";
import type { Database } from "../database/database";
import { certificates, jobOffers } from "../database/schema/career";
import { drivers, people } from "../database/schema/people";

/**
 * When an employment is activated on a new number, the certificates that it issued follow, but
 * only from a person with no employment left, to whom nobody can sign in. Nothing else moves.
 */
export async function adoptStrandedCertificates(
  transaction: Database,
  driverId: string,
  personId: string,
): Promise<void> {
  const employments = transaction
    .select()
    .from(drivers)
    .where(eq(drivers.personId, certificates.personId));
  const isStranded = and(eq(certificates.driverId, driverId), notExists(employments));
  const stranded = await transaction.select().from(certificates).where(isStranded);
  if (stranded.length === 0) return;
  await transaction.update(certificates).set({ personId }).where(isStranded);

  const formerHolders = stranded.map((certificate) => certificate.personId);
  const hasNothingLeft = [certificates, jobOffers].map((table) =>
    notExists(transaction.select().from(table).where(eq(table.personId, people.id))),
  );
  await transaction.delete(people).where(and(inArray(people.id, formerHolders), ...hasNothingLeft));
}
