import { createHash, createHmac, randomInt, timingSafeEqual } from "node:crypto";

/** Without 0, 1, I, L and O, which people mistake for each other. */
const READABLE = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export function randomCode(length: number, alphabet: string = READABLE): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join("");
}

/** How a secret too long to guess is stored. */
export function sha256(secret: string | Uint8Array): string {
  return createHash("sha256").update(secret).digest("base64");
}

export function isSameSecret(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(sha256(a)), Buffer.from(sha256(b)));
}

/** Hashes with the server's secret, so that a copy of the database gives away no short code or phone number. */
export class Secrets {
  constructor(private readonly secret: string) {}

  /** `use` keeps a hash made for one purpose from serving another. */
  hash(use: string, ...values: string[]): string {
    return createHmac("sha256", this.secret)
      .update(JSON.stringify([use, ...values]))
      .digest("base64url");
  }
}
