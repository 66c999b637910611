import { MAX_PAGE_SIZE } from "@driver-shifts/domain/limits";
import { toKwd } from "@driver-shifts/domain/money";
import type { JobOffer } from "@driver-shifts/domain/wire/career";
import { and, desc, eq, type SQL } from "drizzle-orm";
import type { Database } from "../database/database";
import { jobOffers, vacancies } from "../database/schema/career";
import { companies, people } from "../database/schema/people";

/** A person's newest offers. There are none while their consent is off. */
export async function readOffers(
  database: Database,
  personId: string,
  filter: SQL | undefined,
): Promise<JobOffer[]> {
  const rows = await database
    .select({ offer: jobOffers, vacancy: vacancies, companyName: companies.name })
    .from(jobOffers)
    .innerJoin(people, eq(people.id, jobOffers.personId))
    .innerJoin(vacancies, eq(vacancies.id, jobOffers.vacancyId))
    .innerJoin(companies, eq(companies.id, vacancies.companyId))
    .where(and(eq(people.id, personId), eq(people.offersConsent, true), filter))
    .orderBy(desc(vacancies.createdAt), desc(jobOffers.id))
    .limit(MAX_PAGE_SIZE);
  return rows.map(({ offer, vacancy, companyName }) => ({
    id: offer.id,
    companyName,
    role: vacancy.role,
    salaryKwd: toKwd(vacancy.salaryFils),
    message: vacancy.message,
    status: offer.status,
    createdAt: vacancy.createdAt.toISOString(),
    expiresAt: vacancy.expiresAt.toISOString(),
  }));
}
