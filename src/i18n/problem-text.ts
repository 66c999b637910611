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
import { ERROR_CODES } from "@driver-shifts/domain/problems";
import type { TFunction } from "i18next";

const LIMITS = {
  maxAmount: toKwd(MAX_AMOUNT_FILS),
  maxKm: MAX_ODOMETER_KM,
  maxOrders: MAX_ORDERS,
  maxQuantity: MAX_QUANTITY,
  maxName: MAX_NAME_LENGTH,
  maxText: MAX_TEXT_LENGTH,
  maxPhotos: MAX_FAULT_PHOTOS,
};

const CODES = [...ERROR_CODES, "no_connection", "device"] as const;

/** Words for a field's problem or the server's code. A code from a newer server gets the general words. */
export function problemText(t: TFunction, code: string | undefined): string {
  const known = CODES.find((candidate) => candidate === code) ?? "invalid_input";
  const isOldInvitation = known === "invitation_expired" || known === "invitation_used";
  return t(`problem.${isOldInvitation ? "invitation_invalid" : known}`, LIMITS);
}
