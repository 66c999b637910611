import type { Zone } from "@driver-shifts/domain/wire/zone";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { Database } from "../database/database";
import { zones } from "../database/schema/fleet";
import { companies } from "../database/schema/people";
import { toZone } from "../database/to-wire";

export async function readZones(database: Database, companyId: string): Promise<Zone[]> {
  const rows = await database
    .select()
    .from(zones)
    .where(eq(zones.companyId, companyId))
    .orderBy(zones.position);
  return rows.map(toZone);
}

/** The one way to change zones, because shifts are checked against a copy kept by the revision. */
export async function replaceZones(
  transaction: Database,
  companyId: string,
  replacements: readonly Pick<Zone, "name" | "nameAr" | "polygon">[],
): Promise<void> {
  await transaction
    .update(companies)
    .set({ zonesRevision: randomUUID() })
    .where(eq(companies.id, companyId));
  await transaction.delete(zones).where(eq(zones.companyId, companyId));
  if (replacements.length === 0) return;
  await transaction
    .insert(zones)
    .values(replacements.map((zone, position) => ({ ...zone, companyId, position })));
}
