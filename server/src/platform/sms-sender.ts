export interface Sms {
  /** In E.164, such as +96550001234. */
  to: string;
  text: string;
}

export abstract class SmsSender {
  /** Rejects if the message was not taken. The error is logged, so it must not hold the text. */
  abstract send(sms: Sms): Promise<void>;
}
