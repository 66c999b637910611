import { sql } from "drizzle-orm";
import { version } from "../../../package.json";
import type { Database } from "../database/database";
import { payslips } from "../database/schema/career";
import { photos } from "../database/schema/records";
import { PAYSLIPS_SUBFOLDER } from "../documents/company-pdfs";
import { FORMAT, MANIFEST, writeArchive, type Entry, type Manifest } from "./archive";
import { readMedia, storedNames } from "./media-files";
import { readMigrations, readRows, tableNames } from "./tables";

/** A server's data, and the archive that it goes to or comes from. */
export interface Transfer {
  database: Database;
  mediaFolder: string;
  file: string;
}

/**
 * Archives the rows of one moment, while servers go on working. A file is stored before its row, so
 * the files read after that moment include all that the rows name. One erased meanwhile belongs to
 * somebody whom a restored server erases at once.
 */
export async function backUp({ database, mediaFolder, file }: Transfer): Promise<Manifest> {
  const migrations = readMigrations();
  const tables = await tableNames(database, migrations);
  const manifest: Manifest = {
    format: FORMAT,
    release: version,
    createdAt: new Date().toISOString(),
    migrations: migrations.map(({ folderMillis }) => folderMillis),
    rows: 0,
    files: 0,
  };

  async function* media(paths: string[]): AsyncGenerator<Entry> {
    for await (const { path, bytes } of readMedia(mediaFolder, paths)) {
      manifest.files += 1;
      yield { name: `media/${path}`, bytes };
    }
  }

  async function* everything(snapshot: Database): AsyncGenerator<Entry> {
    // Changing a payslip removes its old PDF, so such changes wait until the PDFs are copied.
    await snapshot.execute(sql`savepoint before_lock`);
    await snapshot.execute(sql`lock table ${payslips} in share mode`);
    // The first read fixes the moment.
    const photoCount = await snapshot.$count(photos);
    yield* media([PAYSLIPS_SUBFOLDER]);
    await snapshot.execute(sql`rollback to before_lock`);

    for (const table of tables) {
      let part = 0;
      for await (const rows of readRows(snapshot, table)) {
        manifest.rows += rows.length;
        yield {
          name: `tables/${table}/${(part += 1)}.json`,
          bytes: Buffer.from(`[${rows.join(",\n")}]`),
        };
      }
    }
    if (manifest.rows === 0) {
      throw new Error(
        "The database is empty, so nothing was backed up. Check DATA_DIR and DATABASE_URL.",
      );
    }
    yield* media((await storedNames(mediaFolder)).filter((name) => name !== PAYSLIPS_SUBFOLDER));
    if (photoCount > 0 && manifest.files === 0) {
      throw new Error(
        `The photos are not in ${mediaFolder}, so nothing was backed up. Check MEDIA_DIR.`,
      );
    }
    yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
  }

  await database.transaction((snapshot) => writeArchive(file, everything(snapshot)), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
  return manifest;
}
