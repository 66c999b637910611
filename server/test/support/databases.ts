import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { Client } from "pg";
import type { Database, OpenDatabase } from "../../src/database/database";
import { openDatabase } from "../../src/database/open-database";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

/** Makes an empty database on a PostgreSQL server. */
export async function createPostgresDatabase(serverUrl: string) {
  const run = async (statement: string) => {
    const client = new Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`drop database ${name} with (force)`) };
}

let sharedPglite: Promise<OpenDatabase> | undefined;

/** A new database on PostgreSQL when TEST_DATABASE_URL is set; otherwise this worker's one PGlite. */
export async function openTestDatabase(): Promise<OpenDatabase> {
  if (!POSTGRES_URL) {
    const { database } = await (sharedPglite ??= openDatabase("memory"));
    return { database, close: async () => {} };
  }
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  const { database, close } = await openDatabase({ url });
  return { database, close: () => close().then(drop) };
}

/** Every row of every table, each as its table's name and its JSON. */
export async function storedRows(database: Database) {
  const tables = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.rows.map(
    ({ name }) =>
      sql`select ${name}::text || to_json(stored) as text from ${sql.identifier(name)} stored`,
  );
  const { rows } = await database.execute<{ text: string }>(sql.join(selects, sql` union all `));
  return rows.map(({ text }) => text).sort();
}
