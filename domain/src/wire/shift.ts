import { z } from "zod";
import { MAX_ORDERS } from "../limits";
import { problem } from "../problems";
import { id, instant, kwd, odometerKm, orNull } from "./values";
import { zoneNameSchema } from "./zone";

export const NO_FIX_REASONS = ["denied", "services_off", "timed_out", "unavailable"] as const;
export type NoFixReason = (typeof NO_FIX_REASONS)[number];

export const ZONE_OUTCOMES = ["inside", "outside", "no_zones", ...NO_FIX_REASONS] as const;
export type ZoneOutcome = (typeof ZONE_OUTCOMES)[number];

export const SHIFT_FLAGS = [
  "outside_zone",
  "no_location",
  "mocked_location",
  "poor_accuracy",
  "zone_disputed",
  "clock_off",
  "odometer_jump",
  "odometer_behind",
  "overlapping_shift",
] as const;
export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export const SHIFT_STATUSES = ["active", "closed"] as const;

const latitude = orNull(z.number().min(-90).max(90));
const longitude = orNull(z.number().min(-180).max(180));
const accuracyM = orNull(z.number().min(0));
const zoneOutcome = z.enum(ZONE_OUTCOMES);
const orderCount = z
  .int(problem("not_whole"))
  .min(0, problem("orders_out_of_range"))
  .max(MAX_ORDERS, problem("orders_out_of_range"));

const reported = z.object({
  id,
  vehicleId: id,
  startAt: instant,
  startOdometerKm: odometerKm,
  startFloorKm: orNull(odometerKm).describe(
    "The vehicle's reading as known when the shift started.",
  ),
  startCashKwd: kwd,
  startPhotoId: id,
  startLat: latitude,
  startLng: longitude,
  startAccuracyM: accuracyM,
  startMocked: z.boolean().default(false),
  startInZone: z.boolean(),
  startZoneOutcome: orNull(zoneOutcome),
  endAt: orNull(instant),
  endOdometerKm: orNull(odometerKm),
  endCashKwd: orNull(kwd),
  orderCount: orNull(orderCount),
  slipPhotoId: orNull(id),
  endLat: latitude,
  endLng: longitude,
  endAccuracyM: accuracyM,
  endMocked: orNull(z.boolean()),
  endInZone: orNull(z.boolean()),
  endZoneOutcome: orNull(zoneOutcome),
});

/** Each group's fields are given together or not at all. */
const FIELD_GROUPS = [
  ["endAt", "endOdometerKm", "endCashKwd", "orderCount", "slipPhotoId"],
  ["startLat", "startLng"],
  ["endLat", "endLng"],
] as const;

export const shiftPayloadSchema = reported.superRefine((shift, context) => {
  for (const group of FIELD_GROUPS) {
    const missing = group.filter((field) => shift[field] === null);
    if (missing.length === group.length) continue;
    for (const field of missing) {
      context.addIssue({ code: "custom", path: [field], message: problem("required") });
    }
  }
  if (shift.endOdometerKm !== null && shift.endOdometerKm < shift.startOdometerKm) {
    context.addIssue({
      code: "custom",
      path: ["endOdometerKm"],
      message: problem("odometer_below_start"),
    });
  }
});
export type ShiftPayload = z.output<typeof shiftPayloadSchema>;

/** A shift displaced by a later start on another phone is closed with no `endAt`, and still takes its end report. */
export const shiftSchema = reported.extend({
  driverId: id,
  status: z.enum(SHIFT_STATUSES),
  startFloorKm: odometerKm,
  originalStartOdometerKm: odometerKm.nullable(),
  startZoneOutcome: zoneOutcome,
  startZone: zoneNameSchema.nullable(),
  endZone: zoneNameSchema.nullable(),
  flags: z.array(z.enum(SHIFT_FLAGS)),
});
export type Shift = z.output<typeof shiftSchema>;
