import { id as idSchema } from "@driver-shifts/domain/wire/values";
import { Param } from "@nestjs/common";
import { and, eq, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../database/database";
import { notFound } from "../http/api-error";

export type CompanyTable = PgTable & { id: PgColumn; companyId: PgColumn };

/** One company's view of the database, in a transaction or out of one. */
export interface Books {
  database: Database;
  companyId: string;
}

export function IdParam(): ParameterDecorator {
  return Param("id", { schema: idSchema });
}

/** The company's own row, locked if this is a transaction. Another company's is not found. */
export async function requireOwned<Table extends CompanyTable>(
  { database, companyId }: Books,
  table: Table,
  id: string,
  what: string,
): Promise<Table["$inferSelect"]> {
  const [row] = await database
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.id, id), eq(table.companyId, companyId)))
    .for("no key update");
  if (!row) throw notFound(what);
  return row;
}

/** A filter that a query may leave out. */
export function matching(column: PgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
