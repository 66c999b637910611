import { OTP_LENGTH } from "@driver-shifts/domain/limits";
import type { Sms, SmsSender } from "./sms-sender";

const OTP = new RegExp(`\\b\\d{${OTP_LENGTH}}\\b`);

/** Keeps each number's last message instead of sending it, for the demo and the stand-in. */
export class SmsInbox implements SmsSender {
  readonly lastTexts = new Map<string, string>();

  async send({ to, text }: Sms): Promise<void> {
    this.lastTexts.set(to, text);
  }

  lastOtp(phone: string): string | null {
    return this.lastTexts.get(phone)?.match(OTP)?.[0] ?? null;
  }
}
