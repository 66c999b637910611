import { toKwd } from "@driver-shifts/domain/money";
import type { CashBalance } from "@driver-shifts/domain/wire/custody";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { onlyRow, type Database } from "../database/database";
import { custodyItems } from "../database/schema/records";

const { id, amountFils, direction, kind, status } = custodyItems;

function approvedFils(which: SQL): SQL<number> {
  const isCounted = and(which, eq(status, "approved"));
  return sql`coalesce(sum(${amountFils}) filter (where ${isCounted}), 0)`.mapWith(Number);
}

/** One statement, so that an expense approved meanwhile is counted exactly once. */
export async function readCashBalance(database: Database, driverId: string): Promise<CashBalance> {
  const isExpense = eq(kind, "expense");
  const { issued, returned, spent, pending } = await database
    .select({
      issued: approvedFils(eq(direction, "issued")),
      returned: approvedFils(eq(direction, "returned")),
      spent: approvedFils(isExpense),
      pending: sql<Record<string, number> | null>`json_object_agg(${id}, ${amountFils})
        filter (where ${and(isExpense, eq(status, "pending"))})`,
    })
    .from(custodyItems)
    .where(eq(custodyItems.driverId, driverId))
    .then(onlyRow);
  return {
    issuedKwd: toKwd(issued),
    returnedKwd: toKwd(returned),
    approvedExpensesKwd: toKwd(spent),
    balanceKwd: toKwd(issued - returned - spent),
    pendingExpenses: Object.entries(pending ?? {}).map(([itemId, fils]) => ({
      id: itemId,
      amountKwd: toKwd(fils),
    })),
  };
}
