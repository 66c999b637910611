import { z } from "zod";
import type { Instant } from "./calendar";
import { INSPECTION_CODES } from "./checklists";
import { toKwd } from "./money";
import { problem, type FieldProblem, type Reading } from "./problems";
import { readAmount, readOdometer, readOrderCount, readQuantity } from "./typed-numbers";
import { expenseCategory } from "./wire/custody";
import { faultPayloadSchema } from "./wire/fault";
import { leaveDatesSchema, permissionTimesSchema, startsInPast } from "./wire/request";
import type { Shift } from "./wire/shift";
import { name, requiredText, text } from "./wire/values";

// Each form's schema turns what was typed into the fields of its wire record.

type Typed<Value> = z.ZodType<Value, string>;

function typed(read: (text: string) => Reading<number>): Typed<number> {
  return z.string().transform((input, context) => {
    const reading = read(input);
    if (reading.ok) return reading.value;
    context.addIssue({ code: "custom", message: reading.problem });
    return z.NEVER;
  });
}

function chosen<Value extends string>(options: z.ZodType<Value, Value>): Typed<Value> {
  return z.string().pipe(options);
}

function odometerFrom(floorKm: number, tooLow: FieldProblem): Typed<number> {
  return typed(readOdometer).pipe(z.number().min(floorKm, tooLow));
}

const amount = typed(readAmount).transform(toKwd);
const photo = z.string().min(1, problem("photo_required"));
const optionalPhoto = z.string().transform((photoId) => photoId || null);

export function startForm(floorKm: number): z.ZodObject<{
  startOdometerKm: Typed<number>;
  startCashKwd: Typed<string>;
  startPhotoId: Typed<string>;
}> {
  return z.object({
    startOdometerKm: odometerFrom(floorKm, "odometer_below_floor"),
    startCashKwd: amount,
    startPhotoId: photo,
  });
}

export function endForm(startKm: number): z.ZodObject<{
  orderCount: Typed<number>;
  endCashKwd: Typed<string>;
  endOdometerKm: Typed<number>;
  slipPhotoId: Typed<string>;
}> {
  return z.object({
    orderCount: typed(readOrderCount),
    endCashKwd: amount,
    endOdometerKm: odometerFrom(startKm, "odometer_below_start"),
    slipPhotoId: photo,
  });
}

export type StartTyped = z.input<ReturnType<typeof startForm>>;
export type EndTyped = z.input<ReturnType<typeof endForm>>;

type Corrected = z.output<ReturnType<typeof startForm>> &
  Partial<z.output<ReturnType<typeof endForm>>>;

/** The start's fields, and the end's as well once the shift has them. */
export function correctionForm({
  startFloorKm,
  endAt,
}: Pick<Shift, "startFloorKm" | "endAt">): z.ZodType<Corrected, StartTyped & Partial<EndTyped>> {
  if (endAt === null) return startForm(startFloorKm);
  return startForm(startFloorKm)
    .extend(endForm(0).shape)
    .refine(({ startOdometerKm, endOdometerKm }) => endOdometerKm >= startOdometerKm, {
      path: ["endOdometerKm"],
      error: problem("odometer_below_start"),
    });
}

export const expenseForm = z.object({
  amountKwd: amount,
  category: chosen(expenseCategory),
  note: text,
  receiptPhotoId: optionalPhoto,
});

export const supplyForm = z.object({ itemName: name, quantity: typed(readQuantity) });

export const faultForm = faultPayloadSchema
  .pick({ description: true, photoIds: true })
  .extend({ severity: chosen(faultPayloadSchema.shape.severity) });

export const inspectionForm = z.object({
  items: z.array(
    z.object({
      code: z.enum(INSPECTION_CODES),
      ok: chosen(z.enum(["pass", "fail"], problem("required"))).transform(
        (answer) => answer === "pass",
      ),
      photoId: optionalPhoto,
    }),
  ),
});

const requestFields = z.discriminatedUnion("type", [
  z.object({ type: z.literal("advance"), amountKwd: amount, reason: requiredText }),
  leaveDatesSchema.safeExtend({ reason: requiredText }),
  permissionTimesSchema.safeExtend({ reason: requiredText }),
]);

export function requestForm(now: Instant): typeof requestFields {
  return requestFields.refine((request) => !startsInPast(request, now), {
    path: ["fromDate"],
    error: problem("date_in_past"),
  });
}
