import { DAY_MS } from "@driver-shifts/domain/calendar";
import type { OtherSession, Tokens } from "@driver-shifts/domain/wire/account";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, gt, inArray, lte, ne, sql, type SQL } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import { Database, onlyRow, type Prepared } from "../database/database";
import { sessions } from "../database/schema/access";
import type { SignedInDriver } from "../http/access";
import { unauthorized } from "../http/api-error";
import { Clock } from "../platform/clock";
import { isSameSecret, Secrets, sha256 } from "../platform/secrets";
import { AccessTokens } from "./access-tokens";

const IDLE_LIMIT_MS = 60 * DAY_MS;
const AGE_LIMIT_MS = 365 * DAY_MS;
const MAX_SESSIONS = 10;

interface RefreshToken {
  secret: string;
  generation: number;
}

function sessionOf({ secret }: RefreshToken): SQL {
  return eq(sessions.secretHash, sha256(secret));
}

function otherThan({ sessionId, personId }: SignedInDriver): SQL | undefined {
  return and(eq(sessions.personId, personId), ne(sessions.id, sessionId));
}

/**
 * A refresh token is the session's secret, a generation and a signature over both. So a repeated
 * refresh gets the very same successor, and any older token is known, with no token stored.
 */
@Injectable()
export class SessionsService {
  private readonly findById: Prepared<{ id: string }>;

  constructor(
    private readonly database: Database,
    private readonly accessTokens: AccessTokens,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {
    this.findById = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sql.placeholder("id")))
      .prepare("find_session");
  }

  async start(
    { driverId, companyId, personId }: Omit<SignedInDriver, "sessionId">,
    database: Database = this.database,
  ): Promise<Tokens> {
    const secret = randomBytes(32).toString("base64url");
    const session = await database
      .insert(sessions)
      .values({
        driverId,
        companyId,
        personId,
        secretHash: sha256(secret),
        createdAt: this.clock.now(),
        expiresAt: this.clock.after(IDLE_LIMIT_MS),
      })
      .returning()
      .then(onlyRow);
    const surplus = database
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.driverId, driverId))
      .orderBy(desc(sessions.expiresAt))
      .offset(MAX_SESSIONS);
    await database.delete(sessions).where(inArray(sessions.id, surplus));
    return this.tokensOf(session, secret);
  }

  async refresh(refreshToken: string): Promise<Tokens> {
    const token = this.read(refreshToken);
    if (!token) throw unauthorized();
    const generation = token.generation + 1;
    const [session] = await this.database
      .update(sessions)
      .set({ generation, expiresAt: this.clock.after(IDLE_LIMIT_MS) })
      .where(
        and(
          sessionOf(token),
          lte(sessions.generation, generation),
          gt(sessions.expiresAt, this.clock.now()),
          gt(sessions.createdAt, this.clock.after(-AGE_LIMIT_MS)),
        ),
      )
      .returning();
    if (session) return this.tokensOf(session, token.secret);
    // The session has lapsed, or this token's successor was used, which means that two parties hold it.
    await this.end(refreshToken);
    throw unauthorized();
  }

  async isLive(sessionId: string): Promise<boolean> {
    return (await this.findById.execute({ id: sessionId })).length > 0;
  }

  async end(refreshToken: string): Promise<void> {
    const token = this.read(refreshToken);
    if (token) await this.database.delete(sessions).where(sessionOf(token));
  }

  /** Signs one employment out on every phone, at once. */
  async endAll(driverId: string, database: Database = this.database): Promise<void> {
    await database.delete(sessions).where(eq(sessions.driverId, driverId));
  }

  /** Those of the person's earlier employments too, since they also reach the certificates and offers. */
  async listOthers(driver: SignedInDriver): Promise<OtherSession[]> {
    const rows = await this.database
      .select()
      .from(sessions)
      .where(otherThan(driver))
      .orderBy(desc(sessions.createdAt));
    return rows.map(({ id, createdAt }) => ({ id, signedInAt: createdAt.toISOString() }));
  }

  async endOthers(driver: SignedInDriver): Promise<void> {
    await this.database.delete(sessions).where(otherThan(driver));
  }

  private tokensOf(session: typeof sessions.$inferSelect, secret: string): Tokens {
    const { id: sessionId, driverId, companyId, personId, generation } = session;
    return {
      accessToken: this.accessTokens.issue({ sessionId, driverId, companyId, personId }),
      refreshToken: this.write({ secret, generation }),
    };
  }

  private write({ secret, generation }: RefreshToken): string {
    const signed = `${secret}.${generation}`;
    return `${signed}.${this.secrets.hash("refresh token", signed)}`;
  }

  private read(text: string): RefreshToken | null {
    const [secret = "", generation] = text.split(".");
    const token = { secret, generation: Number(generation) };
    return isSameSecret(text, this.write(token)) ? token : null;
  }
}
