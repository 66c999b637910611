import { formatFor } from "@driver-shifts/domain/locale-format";
import { LANGUAGES } from "@driver-shifts/domain/wire/driver";
import { expect, test } from "@jest/globals";
import { runInNewContext } from "node:vm";
import { i18n, speak } from "@/i18n/i18n";
import { asSeen } from "./support/as-seen";

const NodeIntl = runInNewContext("Intl");

test("numbers and plurals come from the polyfills, as on Hermes", () => {
  expect([Intl.NumberFormat.polyfilled, Intl.PluralRules.polyfilled, Intl.Locale]).toEqual([
    true,
    true,
    undefined,
  ]);
});

test.each([
  ["en", "KWD 5.250", "-KWD 1,250.005", "999,999.999", "120,000", "18:30"],
  ["ar", "٥٫٢٥٠ د.ك.", "-١٬٢٥٠٫٠٠٥ د.ك.", "٩٩٩٬٩٩٩٫٩٩٩", "١٢٠٬٠٠٠", "١٨:٣٠"],
  ["ur", "KWD 5.250", "-KWD 1,250.005", "999,999.999", "120,000", "18:30"],
  ["hi", "KWD 5.250", "-KWD 1,250.005", "9,99,999.999", "1,20,000", "18:30"],
  ["bn", "৫.২৫০ KWD", "-১,২৫০.০০৫ KWD", "৯,৯৯,৯৯৯.৯৯৯", "১,২০,০০০", "১৮:৩০"],
])("%s writes dinars, numbers and times in its own way", (language, ...expected) => {
  const { money, amount, number, time } = formatFor(language);
  const written = [
    money("5.250"),
    money("-1250.005"),
    amount("999999.999"),
    number(120_000),
    time("2026-10-05T15:30:00Z"),
  ];
  expect(written.map(asSeen)).toEqual(expected);
});

test.each(LANGUAGES)("%s picks the plural form that a full Intl picks", async (language) => {
  await speak(language);
  const rules = new NodeIntl.PluralRules(language);
  for (let count = 1; count <= 120; count += 1) {
    const { exactUsedKey } = i18n.t("documents.remaining", { count, returnDetails: true });
    expect(exactUsedKey).toBe(`documents.remaining_${rules.select(count)}`);
  }
});
