import { DAY_MS } from "@driver-shifts/domain/calendar";
import type { Language } from "@driver-shifts/domain/wire/driver";
import { Injectable } from "@nestjs/common";
import { InvitationsService } from "../../accounts/invitations.service";
import { notFound, ApiError } from "../../http/api-error";
import { Log, loggable } from "../../platform/log";
import { SmsSender } from "../../platform/sms-sender";
import { Throttle } from "../../platform/throttle";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import type { SmsOutcome } from "../wire/drivers";
import { requireDriver } from "./employees";

/** Each fits one SMS, which is 70 characters outside the Latin script. */
const TEXTS: Record<Language, string> = {
  ar: "شركتك تدعوك إلى تطبيق Driver Shifts. رمز الدعوة: #",
  en: "Your company invites you to the Driver Shifts app. Invitation code: #",
  ur: "آپ کی کمپنی کی طرف سے Driver Shifts ایپ کا دعوتی کوڈ: #",
  hi: "आपकी कंपनी की ओर से Driver Shifts ऐप का आमंत्रण कोड: #",
  bn: "আপনার কোম্পানি থেকে Driver Shifts অ্যাপের আমন্ত্রণ কোড: #",
};

const PER_NUMBER = { name: "invitations to one number", limit: 5, windowMs: DAY_MS };
const PER_COMPANY = { name: "invitations from one company", limit: 10_000, windowMs: DAY_MS };

@Injectable()
export class InvitationSms {
  constructor(
    private readonly changes: Changes,
    private readonly invitations: InvitationsService,
    private readonly sender: SmsSender,
    private readonly throttle: Throttle,
    private readonly logger: Log,
  ) {}

  /** An SMS that does not go is an outcome and no error, since the office can still hand the code over. */
  async send(admin: Admin, driverId: string, code: string): Promise<SmsOutcome> {
    const sms = await this.changes.make(admin, async (change) => {
      const { phone, invitationLanguage } = await requireDriver(change, driverId);
      const to = phone ?? "";
      const hash = this.invitations.hashOf(code, to);
      const invited = await this.invitations.requireOpen(hash, to, change.database);
      if (invited.id !== driverId) throw notFound("The invitation");
      change.audit("driver.text", driverId);
      return { to, text: TEXTS[invitationLanguage].replace("#", code) };
    });
    try {
      await this.throttle.take(PER_NUMBER, admin.companyId + sms.to);
      await this.throttle.take(PER_COMPANY, admin.companyId);
      await this.sender.send(sms);
      return { sms: "sent" };
    } catch (error) {
      if (error instanceof ApiError && error.status === 429) return { sms: "rate_limited" };
      this.logger.warn(loggable(error), "An invitation was not sent");
      return { sms: "failed" };
    }
  }
}
