import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool, type ClientConfig } from "pg";
import type { Logger } from "pino";
import { MIGRATIONS_FOLDER } from "../package-paths";
import { loggable } from "../platform/log";
import { DRIZZLE_OPTIONS, type OpenDatabase } from "./database";

const CONNECT_TIMEOUT_MS = 10_000;

/** Instances that start together take turns. The lock ends with its connection. */
async function migrateAlone(config: ClientConfig): Promise<void> {
  const client = new Client(config);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('driver-shifts migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, logger?: Logger): Promise<OpenDatabase> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Days and times come back as text, which other settings would spell in ways that are misread.
    options: "-c TimeZone=UTC -c DateStyle=ISO",
  };
  await migrateAlone(config);
  const pool = new Pool(config);
  // Unheard, a dropped connection would end the process. The pool hears only for idle ones.
  const report = (error: Error): void => logger?.warn(loggable(error), "Database connection lost");
  pool.on("error", report).on("connect", (client) => client.on("error", report));
  return { database: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
