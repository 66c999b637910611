import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { isUniqueViolation, type Database } from "../database/database";
import { operations } from "../database/schema/operations";
import { operationOf } from "./operations";
import type { Change, Needs } from "./record-handler";
import { DRIVER_IN_GOOD_STANDING, standingValues } from "./standing";

/** False means that nothing was stored, for a reason that a transaction has to find. */
export type QuickInsert<Row> = (
  row: Row,
  change: Change,
  needs: Needs,
  extraValues?: Record<string, unknown>,
) => Promise<boolean>;

interface Extras {
  /** Also has to hold. */
  condition: SQL;
  /** One more statement, which may read the new row as `stored`. */
  sideEffect: SQL;
}

/** One prepared statement that checks the session and the needs, notes the operation and stores a new record. */
export function prepareQuickInsert<Table extends PgTable>(
  database: Database,
  table: Table,
  extras?: Extras,
): QuickInsert<Table["$inferSelect"]> {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const cells = columns.map(
    ([name, column]) => sql`${sql.placeholder(name)}::${sql.raw(column.getSQLType())}`,
  );
  const noted = database
    .insert(operations)
    .select(
      sql`select id, ${sql.placeholder("subject")}, ${sql.placeholder("key")}, true
        from driver where ${extras?.condition ?? sql`true`}`,
    )
    .onConflictDoNothing();
  const stored = database.insert(table).select(sql`select ${sql.join(cells, sql`, `)} from noted`);
  const steps = {
    driver: DRIVER_IN_GOOD_STANDING,
    noted: noted.returning().getSQL(),
    stored: stored.returning().getSQL(),
    ...(extras && { side_effect: extras.sideEffect }),
  };
  const statement = database
    .with(...Object.entries(steps).map(([name, step]) => database.$with(name, {}).as(step)))
    .select({ isStored: sql`true` })
    .from(sql`stored`)
    .prepare(`quick_insert_${getTableName(table)}`);

  return async (row: Record<string, unknown>, change, needs, extraValues) => {
    const values = Object.assign(standingValues(change, needs), operationOf(change), extraValues);
    for (const [name, column] of columns) {
      values[name] = row[name] === null ? null : column.mapToDriverValue(row[name]);
    }
    try {
      return (await statement.execute(values)).length > 0;
    } catch (error) {
      if (isUniqueViolation(error)) return false;
      throw error;
    }
  };
}
