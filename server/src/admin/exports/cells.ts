import { kuwaitWallClock, type Instant } from "@driver-shifts/domain/calendar";
import { stringify } from "csv-stringify/sync";

/** Without it, Excel reads the file in the computer's old code page and garbles Arabic. */
export const BYTE_ORDER_MARK = "\ufeff";

/** A cell's start, and wherever an Excel that expects another separator would start one. */
const FORMULA_START = /(^|[,;\t\n])(?="*[=+\-@＝＋－＠])/g;

/** Somebody's own words, which no spreadsheet or terminal will run. */
export function textCell(text: string): string {
  return text.replace(/[^\P{Cc}\t\n]/gu, "").replace(FORMULA_START, "$1'");
}

/** Excel takes +96550001234 for a sum and shows 9.66E+10. Written 00965 5000 1234, it stays text. */
export function phoneCell(phone: string): string {
  return `00${phone.slice(1, -8)} ${phone.slice(-8, -4)} ${phone.slice(-4)}`;
}

/** An invisible mark keeps Excel from taking the plate 10-2024 for a month. */
export function plateCell(plate: string): string {
  return textCell(plate.replace(/^\d{1,4}-\d{1,4}$/, "\u200e$&"));
}

/** Kuwait's time, in the one spelling that Excel reads alike in every locale. */
export function timeCell(instant: Instant): string {
  return kuwaitWallClock(instant).toISOString().slice(0, 19).replace("T", " ");
}

export function csvLines(rows: string[][], delimiter = ","): string {
  return stringify(rows, { delimiter, record_delimiter: "windows", quoted_match: "\n" });
}
