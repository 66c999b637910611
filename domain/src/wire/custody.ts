import { z } from "zod";
import { MAX_QUANTITY } from "../limits";
import { problem } from "../problems";
import { id, instant, kwd, kwdTotal, name, orNull, text, version } from "./values";

export const CUSTODY_KINDS = ["cash", "supply", "expense"] as const;
export const CUSTODY_STATUSES = ["pending", "approved", "rejected"] as const;
export const CASH_DIRECTIONS = ["issued", "returned"] as const;
export const EXPENSE_CATEGORIES = ["fuel", "parking", "wash", "repair", "phone", "other"] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseCategory = z.enum(EXPENSE_CATEGORIES, problem("required"));
const quantity = z
  .int(problem("not_whole"))
  .min(1, problem("quantity_out_of_range"))
  .max(MAX_QUANTITY, problem("quantity_out_of_range"));

const reported = z.object({
  id,
  note: text.default(""),
  createdAt: instant,
  version: version.optional(),
});

/** Cash is issued and taken back by the company, so a driver cannot send it. */
export const custodyPayloadSchema = z.discriminatedUnion("kind", [
  reported.extend({
    kind: z.literal("expense"),
    amountKwd: kwd,
    category: expenseCategory,
    receiptPhotoId: orNull(id),
  }),
  reported.extend({ kind: z.literal("supply"), itemName: name, quantity }),
]);
export type CustodyPayload = z.output<typeof custodyPayloadSchema>;

export const custodyItemSchema = reported.extend({
  driverId: id,
  kind: z.enum(CUSTODY_KINDS),
  direction: z.enum(CASH_DIRECTIONS).nullable(),
  amountKwd: kwd.nullable(),
  category: expenseCategory.nullable(),
  receiptPhotoId: id.nullable(),
  itemName: name.nullable(),
  quantity: quantity.nullable(),
  status: z.enum(CUSTODY_STATUSES),
  companyNote: text,
  version,
});
export type CustodyItem = z.output<typeof custodyItemSchema>;

/** Pending expenses are listed, not summed, so that the phone can lay its unsent changes over them. */
export const cashBalanceSchema = z.object({
  issuedKwd: kwdTotal,
  returnedKwd: kwdTotal,
  approvedExpensesKwd: kwdTotal,
  balanceKwd: kwdTotal,
  pendingExpenses: z.array(z.object({ id, amountKwd: kwd })),
});
export type CashBalance = z.output<typeof cashBalanceSchema>;
