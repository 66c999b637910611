import type { Driver } from "@driver-shifts/domain/wire/driver";
import { and, eq } from "drizzle-orm";
import type { Database } from "../database/database";
import { companies, drivers, people } from "../database/schema/people";
import type { SignedInDriver } from "../http/access";
import { unauthorized } from "../http/api-error";

export async function readDriver(
  database: Database,
  { driverId, personId }: Pick<SignedInDriver, "driverId" | "personId">,
): Promise<Driver> {
  const [row] = await database
    .select({
      id: drivers.id,
      companyId: drivers.companyId,
      companyName: companies.name,
      fullName: drivers.fullName,
      phone: people.phone,
      language: people.language,
      theme: people.theme,
      residencyExpiry: drivers.residencyExpiry,
      licenceExpiry: drivers.licenceExpiry,
      offersConsent: people.offersConsent,
      deletionRequestedAt: people.deletionRequestedAt,
    })
    .from(drivers)
    .innerJoin(people, eq(people.id, drivers.personId))
    .innerJoin(companies, eq(companies.id, drivers.companyId))
    .where(and(eq(drivers.id, driverId), eq(people.id, personId)));
  if (!row) throw unauthorized();
  return { ...row, deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null };
}
