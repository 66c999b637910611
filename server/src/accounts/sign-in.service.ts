import type { InvitationCheck, OtpCheck, SignIn } from "@driver-shifts/domain/wire/account";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, isNull } from "drizzle-orm";
import { Database, onlyRow } from "../database/database";
import { drivers, invitations, people } from "../database/schema/people";
import { readDriver } from "../driver/read-driver";
import type { SignedInDriver } from "../http/access";
import { Clock } from "../platform/clock";
import { Throttle } from "../platform/throttle";
import { settleChangeOfNumber } from "./change-of-number";
import { InvitationsService } from "./invitations.service";
import { codeExpired, OneTimeCodesService, WRONG_GUESSES } from "./one-time-codes.service";
import { requirePhone } from "./phone";
import { SessionsService } from "./sessions.service";

type Employment = Omit<SignedInDriver, "sessionId">;

/** A person is reached only through a number that the caller has just proved, never through what a company wrote. */
@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly invitations: InvitationsService,
    private readonly codes: OneTimeCodesService,
    private readonly sessions: SessionsService,
    private readonly throttle: Throttle,
    private readonly clock: Clock,
  ) {}

  async checkInvitation(check: InvitationCheck, address: string): Promise<void> {
    const phone = requirePhone(check.phone);
    const hash = this.invitations.hashOf(check.code, phone);
    await this.throttle.check(WRONG_GUESSES, address);
    const driver = await this.invitations.requireOpen(hash, phone).catch(async (error: unknown) => {
      await this.throttle.take(WRONG_GUESSES, address);
      throw error;
    });
    const [person] = await this.database.select().from(people).where(eq(people.phone, phone));
    const language = check.language ?? person?.language ?? driver.invitationLanguage;
    await this.codes.sendForInvitation({ phone, address, language }, hash);
  }

  async signIn({ otp, phone: typed }: OtpCheck, address: string): Promise<SignIn> {
    const phone = requirePhone(typed);
    const { invitationHash } = await this.codes.verify({ phone, otp, address, purpose: "sign_in" });
    return this.database.transaction(async (transaction) => {
      const employment = invitationHash
        ? await this.activate(transaction, invitationHash, phone)
        : await this.newestEmployment(transaction, phone);
      const tokens = await this.sessions.start(employment, transaction);
      return { ...tokens, driver: await readDriver(transaction, employment) };
    });
  }

  private async activate(transaction: Database, hash: string, phone: string): Promise<Employment> {
    const driver = await this.invitations.requireOpen(hash, phone, transaction);
    const now = this.clock.now();
    const { id: personId } = await transaction
      .insert(people)
      .values({ phone, language: driver.invitationLanguage })
      .onConflictDoUpdate({ target: people.phone, set: { phone } })
      .returning()
      .then(onlyRow);
    await transaction
      .update(invitations)
      .set({ usedAt: now })
      .where(eq(invitations.driverId, driver.id));
    await transaction
      .update(drivers)
      .set({ personId, activatedAt: now })
      .where(eq(drivers.id, driver.id));
    if (driver.personId && driver.personId !== personId) {
      await this.sessions.endAll(driver.id, transaction);
      const move = { driverId: driver.id, fromPersonId: driver.personId, toPersonId: personId };
      await settleChangeOfNumber(transaction, move);
    }
    return { driverId: driver.id, companyId: driver.companyId, personId };
  }

  /** One that goes on comes before one that has ended. One that the company moved to another number is left out. */
  private async newestEmployment(transaction: Database, phone: string): Promise<Employment> {
    const [employment] = await transaction
      .select({ driverId: drivers.id, companyId: drivers.companyId, personId: people.id })
      .from(people)
      .innerJoin(drivers, and(eq(drivers.personId, people.id), eq(drivers.phone, people.phone)))
      .where(eq(people.phone, phone))
      .orderBy(desc(isNull(drivers.endedAt)), desc(drivers.activatedAt))
      .limit(1)
      .for("share", { of: drivers });
    if (!employment) throw codeExpired();
    return employment;
  }
}
