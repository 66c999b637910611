import { compact } from "@driver-shifts/domain/digits";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { refusal } from "../http/api-error";

/** A typed number in E.164, or null if it is none. Without a country code it is Kuwaiti. */
export function readPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(compact(typed), { defaultCountry: "KW" });
  return phone?.isValid() ? phone.number : null;
}

export function requirePhone(typed: string): string {
  const phone = readPhone(typed);
  if (phone) return phone;
  throw refusal("phone_invalid", "This is not a phone number.", { field: "phone" });
}
