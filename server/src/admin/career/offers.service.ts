import { DAY_MS } from "@driver-shifts/domain/calendar";
import { toFils, toKwd } from "@driver-shifts/domain/money";
import type { PageQuery } from "@driver-shifts/domain/wire/values";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, gt, inArray, isNull, notExists, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { Database, onlyRow } from "../../database/database";
import { readPage } from "../../database/paging";
import { jobOffers, vacancies } from "../../database/schema/career";
import { drivers, people } from "../../database/schema/people";
import { ApiError } from "../../http/api-error";
import { fieldRefusal } from "../../http/validation";
import type { Admin } from "../access/admin.guard";
import { Changes, type Change } from "../audit/changes";
import { requireSameAsEarlier } from "../conflict";
import type { NewOffer, SentOffer } from "../wire/career";

/** Each one reaches every consenting driver on the platform. */
const OFFERS_PER_DAY = 10;

type Vacancy = typeof vacancies.$inferSelect;

async function withAcceptances(database: Database, sent: Vacancy[]): Promise<SentOffer[]> {
  const accepted = await database
    .selectDistinctOn([jobOffers.id], {
      vacancyId: jobOffers.vacancyId,
      person: { fullName: drivers.fullName, phone: people.phone },
    })
    .from(jobOffers)
    .innerJoin(people, eq(people.id, jobOffers.personId))
    .innerJoin(drivers, eq(drivers.personId, people.id))
    .where(
      and(
        inArray(
          jobOffers.vacancyId,
          sent.map(({ id }) => id),
        ),
        eq(jobOffers.status, "accepted"),
      ),
    )
    .orderBy(jobOffers.id, desc(drivers.createdAt));
  return sent.map(({ id, role, salaryFils, message, createdAt, expiresAt }) => ({
    id,
    role,
    salaryKwd: toKwd(salaryFils),
    message,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
    acceptedBy: accepted.filter(({ vacancyId }) => vacancyId === id).map(({ person }) => person),
  }));
}

async function offerToConsenting(
  { database, companyId }: Change,
  vacancyId: string,
): Promise<void> {
  const employmentHere = database
    .select()
    .from(drivers)
    .where(
      and(
        eq(drivers.personId, people.id),
        eq(drivers.companyId, companyId),
        isNull(drivers.endedAt),
      ),
    );
  await database.insert(jobOffers).select(
    database
      .select({
        id: sql`gen_random_uuid()`.as("id"),
        vacancyId: sql`${vacancyId}::uuid`.as("vacancy_id"),
        personId: people.id,
        status: sql`'new'`.as("status"),
      })
      .from(people)
      .where(
        and(
          eq(people.offersConsent, true),
          isNull(people.deletionRequestedAt),
          notExists(employmentHere),
        ),
      ),
  );
}

async function checkDailyLimit({ database, companyId, now }: Change): Promise<void> {
  const isRecent = gt(vacancies.createdAt, new Date(now.getTime() - DAY_MS));
  const sent = await database.$count(vacancies, and(eq(vacancies.companyId, companyId), isRecent));
  if (sent >= OFFERS_PER_DAY) {
    throw new ApiError(429, "rate_limited", `A company can send ${OFFERS_PER_DAY} offers a day.`);
  }
}

@Injectable()
export class OffersService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
  ) {}

  async list({ companyId }: Admin, page: PageQuery): Promise<SentOffer[]> {
    const list = {
      table: vacancies,
      time: vacancies.createdAt,
      owner: eq(vacancies.companyId, companyId),
    };
    return withAcceptances(this.database, await readPage(this.database, list, page));
  }

  send(admin: Admin, offer: NewOffer): Promise<SentOffer> {
    const { id = randomUUID(), role, salaryKwd, message } = offer;
    const expiresAt = new Date(offer.expiresAt);
    return this.changes.make(admin, async (change) => {
      const { database, companyId, now } = change;
      const wanted = { id, companyId, role, salaryFils: toFils(salaryKwd), message, expiresAt };
      let [vacancy] = await database.select().from(vacancies).where(eq(vacancies.id, id));
      if (!vacancy) {
        if (expiresAt <= now) throw fieldRefusal("expiresAt", "date_in_past");
        await checkDailyLimit(change);
        vacancy = { ...wanted, createdAt: now };
        await database.insert(vacancies).values(vacancy);
        await offerToConsenting(change, id);
        change.audit("offer.send", id, { salaryKwd });
      }
      requireSameAsEarlier(vacancy, wanted);
      return onlyRow(await withAcceptances(database, [vacancy]));
    });
  }
}
