/** What can be wrong with one field. Schemas use these as their messages, and the app translates them. */
export const FIELD_PROBLEMS = [
  "required",
  "not_a_number",
  "negative",
  "not_whole",
  "too_many_decimals",
  "ambiguous_amount",
  "amount_too_large",
  "odometer_too_large",
  "odometer_below_floor",
  "odometer_below_start",
  "orders_out_of_range",
  "quantity_out_of_range",
  "name_too_long",
  "text_too_long",
  "photo_required",
  "too_many_photos",
  "date_in_past",
  "dates_reversed",
  "times_reversed",
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

/** The `code` of every error that a driver's request can meet. */
export const ERROR_CODES = [
  ...FIELD_PROBLEMS,
  "invalid_input",
  "invitation_invalid",
  "invitation_expired",
  "invitation_used",
  "phone_invalid",
  "otp_invalid",
  "otp_expired",
  "sms_failed",
  "unauthorized",
  "not_found",
  "rate_limited",
  "request_too_large",
  "photo_too_large",
  "photo_not_an_image",
  "photo_missing",
  "already_stored",
  "already_decided",
  "changed_elsewhere",
  "shift_closed",
  "start_locked",
  "offer_expired",
  "consent_off",
  "employment_ended",
  "deletion_final",
  "server_error",
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** Names a problem where a library takes any string, so that a misspelt one does not compile. */
export function problem(code: FieldProblem): FieldProblem {
  return code;
}

export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: FieldProblem };
