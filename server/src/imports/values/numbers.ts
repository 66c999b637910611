import { compact } from "@driver-shifts/domain/digits";
import { MAX_AMOUNT_FILS, MAX_ODOMETER_KM } from "@driver-shifts/domain/limits";
import { toKwd } from "@driver-shifts/domain/money";
import type { FieldProblem, Reading } from "@driver-shifts/domain/problems";
import { readAmount, readOdometer } from "@driver-shifts/domain/typed-numbers";
import { refuseValue } from "./unreadable";

const DINAR_SIGN = /^(kwd|k\.d\.?|kd\.?|د\.?ك\.?)|(kwd|k\.?d\.?|د\.?ك\.?|دينار)$/i;
const KM_SIGN = /(km|كم)$/i;

const CAUSES: Partial<Record<FieldProblem, string>> = {
  negative: "is negative.",
  not_whole: "is not a whole number. Write thousands without a point, as in 12000.",
  too_many_decimals: "has more than three decimals. Round it to whole fils.",
  ambiguous_amount:
    "is ambiguous: the comma could set off fils or thousands. Put a point before the fils, as in 5.250 or 5250.000.",
  amount_too_large: `is above the limit of ${toKwd(MAX_AMOUNT_FILS)}.`,
  odometer_too_large: `is above the limit of ${MAX_ODOMETER_KM}.`,
};

/** Spells out a number such as 3.100E+03. Excel saves one too wide for its column as 9.66E+10, with digits gone. */
export function inFull(text: string, decimals = 0): string {
  const plain = compact(text);
  const [, fraction = "", exponent] = /^\d(?:\.(\d+))?e([+-]?\d\d?)$/i.exec(plain) ?? [];
  if (exponent === undefined) return plain;
  return fraction.length >= Number(exponent) + decimals
    ? String(Number(plain))
    : refuseValue(text, "is in exponent notation, and may have lost digits. Write it in full.");
}

function valueOf(text: string, reading: Reading<number>): number {
  if (reading.ok) return reading.value;
  return refuseValue(text, CAUSES[reading.problem] ?? "is not a number.");
}

export function readFils(text: string): number {
  return valueOf(text, readAmount(inFull(text, 3).replace(DINAR_SIGN, "")));
}

export function readWholeNumber(text: string): number {
  return valueOf(text, readOdometer(inFull(text)));
}

export function readKm(text: string): number {
  return readWholeNumber(text.replace(KM_SIGN, ""));
}

export function readScore(text: string): number {
  const score = /^([1-5])([.,٫]0+)?(\/5)?$/.exec(inFull(text))?.[1];
  return Number(score ?? refuseValue(text, "is not a whole number from 1 to 5."));
}
