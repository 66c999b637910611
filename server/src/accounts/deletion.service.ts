import { DAY_MS } from "@driver-shifts/domain/calendar";
import { DELETION_GRACE_DAYS } from "@driver-shifts/domain/limits";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull, lte, not, or, sql, type SQL } from "drizzle-orm";
import { Database } from "../database/database";
import { people } from "../database/schema/people";
import { notFound, refusal } from "../http/api-error";
import { Clock } from "../platform/clock";

@Injectable()
export class DeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Gives the time of the request. Asking again does not restart the wait. */
  async request(personId: string, database: Database = this.database): Promise<Date> {
    const now = this.clock.now().toISOString();
    const [person] = await database
      .update(people)
      .set({ deletionRequestedAt: sql`coalesce(${people.deletionRequestedAt}, ${now})` })
      .where(eq(people.id, personId))
      .returning();
    if (!person?.deletionRequestedAt) throw notFound("The account");
    return person.deletionRequestedAt;
  }

  async cancel(personId: string, database: Database = this.database): Promise<void> {
    const [kept] = await database
      .update(people)
      .set({ deletionRequestedAt: null })
      .where(
        and(eq(people.id, personId), or(isNull(people.deletionRequestedAt), not(this.isDue()))),
      )
      .returning();
    if (!kept) {
      throw refusal("deletion_final", `The ${DELETION_GRACE_DAYS} days to cancel have passed.`);
    }
  }

  /** Matches the people whose time to cancel has passed. */
  isDue(): SQL {
    return lte(people.deletionRequestedAt, this.clock.after(-DELETION_GRACE_DAYS * DAY_MS));
  }
}
