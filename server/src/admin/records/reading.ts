import { addDays, startOfKuwaitDay } from "@driver-shifts/domain/calendar";
import { and, eq, gte, lt, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { pageClauses } from "../../database/paging";
import { notFound } from "../../http/api-error";
import { matching, type Books } from "../owned";
import type { RecordQuery, Scope } from "../wire/records";
import type { RecordKind } from "./kinds";

function between(time: PgColumn, firstDay?: string, lastDay?: string): SQL | undefined {
  const midnight = (day: string): Date => new Date(startOfKuwaitDay(day));
  return and(
    firstDay ? gte(time, midnight(firstDay)) : undefined,
    lastDay ? lt(time, midnight(addDays(lastDay, 1))) : undefined,
  );
}

function lastDayOf(month: string): string {
  const nextMonth = addDays(`${month}-01`, 31).slice(0, 7);
  return addDays(`${nextMonth}-01`, -1);
}

export function inScope({ table, time }: RecordKind<unknown>, scope: Scope): SQL | undefined {
  const { driverId, day, month, from, to } = scope;
  return and(
    matching(table.driverId, driverId),
    between(time, day, day),
    between(time, from, to),
    month ? between(time, `${month}-01`, lastDayOf(month)) : undefined,
  );
}

export async function readRecords<Wire>(
  { database, companyId }: Books,
  kind: RecordKind<Wire>,
  query: RecordQuery,
  ...filters: (SQL | undefined)[]
): Promise<Wire[]> {
  const owner = eq(kind.table.companyId, companyId);
  const filter = and(inScope(kind, query), ...filters);
  const { where, orderBy, limit } = await pageClauses(database, { ...kind, owner, filter }, query);
  const rows = await database
    .select(kind.fields)
    .from(kind.table)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(kind.toWire);
}

export async function readRecord<Wire>(
  { database, companyId }: Books,
  { noun, table, fields, toWire }: RecordKind<Wire>,
  id: string,
): Promise<Wire> {
  const [row] = await database
    .select(fields)
    .from(table)
    .where(and(eq(table.id, id), eq(table.companyId, companyId)));
  if (!row) throw notFound(`The ${noun}`);
  return toWire(row);
}
