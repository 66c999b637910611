import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readCode } from "../src/digits";
import { MAX_AMOUNT_FILS, MAX_ODOMETER_KM } from "../src/limits";
import { formatFor } from "../src/locale-format";
import { toKwd } from "../src/money";
import { FIELD_PROBLEMS, type Reading } from "../src/problems";
import { readAmount, readOdometer, readOrderCount, readQuantity } from "../src/typed-numbers";
import { LANGUAGES } from "../src/wire/driver";
import { forAll } from "./support/property";

const outcome = (reading: Reading<number>) => (reading.ok ? reading.value : reading.problem);

/** Short numbers as often as long ones. */
function upTo(max: number) {
  return fc
    .integer({ min: 1, max: String(max).length })
    .chain((digits) => fc.nat(10 ** digits - 1));
}

test.for<[string, number | string]>([
  ["١٢٠٠٠", 12_000],
  ["۱۲۰۰۰", 12_000],
  ["१२०००", 12_000],
  ["১২০০০", 12_000],
  ["\u200f 12 000\u00a0", 12_000],
  ["12,000", 12_000],
  ["1,20,000", 120_000],
  ["012000", 12_000],
  ["12000.0", 12_000],
  ["0", 0],
  ["9999999", 9_999_999],
  ["10000000", "odometer_too_large"],
  ["12000.5", "not_whole"],
  ["12000,5", "not_whole"],
  ["12.000", "not_whole"],
  ["-1", "negative"],
  [" ", "required"],
  ["12e3", "not_a_number"],
  ["0x10", "not_a_number"],
  ["12,00,0", "not_a_number"],
])("the odometer %j is %s", ([typed, expected]) => {
  expect(outcome(readOdometer(typed))).toBe(expected);
});

test.for<[string, number | string]>([
  ["٥٫٢٥٠", 5250],
  ["1.005", 1005],
  ["2.5", 2500],
  ["15,65", 15_650],
  ["5,25", 5250],
  ["0,250", 250],
  [".5", 500],
  ["5.", 5000],
  ["0", 0],
  ["1,250.500", 1_250_500],
  ["1.250,500", 1_250_500],
  ["999999.999", MAX_AMOUNT_FILS],
  ["1000000", "amount_too_large"],
  ["9".repeat(30), "amount_too_large"],
  ["5,250", "ambiguous_amount"],
  ["1.0005", "too_many_decimals"],
  ["1.0000", "too_many_decimals"],
  ["−0.001", "negative"],
  ["1.2.3", "not_a_number"],
  [".", "not_a_number"],
])("the amount %j is %s", ([typed, expected]) => {
  expect(outcome(readAmount(typed))).toBe(expected);
});

test("orders run from 0 to 500, and quantities from 1 to 9,999", () => {
  const orders = ["0", "500", "501", "2.5"].map(readOrderCount).map(outcome);
  expect(orders).toEqual([0, 500, "orders_out_of_range", "not_whole"]);
  const quantities = ["0", "1", "9999", "10000"].map(readQuantity).map(outcome);
  expect(quantities).toEqual(["quantity_out_of_range", 1, 9999, "quantity_out_of_range"]);
});

test("a code is read whatever its case, digits, spaces and dashes", () => {
  expect(readCode(" ab٢३–cd ৪5-\u200e")).toBe("AB23CD45");
});

describe.for(LANGUAGES)("what the app prints in %s is read back exactly", (language) => {
  const format = formatFor(language);

  test("as an odometer", () => {
    forAll(upTo(MAX_ODOMETER_KM), (km) =>
      expect(outcome(readOdometer(format.number(km)))).toBe(km),
    );
  });

  test("as an amount", () => {
    forAll(upTo(MAX_AMOUNT_FILS), (fils) =>
      expect(outcome(readAmount(format.amount(toKwd(fils))))).toBe(fils),
    );
  });

  test("as whole dinars, unless it is ambiguous", () => {
    forAll(upTo(999_999), (dinars) =>
      expect(outcome(readAmount(format.number(dinars)))).toBeOneOf([
        dinars * 1000,
        "ambiguous_amount",
      ]),
    );
  });
});

describe("any typing at all", () => {
  const keys = fc.constantFrom(..."0012359", ..."0012359", ..."..,,- e");
  const typing = fc.string({ unit: keys, maxLength: 9 });

  test("gives a named problem, or a whole number made of the very digits typed", () => {
    const significant = (text: string) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
    forAll(fc.oneof(typing, typing, fc.string()), (typed) => {
      for (const read of [readOdometer, readAmount]) {
        const reading = read(typed);
        if (!reading.ok) expect(FIELD_PROBLEMS).toContain(reading.problem);
        else expect(significant(BigInt(reading.value).toString())).toBe(significant(typed));
      }
    });
  });

  test("means the same in any mix of digits, with direction marks anywhere", () => {
    const zeros = fc.array(fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6), { minLength: 9 });
    forAll(fc.tuple(typing, zeros), ([typed, zeroAt]) => {
      const dressed = typed.replace(
        /\d/g,
        (digit, at) => `${String.fromCharCode(zeroAt[at]! + Number(digit))}\u200f`,
      );
      expect(readAmount(dressed)).toEqual(readAmount(typed));
      expect(readOdometer(dressed)).toEqual(readOdometer(typed));
    });
  });
});
