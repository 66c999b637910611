import fc from "fast-check";
import { expect, test } from "vitest";
import type { z } from "zod";
import { CHECKLISTS } from "../src/checklists";
import { isEditable } from "../src/editing";
import {
  correctionForm,
  endForm,
  expenseForm,
  faultForm,
  inspectionForm,
  requestForm,
  startForm,
  supplyForm,
} from "../src/forms";
import { FIELD_PROBLEMS } from "../src/problems";
import { custodyPayloadSchema } from "../src/wire/custody";
import { faultPayloadSchema } from "../src/wire/fault";
import { requestPayloadSchema } from "../src/wire/request";
import { shiftPayloadSchema } from "../src/wire/shift";
import { days, forAll } from "./support/property";
import { ended, ID, started } from "./support/shifts";

const START = { startOdometerKm: "12000", startCashKwd: "5.25", startPhotoId: ID };
const END = { orderCount: "0", endCashKwd: "0", endOdometerKm: "12000", slipPhotoId: ID };
/** Just past midnight in Kuwait, and still the 4th in UTC. */
const request = requestForm("2026-10-04T21:00:00Z");
const REQUEST = { reason: "Family", fromDate: "2026-10-05" };

/** Each form, with answers at the very limits of what it takes, and the wire format that it feeds. */
const FORMS = {
  start: [startForm(12_000), START, shiftPayloadSchema],
  end: [endForm(12_000), END, shiftPayloadSchema],
  correction: [correctionForm(ended(started())), { ...START, ...END }, shiftPayloadSchema],
  expense: [
    expenseForm,
    { amountKwd: "999999.999", category: "fuel", note: "x".repeat(2000), receiptPhotoId: "" },
    custodyPayloadSchema,
  ],
  supply: [supplyForm, { itemName: "x".repeat(120), quantity: "1" }, custodyPayloadSchema],
  fault: [
    faultForm,
    { description: "x", severity: "low", photoIds: Array(10).fill(ID) },
    faultPayloadSchema,
  ],
  advance: [request, { type: "advance", reason: "Rent", amountKwd: "50" }, requestPayloadSchema],
  leave: [request, { ...REQUEST, type: "leave", toDate: "2026-10-05" }, requestPayloadSchema],
  permission: [
    request,
    { ...REQUEST, type: "permission", fromTime: "09:00", toTime: "09:01" },
    requestPayloadSchema,
  ],
} satisfies Record<string, [z.ZodType, object, z.ZodType]>;
type FormName = keyof typeof FORMS;

function problemsIn(schema: z.ZodType, typed: unknown) {
  const issues = schema.safeParse(typed).error?.issues ?? [];
  // A field shows its first problem.
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]).reverse());
}

test.for<[FormName, string, string, unknown]>([
  ["start", "startOdometerKm", "odometer_below_floor", "11999"],
  ["start", "startCashKwd", "required", ""],
  ["start", "startPhotoId", "photo_required", ""],
  ["end", "endOdometerKm", "odometer_below_start", "11999"],
  ["end", "orderCount", "orders_out_of_range", "501"],
  ["end", "slipPhotoId", "photo_required", ""],
  ["correction", "startOdometerKm", "odometer_below_floor", "11999"],
  ["correction", "endOdometerKm", "odometer_below_start", "11999"],
  ["expense", "category", "required", ""],
  ["expense", "note", "text_too_long", "x".repeat(2001)],
  ["supply", "itemName", "required", "  "],
  ["supply", "itemName", "name_too_long", "x".repeat(121)],
  ["fault", "description", "required", "\0 "],
  ["fault", "severity", "required", ""],
  ["fault", "photoIds", "too_many_photos", Array(11).fill(ID)],
  ["advance", "reason", "required", ""],
  ["leave", "fromDate", "date_in_past", "2026-10-04"],
  ["leave", "fromDate", "required", ""],
  ["leave", "toDate", "dates_reversed", "2026-10-04"],
  ["leave", "toDate", "required", ""],
  ["permission", "toTime", "times_reversed", "09:00"],
  ["permission", "toTime", "required", ""],
])("the %s form says of %s: %s", ([name, field, problem, typed]) => {
  const [form, answers] = FORMS[name];
  expect(problemsIn(form, answers)).toEqual({});
  expect(problemsIn(form, { ...answers, [field]: typed })).toEqual({ [field]: problem });
});

test.for(Object.keys(FORMS) as FormName[])(
  "whatever is typed in the %s form gets a problem that has words, or is fit for the server",
  (name) => {
    const [form, answers, wire] = FORMS[name];
    const fields = Object.keys(answers).filter((field) => !/photo|type/i.test(field));
    const typing = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.stringMatching(/^[\d.,:]{1,8}$/),
      days,
    );
    const shift = name === "start" ? started() : ended(started());
    const rest = { ...shift, kind: name, createdAt: shift.startAt };
    forAll(fc.tuple(fc.constantFrom(...fields), typing), ([field, text]) => {
      const typed = { ...answers, [field]: text };
      const { data } = form.safeParse(typed);
      if (data) expect(problemsIn(wire, { ...rest, ...data })).toEqual({});
      for (const problem of Object.values(problemsIn(form, typed)))
        expect(FIELD_PROBLEMS).toContain(problem);
    });
  },
);

test("an inspection needs an answer for each item of its vehicle's checklist", () => {
  expect(Object.values(CHECKLISTS).map(({ length }) => length)).toEqual([10, 9, 10, 14]);
  const answered = (...answers: string[]) => ({
    items: answers.map((ok, index) => ({ code: CHECKLISTS.car[index], ok, photoId: "" })),
  });
  expect(problemsIn(inspectionForm, answered("pass", ""))).toEqual({ "items.1.ok": "required" });
  expect(inspectionForm.parse(answered("pass", "fail")).items).toEqual([
    { code: "tyres", ok: true, photoId: null },
    { code: "brakes", ok: false, photoId: null },
  ]);
});

test("a record can be edited only while it is pending or open", () => {
  const statuses = ["pending", "approved", "rejected", "cancelled", "open", "in_repair", "closed"];
  expect(statuses.filter((status) => isEditable({ status }))).toEqual(["pending", "open"]);
});
