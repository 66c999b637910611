import { sql } from "drizzle-orm";
import { readMigrationFiles, type MigrationMeta } from "drizzle-orm/migrator";
import type { Database } from "../database/database";
import { MIGRATIONS_FOLDER } from "../package-paths";

const ROWS_PER_PART = 500;

export function readMigrations(): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
}

export async function applyMigrations(
  transaction: Database,
  migrations: MigrationMeta[],
): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await transaction.execute(sql.raw(statement));
  }
}

/** Asked of the database, so that a new table needs no change here. Another program's are left out. */
export async function tableNames(
  database: Database,
  migrations: MigrationMeta[],
): Promise<string[]> {
  const statements = migrations.flatMap((migration) => migration.sql).join();
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows
    .map(({ name }) => name)
    .filter((name) =>
      ["TABLE", "EXISTS", "RENAME TO"].some((verb) => statements.includes(`${verb} "${name}"`)),
    );
}

export async function hasRows(database: Database, tables: string[]): Promise<boolean> {
  const selects = tables.map((table) => sql`select from ${sql.identifier(table)}`);
  const { rows } = await database.execute(
    sql`select 1 where exists (${sql.join(selects, sql` union all `)})`,
  );
  return rows.length > 0;
}

/** A table's rows as JSON texts, a few hundred at a time. */
export async function* readRows(transaction: Database, table: string): AsyncGenerator<string[]> {
  await transaction.execute(
    sql`declare backup no scroll cursor for select to_json(stored.*)::text as json from ${sql.identifier(table)} stored`,
  );
  for (;;) {
    const { rows } = await transaction.execute<{ json: string }>(
      sql.raw(`fetch ${ROWS_PER_PART} from backup`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ json }) => json);
  }
  await transaction.execute(sql`close backup`);
}

export async function insertRows(
  transaction: Database,
  table: string,
  json: string,
): Promise<void> {
  const name = sql`public.${sql.identifier(table)}`;
  await transaction.execute(
    sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${json}::text::json)`,
  );
}

/** Lets `load` fill tables in any order. Putting the keys back checks every row. */
export async function withoutForeignKeys(
  transaction: Database,
  tables: string[],
  load: () => Promise<void>,
): Promise<void> {
  const { rows } = await transaction.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and conrelid::regclass::text in ${tables}`);
  for (const { drop } of rows) await transaction.execute(sql.raw(drop));
  await load();
  for (const { add } of rows) await transaction.execute(sql.raw(add));
}
