import { readPhone } from "../../accounts/phone";
import { refuseIfShortened } from "./numbers";
import { refuseValue } from "./unreadable";

/** Spreadsheets dress a phone number as a figure: 50,001,234 or 50001234.00. */
const FIGURE = /^\d{1,3}(,?\d{3})+(\.0{1,3})?$/;

export function readPhoneCell(text: string): string {
  refuseIfShortened(text);
  return (
    readPhone(FIGURE.test(text) ? text.replace(/,|\.0+$/g, "") : text) ??
    refuseValue(text, "is not a phone number. Give 8 digits, or + and the country's code.")
  );
}
