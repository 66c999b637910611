import { DAY_MS } from "@driver-shifts/domain/calendar";
import { Injectable } from "@nestjs/common";
import { and, eq, isNull, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { drivers, invitations } from "../database/schema/people";
import { ApiError } from "../http/api-error";
import { Clock } from "../platform/clock";
import { randomCode, Secrets } from "../platform/secrets";

const CODE_LENGTH = 8;
const LIFETIME_MS = 14 * DAY_MS;

export interface Invitation {
  driverId: string;
  /** Stored only as a hash, so this is the one chance to show it. */
  code: string;
  expiresAt: Date;
}

@Injectable()
export class InvitationsService {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  /** Gives each driver a new code, in the order given and in one statement. An earlier code stops working. */
  async invite(
    invited: readonly { id: string; phone: string | null }[],
    database: Database = this.database,
  ): Promise<Invitation[]> {
    const expiresAt = this.clock.after(LIFETIME_MS);
    const made = invited.map(({ id, phone }) => ({ id, phone, code: randomCode(CODE_LENGTH) }));
    const ids = sql.param(made.map(({ id }) => id));
    const hashes = sql.param(made.map(({ code, phone }) => this.hashOf(code, phone ?? "")));
    await database
      .insert(invitations)
      .select(
        sql`select unnest(${ids}::uuid[]), unnest(${hashes}::text[]), ${expiresAt.toISOString()}::timestamptz, null`,
      )
      .onConflictDoUpdate({
        target: invitations.driverId,
        set: { codeHash: sql`excluded.code_hash`, expiresAt, usedAt: null },
      });
    return made.map(({ id, code }) => ({ driverId: id, code, expiresAt }));
  }

  /** A code works only with the number that it was made for. */
  hashOf(code: string, phone: string): string {
    return this.secrets.hash("invitation", code, phone);
  }

  /** The invited driver, if the invitation still works. In a transaction, both stay locked. */
  async requireOpen(
    codeHash: string,
    phone: string,
    database: Database = this.database,
  ): Promise<typeof drivers.$inferSelect> {
    const [found] = await database
      .select()
      .from(drivers)
      .innerJoin(invitations, eq(drivers.id, invitations.driverId))
      .where(
        and(eq(invitations.codeHash, codeHash), eq(drivers.phone, phone), isNull(drivers.endedAt)),
      )
      .for("no key update");
    if (!found) {
      throw new ApiError(404, "invitation_invalid", "No invitation has this code and number.");
    }
    if (found.invitations.usedAt) {
      const message = "This invitation has been used. Sign in with the phone number.";
      throw new ApiError(410, "invitation_used", message);
    }
    if (found.invitations.expiresAt <= this.clock.now()) {
      throw new ApiError(410, "invitation_expired", "This invitation has expired.");
    }
    return found.drivers;
  }
}
