import { id, type PageQuery } from "@driver-shifts/domain/wire/values";
import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { notFound } from "../http/api-error";
import type { Database } from "./database";

type TableWithId = PgTable & { id: PgColumn };

interface List<Table extends TableWithId> {
  table: Table;
  /** Orders the list, newest first, with the id breaking ties. */
  time: PgColumn;
  /** Whose rows these are. A `before` id outside them is not found. */
  owner: SQL;
  filter?: SQL | undefined;
}

interface PageClauses {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

async function olderThan(
  database: Database,
  { table, time, owner }: List<TableWithId>,
  before: string,
): Promise<SQL> {
  if (!id.safeParse(before).success) return lt(time, new Date(before));
  const [last] = await database
    .select({ time })
    .from(table)
    .where(and(owner, eq(table.id, before)));
  if (!last) throw notFound("The record named by `before`");
  return sql`(${time}, ${table.id}) < (${sql.param(last.time, time)}, ${before})`;
}

/** The clauses of one page, for a query that joins or picks columns. */
export async function pageClauses(
  database: Database,
  list: List<TableWithId>,
  { limit, before }: PageQuery,
): Promise<PageClauses> {
  const older = before === undefined ? undefined : await olderThan(database, list, before);
  return {
    where: and(list.owner, list.filter, older),
    orderBy: [desc(list.time), desc(list.table.id)],
    limit,
  };
}

export async function readPage<Table extends TableWithId>(
  database: Database,
  list: List<Table>,
  query: PageQuery,
): Promise<Table["$inferSelect"][]> {
  const { where, orderBy, limit } = await pageClauses(database, list, query);
  const table: PgTable = list.table;
  return database
    .select()
    .from(table)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
}
