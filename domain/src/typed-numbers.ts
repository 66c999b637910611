import { compact } from "./digits";
import { MAX_AMOUNT_FILS, MAX_ODOMETER_KM, MAX_ORDERS, MAX_QUANTITY } from "./limits";
import { toFils } from "./money";
import type { FieldProblem, Reading } from "./problems";

/** Thousands as in 120,000, or lakhs as in 1,20,000. */
const GROUPED = /^([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;
/** As in 1.250,500. */
const DOT_GROUPED_WITH_COMMA = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;
/** As in 5,250 and 12.000, where the mark may set off decimals or thousands. */
const ONE_MARK_THREE_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}$/;

interface Parts {
  whole: string;
  fraction: string;
  doubtfulMark: string | undefined;
}

function refuse(problem: FieldProblem): Reading<never> {
  return { ok: false, problem };
}

/** Rewrites a number so that it has no group marks, and a dot before any decimals. */
function plainSpelling(text: string): string {
  if (DOT_GROUPED_WITH_COMMA.test(text)) return text.replaceAll(".", "").replace(",", ".");
  const [whole = "", ...fraction] = text.split(".");
  if (GROUPED.test(whole)) return [whole.replaceAll(",", ""), ...fraction].join(".");
  return text.replace(",", ".");
}

function readParts(typed: string): Reading<Parts> {
  const text = compact(typed).replace(/[٫۔]/g, ".").replace(/[٬،]/g, ",");
  if (text === "") return refuse("required");
  if (/^[-−][\d.,]+$/.test(text)) return refuse("negative");
  const [, whole = "", fraction = ""] = /^(\d*)(?:\.(\d*))?$/.exec(plainSpelling(text)) ?? [];
  if (whole + fraction === "") return refuse("not_a_number");
  return {
    ok: true,
    value: { whole, fraction, doubtfulMark: ONE_MARK_THREE_DIGITS.exec(text)?.[1] },
  };
}

function readWhole(
  typed: string,
  min: number,
  max: number,
  outOfRange: FieldProblem,
): Reading<number> {
  const parts = readParts(typed);
  if (!parts.ok) return parts;
  const { whole, fraction, doubtfulMark } = parts.value;
  if (/[1-9]/.test(fraction) || doubtfulMark === ".") return refuse("not_whole");
  const value = Number(whole);
  return value < min || value > max ? refuse(outOfRange) : { ok: true, value };
}

export function readOdometer(typed: string): Reading<number> {
  return readWhole(typed, 0, MAX_ODOMETER_KM, "odometer_too_large");
}

export function readOrderCount(typed: string): Reading<number> {
  return readWhole(typed, 0, MAX_ORDERS, "orders_out_of_range");
}

export function readQuantity(typed: string): Reading<number> {
  return readWhole(typed, 1, MAX_QUANTITY, "quantity_out_of_range");
}

/** Typed dinars, as whole fils. */
export function readAmount(typed: string): Reading<number> {
  const parts = readParts(typed);
  if (!parts.ok) return parts;
  const { whole, fraction, doubtfulMark } = parts.value;
  if (doubtfulMark === ",") return refuse("ambiguous_amount");
  if (fraction.length > 3) return refuse("too_many_decimals");
  const fils = toFils(`${whole}.${fraction}`);
  return fils > MAX_AMOUNT_FILS ? refuse("amount_too_large") : { ok: true, value: fils };
}
