import { z } from "zod";
import {
  DEFAULT_PAGE_SIZE,
  MAX_AMOUNT_FILS,
  MAX_NAME_LENGTH,
  MAX_ODOMETER_KM,
  MAX_PAGE_SIZE,
  MAX_TEXT_LENGTH,
} from "../limits";
import { toFils, toKwd } from "../money";
import { problem } from "../problems";

/** A year that both databases and every date library read alike. */
const PLAUSIBLE_YEAR = /^(19|2\d)\d\d-/;

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR);
export const day = z.iso.date(problem("required")).regex(PLAUSIBLE_YEAR);
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timeOfDay = z.iso.time({ precision: -1, error: problem("required") });

export const odometerKm = z
  .int(problem("not_whole"))
  .min(0, problem("negative"))
  .max(MAX_ODOMETER_KM, problem("odometer_too_large"));

/** Dinars as a string. "5.25" is read, and always written back as "5.250". */
export const kwd = z
  .string(problem("not_a_number"))
  .refine((text) => !text.startsWith("-"), { error: problem("negative"), abort: true })
  .refine((text) => !/\.\d{4}/.test(text), { error: problem("too_many_decimals"), abort: true })
  .regex(/^\d+(\.\d{1,3})?$/, { error: problem("not_a_number"), abort: true })
  .refine((text) => toFils(text) <= MAX_AMOUNT_FILS, {
    error: problem("amount_too_large"),
    abort: true,
  })
  .overwrite((text) => toKwd(toFils(text)));

/** A sum of amounts, which may be negative or pass the limit of a single one. */
export const kwdTotal = z.string().regex(/^-?\d+\.\d{3}$/);

// PostgreSQL cannot store U+0000, and it shows as nothing.
const storable = z
  .string(problem("required"))
  .overwrite((text) => text.replaceAll("\0", ""))
  .trim();

export const name = storable
  .min(1, problem("required"))
  .max(MAX_NAME_LENGTH, problem("name_too_long"));
export const text = storable.max(MAX_TEXT_LENGTH, problem("text_too_long"));
export const requiredText = text.min(1, problem("required"));

/** Rises with every change. A driver's edit names the version that it makes; a company's decision, the one that it saw. */
export const version = z.int().min(1).max(1_000_000);

/** A field that may be left out or null, and is null after reading. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  before: z
    .union([id, instant])
    .optional()
    .describe("The id of the previous page's last record, or a time."),
});
export type PageQuery = z.output<typeof pageQuerySchema>;
