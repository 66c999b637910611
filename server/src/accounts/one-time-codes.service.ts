import { DAY_MS, HOUR_MS, MINUTE_MS } from "@driver-shifts/domain/calendar";
import { OTP_LENGTH } from "@driver-shifts/domain/limits";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { Injectable } from "@nestjs/common";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { Database } from "../database/database";
import { oneTimeCodes, type CODE_PURPOSES } from "../database/schema/access";
import { people } from "../database/schema/people";
import { ApiError, refusal } from "../http/api-error";
import { Clock } from "../platform/clock";
import { Log, loggable } from "../platform/log";
import { randomCode, Secrets } from "../platform/secrets";
import { SmsSender } from "../platform/sms-sender";
import { Throttle, type ThrottleRule } from "../platform/throttle";
import { codeMessage } from "./code-messages";

const LIFETIME_MS = 5 * MINUTE_MS;
const MAX_TRIES = 5;

/** A code that is used is given back, so that a whole depot can sign in from one address. */
const SEND_LIMITS: (ThrottleRule & { per: "address" | "phone" })[] = [
  { per: "address", name: "unused codes from one address", limit: 1_000, windowMs: HOUR_MS },
  { per: "phone", name: "codes for one number", limit: 5, windowMs: 15 * MINUTE_MS },
  { per: "phone", name: "codes for one number in a day", limit: 15, windowMs: DAY_MS },
];

export const WRONG_GUESSES: ThrottleRule = {
  name: "wrong codes from one address",
  limit: 200,
  windowMs: 5 * MINUTE_MS,
};

interface CodeRequest {
  /** In E.164. */
  phone: string;
  purpose: (typeof CODE_PURPOSES)[number];
  /** The caller's network address. */
  address: string;
}

export function codeExpired(): ApiError {
  return refusal("otp_expired", "This code no longer works. Ask for a new one.", { field: "otp" });
}

/** Proves that somebody holds a phone number. A code serves only the purpose that it was sent for. */
@Injectable()
export class OneTimeCodesService {
  constructor(
    private readonly database: Database,
    private readonly throttle: Throttle,
    private readonly sms: SmsSender,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
    private readonly logger: Log,
  ) {}

  /**
   * Texts a code if the number has an account. So that the caller cannot tell, a code is stored
   * and counted for any number, and the gateway is not waited for.
   */
  async sendIfKnown(request: CodeRequest & { language?: Language }): Promise<void> {
    const { phone, purpose, language } = request;
    const code = await this.issue(request, "");
    const [person] = await this.database.select().from(people).where(eq(people.phone, phone));
    if (person) void this.deliver(phone, codeMessage(purpose, language ?? person.language, code));
  }

  /** Texts a sign-in code that also stands for one invitation, which `verify` gives back. */
  async sendForInvitation(
    { phone, address, language }: Omit<CodeRequest, "purpose"> & { language: Language },
    invitationHash: string,
  ): Promise<void> {
    const code = await this.issue({ phone, address, purpose: "sign_in" }, invitationHash);
    if (!(await this.deliver(phone, codeMessage("activation", language, code)))) {
      throw new ApiError(502, "sms_failed", "The SMS could not be sent. Try again shortly.");
    }
  }

  /** Spends the code and gives the invitation that it stood for, if any. Throws a 422 for a wrong one. */
  async verify(request: CodeRequest & { otp: string }): Promise<{ invitationHash: string | null }> {
    const { phone, purpose, address, otp } = request;
    await this.throttle.check(WRONG_GUESSES, address);
    const sentToPhone = and(
      eq(oneTimeCodes.phoneHash, this.secrets.hash("phone", phone)),
      eq(oneTimeCodes.purpose, purpose),
    );
    // The try is counted before it is judged, so that guesses sent together cannot share one.
    const live = await this.database
      .update(oneTimeCodes)
      .set({ attempts: sql`${oneTimeCodes.attempts} + 1` })
      .where(
        and(
          sentToPhone,
          lt(oneTimeCodes.attempts, MAX_TRIES),
          gt(oneTimeCodes.expiresAt, this.clock.now()),
        ),
      )
      .returning();
    const codeHash = this.secrets.hash("one-time code", phone, otp);
    if (!live.some((code) => code.codeHash === codeHash)) {
      await this.throttle.take(WRONG_GUESSES, address);
      if (live.length === 0) throw codeExpired();
      throw refusal("otp_invalid", "This is not the code that was sent.", { field: "otp" });
    }
    const [spent] = await this.database
      .delete(oneTimeCodes)
      .where(and(sentToPhone, eq(oneTimeCodes.codeHash, codeHash)))
      .returning();
    if (!spent) throw codeExpired();
    for (const rule of SEND_LIMITS) await this.throttle.giveBack(rule, request[rule.per]);
    return { invitationHash: spent.subject || null };
  }

  private async issue(request: CodeRequest, subject: string): Promise<string> {
    for (const rule of SEND_LIMITS) await this.throttle.take(rule, request[rule.per]);
    const { phone, purpose } = request;
    const code = randomCode(OTP_LENGTH, "0123456789");
    const fresh = {
      codeHash: this.secrets.hash("one-time code", phone, code),
      attempts: 0,
      expiresAt: this.clock.after(LIFETIME_MS),
    };
    await this.database
      .insert(oneTimeCodes)
      .values({ phoneHash: this.secrets.hash("phone", phone), purpose, subject, ...fresh })
      .onConflictDoUpdate({
        target: [oneTimeCodes.phoneHash, oneTimeCodes.purpose, oneTimeCodes.subject],
        set: fresh,
      });
    return code;
  }

  private async deliver(to: string, text: string): Promise<boolean> {
    try {
      await this.sms.send({ to, text });
      return true;
    } catch (error) {
      this.logger.error(loggable(error), "SMS not sent");
      return false;
    }
  }
}
