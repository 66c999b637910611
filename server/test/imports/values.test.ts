import { expect, test } from "vitest";
import { readFils, readKm, readScore } from "../../src/imports/values/numbers";
import { readPhoneCell } from "../../src/imports/values/phones";
import { readLanguage, readName, readPlate, readVehicleType } from "../../src/imports/values/words";

type Reader = (text: string) => unknown;

test.each<[string, unknown, Reader]>([
  ["KD 1,325.750", 1_325_750, readFils],
  ["٣٢٥٫٧٥٠ د.ك", 325_750, readFils],
  ["1.325,75", 1_325_750, readFils],
  ["1.98125E+02", 198_125, readFils],
  ["12,000 km", 12_000, readKm],
  ["٤", 4, readScore],
  ["4/5", 4, readScore],
  ["٥٠٠٠ ١٢٣٤", "+96550001234", readPhoneCell],
  ["96550001234", "+96550001234", readPhoneCell],
  ["00965 5000 1234", "+96550001234", readPhoneCell],
  ["50,001,234.00", "+96550001234", readPhoneCell],
  ["+91 98765 43210", "+919876543210", readPhoneCell],
  ["١٢ / ٣٤٥٦٧", "12-34567", readPlate],
  ["الانجليزيه", "en", readLanguage],
  ["URDU", "ur", readLanguage],
  ["دراجه ناريه", "motorbike", readVehicleType],
  ["\u001b[31mRavi\u001b[0m\u00a0\nKumar\0", "Ravi Kumar", readName],
])("%j is %j", (text, value, read) => {
  expect(read(text)).toBe(value);
});

test.each<[string, string, Reader]>([
  ["325,750", "is ambiguous", readFils],
  ["325.7501", "more than three decimals", readFils],
  ["1.33E+03", "lost digits", readFils],
  ["-5", "is negative", readFils],
  ["1000000", "above the limit of 999999.999", readFils],
  ["12.000", "not a whole number", readKm],
  ["4.5", "from 1 to 5", readScore],
  ["9.65500E+10", "lost digits", readPhoneCell],
  ["5000123", "not a phone number", readPhoneCell],
  ["50001234 / 60001235", "not a phone number", readPhoneCell],
  ["50001234 or 60001235", "not a phone number", readPhoneCell],
  ["50001234, 60001235", "not a phone number", readPhoneCell],
  ["Oct-24", "turned into a date", readPlate],
  ["???? ???", "lost its letters", readName],
  ["#REF!", "spreadsheet's error", readName],
])("%j is refused: %s", (text, cause, read) => {
  expect(() => read(text)).toThrow(cause);
});
