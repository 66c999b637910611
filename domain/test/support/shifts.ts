import { closeShift, openShift, type Place } from "../../src/shift-steps";
import type { Shift } from "../../src/wire/shift";

export const ID = "5b1f7d0e-8a55-4c57-9d0b-0d6f1f6f3a11";
export const FIX = { lat: 29.33, lng: 47.94, accuracyM: 8, mocked: false };
export const DEPOT: Place = { fix: FIX, outcome: "inside", zone: { name: "Depot", nameAr: null } };

export function started(fields: Partial<Parameters<typeof openShift>[0]> = {}, place = DEPOT) {
  const ids = { id: ID, driverId: ID, vehicleId: ID, startPhotoId: ID };
  const typed = { startOdometerKm: 12_000, startFloorKm: 12_000, startCashKwd: "5.250" };
  return openShift({ ...ids, ...typed, startAt: "2026-10-05T05:00:00.000Z", ...fields }, place);
}

export function ended(
  shift: Shift,
  fields: Partial<Parameters<typeof closeShift>[1]> = {},
  place = DEPOT,
) {
  const typed = { endOdometerKm: 12_140, endCashKwd: "42.750", orderCount: 23, slipPhotoId: ID };
  return closeShift(shift, { ...typed, endAt: "2026-10-05T13:00:00.000Z", ...fields }, place);
}
