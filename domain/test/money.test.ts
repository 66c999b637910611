import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_AMOUNT_FILS } from "../src/limits";
import { sumKwd, toFils, toKwd } from "../src/money";
import { kwd } from "../src/wire/values";
import { forAll } from "./support/property";

const fils = fc.integer({ min: -MAX_AMOUNT_FILS, max: MAX_AMOUNT_FILS });

test("fils are written with three decimals, and read back exactly", () => {
  expect([0, 1, -250, 1005].map(toKwd)).toEqual(["0.000", "0.001", "-0.250", "1.005"]);
  forAll(fils, (amount) => {
    expect(toKwd(amount)).toBe((amount / 1000).toFixed(3));
    expect(toFils(toKwd(amount))).toBe(amount);
  });
});

test("sums are exact", () => {
  expect(sumKwd(["0.1", "0.2"])).toBe("0.300");
  forAll(fc.array(fils, { maxLength: 200, size: "max" }), (amounts) => {
    const total = amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);
    expect(BigInt(sumKwd(amounts.map(toKwd)).replace(".", ""))).toBe(total);
  });
});

test.for<[unknown, string]>([
  ["5.25", "5.250"],
  ["007", "7.000"],
  ["999999.999", "999999.999"],
  ["1000000", "amount_too_large"],
  ["1.0005", "too_many_decimals"],
  ["-1.000", "negative"],
  ["5,250", "not_a_number"],
  ["1e3", "not_a_number"],
  [5.25, "not_a_number"],
])("on the wire, %j is %s", ([sent, expected]) => {
  const { data, error } = kwd.safeParse(sent);
  expect(data ?? error?.issues[0]?.message).toBe(expected);
});
