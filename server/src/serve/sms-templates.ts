import { escapeMarkup } from "@driver-shifts/domain/markup";
import type { Sms } from "../platform/sms-sender";

type Encode = (value: string) => string;

const PLACEHOLDER = /\{(\w+)\}/g;

const VALUES = new Map<string, (sms: Sms) => string>([
  ["to", ({ to }) => to],
  ["toDigits", ({ to }) => to.replace("+", "")],
  ["text", ({ text }) => text],
  // Some gateways take Arabic only as UTF-16 in hexadecimal.
  ["textHex", ({ text }) => Buffer.from(text, "utf16le").swap16().toString("hex").toUpperCase()],
]);

export const PLACEHOLDERS = [...VALUES.keys()];

export function placeholdersIn(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER)].map(([, name = ""]) => name);
}

const BODY_ENCODINGS = {
  json: (value) => JSON.stringify(value).slice(1, -1),
  "x-www-form-urlencoded": encodeURIComponent,
  xml: escapeMarkup,
  plain: (value) => value,
} satisfies Record<string, Encode>;

type BodyFormat = keyof typeof BODY_ENCODINGS;

/** Undefined for a Content-Type that values cannot be encoded for. */
export function bodyFormat(headers: Headers): BodyFormat | undefined {
  const [type = ""] = (headers.get("content-type") ?? "").toLowerCase().split(/[;\s]/);
  return (Object.keys(BODY_ENCODINGS) as BodyFormat[]).find((format) => type.endsWith(format));
}

/** One pass, so that a placeholder inside a message stays text. */
export function fill(template: string, sms: Sms, place: BodyFormat | "url"): string {
  const encode: Encode = place === "url" ? encodeURIComponent : BODY_ENCODINGS[place];
  return template.replace(PLACEHOLDER, (_, name: string) => encode(VALUES.get(name)?.(sms) ?? ""));
}
