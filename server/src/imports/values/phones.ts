import { readPhone } from "../../accounts/phone";
import { inFull } from "./numbers";
import { refuseValue } from "./unreadable";

/** Spreadsheets dress a phone number as a figure: 50,001,234 or 50001234.00. */
const FIGURE = /^\d{1,3}(,?\d{3})+(\.0{1,3})?$/;

export function readPhoneCell(text: string): string {
  const typed = FIGURE.test(text) ? text.replace(/,|\.0+$/g, "") : inFull(text);
  const phone = readPhone(typed);
  // Of two numbers in a cell, libphonenumber takes the second for the first one's extension.
  if (phone && typed.replace(/\D/g, "").endsWith(phone.slice(-7))) return phone;
  return refuseValue(text, "is not a phone number. Give 8 digits, or + and the country's code.");
}
