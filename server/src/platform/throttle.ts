import { Injectable } from "@nestjs/common";
import { and, eq, gt, gte, lte, sql } from "drizzle-orm";
import { Database, onlyRow } from "../database/database";
import { throttles } from "../database/schema/access";
import { ApiError } from "../http/api-error";
import { Clock } from "./clock";
import { Secrets } from "./secrets";

export interface ThrottleRule {
  /** What is counted, as the refusal says it: "codes for one number". */
  name: string;
  limit: number;
  windowMs: number;
}

/**
 * Counts in the database, so that every instance sees one count. Call it outside a transaction,
 * whose rollback would undo the counting.
 */
@Injectable()
export class Throttle {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
  ) {}

  /** Counts against `key`, and throws a 429 once it is past the limit. */
  async take(rule: ThrottleRule, key: string, amount = 1): Promise<void> {
    const lapsed = lte(throttles.expiresAt, this.clock.now());
    const { count, expiresAt } = await this.database
      .insert(throttles)
      .values({
        keyHash: this.keyHash(rule, key),
        count: amount,
        expiresAt: this.clock.after(rule.windowMs),
      })
      .onConflictDoUpdate({
        target: throttles.keyHash,
        set: {
          count: sql`excluded.count + case when ${lapsed} then 0 else ${throttles.count} end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${throttles.expiresAt} end`,
        },
      })
      .returning()
      .then(onlyRow);
    if (count > rule.limit) throw this.refusal(rule, expiresAt);
  }

  /** Throws a 429 if the limit is used up, and counts nothing. */
  async check(rule: ThrottleRule, key: string): Promise<void> {
    const [full] = await this.database
      .select()
      .from(throttles)
      .where(
        and(
          eq(throttles.keyHash, this.keyHash(rule, key)),
          gte(throttles.count, rule.limit),
          gt(throttles.expiresAt, this.clock.now()),
        ),
      );
    if (full) throw this.refusal(rule, full.expiresAt);
  }

  /** Undoes one `take` that proved honest. */
  async giveBack(rule: ThrottleRule, key: string): Promise<void> {
    await this.database
      .update(throttles)
      .set({ count: sql`greatest(${throttles.count} - 1, 0)` })
      .where(eq(throttles.keyHash, this.keyHash(rule, key)));
  }

  private keyHash({ name }: ThrottleRule, key: string): string {
    return this.secrets.hash("throttle", name, key);
  }

  private refusal({ name, limit, windowMs }: ThrottleRule, until: Date): ApiError {
    const retryAfterSeconds = Math.ceil((until.getTime() - this.clock.now().getTime()) / 1000);
    const message = `Too many ${name}: the limit is ${limit} in ${windowMs / 1000} seconds. Try again in ${retryAfterSeconds} seconds.`;
    return new ApiError(429, "rate_limited", message, { retryAfterSeconds });
  }
}
