import {
  MAX_AMOUNT_FILS,
  MAX_FAULT_PHOTOS,
  MAX_NAME_LENGTH,
  MAX_ODOMETER_KM,
  MAX_ORDERS,
  MAX_QUANTITY,
  MAX_TEXT_LENGTH,
} from "@driver-shifts/domain/limits";
import { toKwd } from "@driver-shifts/domain/money";
import { FIELD_PROBLEMS, type FieldProblem } from "@driver-shifts/domain/problems";
import type { z } from "zod";
import { refusal, type ApiError } from "./api-error";

interface Issue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[] | undefined;
}

/** Each follows the field's name. */
const PROBLEM_WORDS: Record<FieldProblem, string> = {
  required: "is missing, or not in the expected form",
  not_a_number: "is not a number in the expected form",
  negative: "cannot be negative",
  not_whole: "must be a whole number",
  too_many_decimals: "can have at most 3 decimals",
  ambiguous_amount: "could be read in two ways; put a dot before the decimals",
  amount_too_large: `can be at most ${toKwd(MAX_AMOUNT_FILS)}`,
  odometer_too_large: `can be at most ${MAX_ODOMETER_KM} km`,
  odometer_below_floor: "is below the vehicle's last reading",
  odometer_below_start: "is below the start reading",
  orders_out_of_range: `must be from 0 to ${MAX_ORDERS}`,
  quantity_out_of_range: `must be from 1 to ${MAX_QUANTITY}`,
  name_too_long: `can have at most ${MAX_NAME_LENGTH} characters`,
  text_too_long: `can have at most ${MAX_TEXT_LENGTH} characters`,
  photo_required: "needs a photo",
  too_many_photos: `can have at most ${MAX_FAULT_PHOTOS} photos`,
  date_in_past: "is in the past",
  dates_reversed: "is before the first day",
  times_reversed: "is not after the start time",
};

export function fieldRefusal(field: string, problem: FieldProblem): ApiError {
  return refusal(problem, `${field} ${PROBLEM_WORDS[problem]}.`, { field });
}

/** The refusal for a schema's first issue. */
export function invalidInput([issue]: readonly Issue[]): ApiError {
  const field = issue?.path
    ?.map((step) => String(typeof step === "object" ? step.key : step))
    .join(".");
  const problem = FIELD_PROBLEMS.find((known) => known === issue?.message);
  if (problem) return fieldRefusal(field || "value", problem);
  return field
    ? refusal("invalid_input", `${field}: ${issue?.message}`, { field })
    : refusal("invalid_input", issue?.message ?? "Invalid input");
}

export function validated<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error.issues);
  return result.data;
}
