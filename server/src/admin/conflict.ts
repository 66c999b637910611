import { ApiError } from "../http/api-error";
import { changedFields } from "./bulk";

type Conflict =
  | "account_erased"
  | "already_exists"
  | "changed_meanwhile"
  | "employment_ended"
  | "id_in_use"
  | "last_key"
  | "not_activated"
  | "nothing_to_decide"
  | "shift_not_ended";

/** A request that is well formed, but does not fit what is stored. */
export function conflict(code: Conflict, message: string, record?: unknown): ApiError<Conflict> {
  return new ApiError<Conflict>(409, code, message, { record });
}

/** A caller's id makes a repeat harmless, but only of the very same thing. */
export function requireSameAsEarlier<Row extends object>(earlier: Row, wanted: Partial<Row>): void {
  if (changedFields(earlier, wanted).length > 0) {
    throw conflict("id_in_use", "This id was used for something else. Choose a new one.");
  }
}
