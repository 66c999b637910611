import { sql } from "drizzle-orm";
import type { MigrationMeta } from "drizzle-orm/migrator";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { MANIFEST, manifestSchema, readArchive, type Manifest } from "./archive";
import type { Transfer } from "./back-up";
import { isMediaPath, readMedia, writeMedia } from "./media-files";
import {
  applyMigrations,
  hasRows,
  insertRows,
  readMigrations,
  tableNames,
  withoutForeignKeys,
} from "./tables";

function placeOf(entryName: string): { table?: string; path?: string } {
  return /^(tables\/(?<table>\w+)\/\d+\.json|media\/(?<path>.+))$/.exec(entryName)?.groups ?? {};
}

/** Reads the whole archive, so that damage is found before anything is changed. */
async function inspect(file: string, migrations: MigrationMeta[]): Promise<Manifest> {
  const damaged = (reason: string): Error =>
    new Error(`${file} is damaged, or is not a backup: ${reason}.`);
  const found = { rows: 0, files: 0, strays: 0 };
  let described: unknown;
  try {
    for await (const { name, bytes } of readArchive(file)) {
      const { table, path } = placeOf(name);
      if (table) found.rows += JSON.parse(bytes.toString()).length;
      else if (path && isMediaPath(path)) found.files += 1;
      else if (name === MANIFEST) described = JSON.parse(bytes.toString());
      else found.strays += 1;
    }
  } catch (error) {
    // A SyntaxError's message would quote somebody's record.
    throw damaged(
      error instanceof SyntaxError ? "its rows cannot be read" : (error as Error).message,
    );
  }
  if (!described) throw damaged("it has no manifest");

  const manifest = manifestSchema.safeParse(described).data;
  if (!manifest?.migrations.every((time, index) => migrations[index]?.folderMillis === time)) {
    throw new Error(`${file} was made by a newer release. Upgrade this one first.`);
  }
  if (found.strays > 0 || found.rows !== manifest.rows || found.files !== manifest.files) {
    throw damaged("it does not hold what its manifest lists");
  }
  return manifest;
}

/** Fills an empty database and media folder, or leaves both empty. */
export async function restore(
  transfer: Transfer,
  migrations = readMigrations(),
): Promise<Manifest> {
  const { database, mediaFolder, file } = transfer;
  const manifest = await inspect(file, migrations);
  const archived = manifest.migrations.length;

  await database.transaction(async (transaction) => {
    const tables = await tableNames(transaction, migrations);
    const everyTable = sql.join(
      tables.map((name) => sql.identifier(name)),
      sql`, `,
    );
    const requireNoRows = async (): Promise<void> => {
      if (await hasRows(transaction, tables))
        throw new Error("The database is not empty. Restore into a new one.");
    };
    // Asked before locking too, so that a server in use is not held up by a mistake.
    await requireNoRows();
    await transaction.execute(sql`lock table ${everyTable}`);
    await requireNoRows();
    if (!(await readMedia(mediaFolder, [""]).next()).done) {
      throw new Error(`${mediaFolder} is not empty. Restore into a new DATA_DIR or MEDIA_DIR.`);
    }

    // Rows go into the tables as they were then, and the later migrations bring them up to date.
    await transaction.execute(sql`drop table ${everyTable}`);
    await applyMigrations(transaction, migrations.slice(0, archived));
    try {
      await withoutForeignKeys(transaction, await tableNames(transaction, migrations), async () => {
        for await (const { name, bytes } of readArchive(file)) {
          const { table, path } = placeOf(name);
          if (table) await insertRows(transaction, table, bytes.toString());
          if (path) await writeMedia(mediaFolder, path, bytes);
        }
      });
      await applyMigrations(transaction, migrations.slice(archived));
      await transaction.execute(sql`analyze ${everyTable}`);
    } catch (error) {
      for await (const { path } of readMedia(mediaFolder, [""])) await rm(join(mediaFolder, path));
      throw error;
    }
  });
  return manifest;
}
