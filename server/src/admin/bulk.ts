import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { setImmediate as yieldToRequests } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import type { Database } from "../database/database";

const ROWS_PER_STATEMENT = 2_000;

export async function* batches<Row>(rows: readonly Row[]): AsyncGenerator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
    await yieldToRequests();
  }
}

/** PostgreSQL refuses JSON that holds half of an emoji. */
function wellFormed(_: string, value: unknown): unknown {
  return typeof value === "string" ? value.replace(/\p{Surrogate}/gu, "\ufffd") : value;
}

/**
 * Inserts whole rows, and overwrites those that are already there under `key`. They travel as one
 * JSON parameter, because building a statement with a parameter for each value takes longer than
 * running it.
 */
export async function insertMany<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][],
  key?: PgColumn[],
  { only, where }: { only?: (keyof Table["$inferSelect"] & string)[]; where?: SQL } = {},
): Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const shape = sql.join(
    columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  );
  const set = Object.fromEntries(
    (only ?? columns.map(([field]) => field)).map((field) => [
      field,
      sql`excluded.${sql.identifier(toSnakeCase(field))}`,
    ]),
  );
  for await (const batch of batches(rows)) {
    const json = JSON.stringify(batch, wellFormed);
    const insert = database
      .insert<PgTable>(table)
      .select(sql`select * from json_to_recordset(${json}::text::json) as given(${shape})`);
    await (key ? insert.onConflictDoUpdate({ target: key, set, setWhere: where }) : insert);
  }
}

/** The fields in which `wanted` names something other than what is stored. */
export function changedFields<Row extends object>(stored: Row, wanted: Partial<Row>): string[] {
  return Object.entries(wanted)
    .filter(
      ([field, value]) =>
        value !== undefined && !isDeepStrictEqual(value, stored[field as keyof Row]),
    )
    .map(([field]) => field);
}

export interface Counts {
  created: number;
  updated: number;
  unchanged: number;
}

/** Counts what a batch does to the rows that it names. */
export class Tally {
  readonly counts: Counts = { created: 0, updated: 0, unchanged: 0 };

  /** Whether there is anything to store. */
  differs<Row extends object>(stored: Row | undefined, wanted: Partial<Row>): boolean {
    const isSame = stored !== undefined && changedFields(stored, wanted).length === 0;
    if (isSame) this.counts.unchanged += 1;
    else this.counts[stored ? "updated" : "created"] += 1;
    return !isSame;
  }
}
