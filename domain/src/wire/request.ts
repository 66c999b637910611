import { z } from "zod";
import { kuwaitDay, type Instant } from "../calendar";
import { problem } from "../problems";
import { day, id, instant, kwd, orNull, requiredText, text, timeOfDay, version } from "./values";

export const REQUEST_TYPES = ["advance", "leave", "permission"] as const;
export const REQUEST_STATUSES = ["pending", "approved", "rejected", "cancelled"] as const;

const reported = z.object({
  id,
  reason: requiredText,
  createdAt: instant.optional(),
  version: version.optional(),
});

export const leaveDatesSchema = z
  .object({ type: z.literal("leave"), fromDate: day, toDate: day })
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    path: ["toDate"],
    error: problem("dates_reversed"),
  });

export const permissionTimesSchema = z
  .object({ type: z.literal("permission"), fromDate: day, fromTime: timeOfDay, toTime: timeOfDay })
  .refine(({ fromTime, toTime }) => toTime > fromTime, {
    path: ["toTime"],
    error: problem("times_reversed"),
  });

export const requestPayloadSchema = z.discriminatedUnion("type", [
  reported.extend({ type: z.literal("advance"), amountKwd: kwd }),
  leaveDatesSchema.safeExtend(reported.shape),
  permissionTimesSchema.safeExtend(reported.shape),
]);
export type RequestPayload = z.output<typeof requestPayloadSchema>;

/** Judged by the day the request was made, so one that waited offline is not refused for arriving late. */
export function startsInPast(
  request: { type: "leave"; fromDate: string } | { type: "advance" | "permission" },
  madeAt: Instant,
): boolean {
  return request.type === "leave" && request.fromDate < kuwaitDay(madeAt);
}

export const hrRequestSchema = reported.extend({
  type: z.enum(REQUEST_TYPES),
  // Blank once its author's account is erased.
  reason: text,
  amountKwd: orNull(kwd),
  fromDate: orNull(day),
  toDate: orNull(day),
  fromTime: orNull(timeOfDay),
  toTime: orNull(timeOfDay),
  status: z.enum(REQUEST_STATUSES),
  companyNote: text,
  createdAt: instant,
  version,
});
export type HrRequest = z.output<typeof hrRequestSchema>;
