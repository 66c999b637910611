import type { Sms, SmsSender } from "../platform/sms-sender";
import type { GatewaySettings } from "./gateway-settings";
import { bodyFormat, fill } from "./sms-templates";

/** Sends through any gateway that takes one HTTP request. Its errors quote neither request nor reply, which hold codes and passwords. */
export class SmsGateway implements SmsSender {
  constructor(private readonly settings: GatewaySettings) {}

  async send(sms: Sms): Promise<void> {
    const { SMS_SUCCESS_TEXT } = this.settings;
    const unreachable = (error: Error): never => {
      throw new Error(`The SMS gateway ${this.explain(error)}.`);
    };
    const response = await this.request(sms).catch(unreachable);
    const reply = await response.text().catch(unreachable);
    if (!response.ok) throw new Error(`The SMS gateway answered with status ${response.status}.`);
    if (SMS_SUCCESS_TEXT && !reply.includes(SMS_SUCCESS_TEXT)) {
      throw new Error("The SMS gateway's answer did not contain SMS_SUCCESS_TEXT.");
    }
  }

  private request(sms: Sms): Promise<Response> {
    const { SMS_URL, SMS_METHOD, SMS_HEADERS, SMS_BODY, SMS_TIMEOUT_SECONDS } = this.settings;
    const format = bodyFormat(SMS_HEADERS);
    return fetch(fill(SMS_URL, sms, "url"), {
      method: SMS_METHOD,
      headers: SMS_HEADERS,
      body: SMS_BODY && format && fill(SMS_BODY, sms, format),
      // Following one would hand the code and the password to another address.
      redirect: "manual",
      signal: AbortSignal.timeout(Math.round(SMS_TIMEOUT_SECONDS * 1000)),
    });
  }

  private explain({ name, cause }: Error): string {
    if (name === "TimeoutError")
      return `did not answer within ${this.settings.SMS_TIMEOUT_SECONDS} s`;
    return `could not be reached (${(cause as NodeJS.ErrnoException | undefined)?.code ?? name})`;
  }
}
