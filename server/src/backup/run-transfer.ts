import { DrizzleQueryError } from "drizzle-orm";
import { existsSync } from "node:fs";
import { dirname } from "node:path";
import { Failure } from "../cli/company/failure";
import { withProgress } from "../cli/company/output";
import { readSettings } from "../serve/settings-file";
import {
  openStoredDatabase,
  storageOf,
  storageSettingsSchema,
  type Storage,
} from "../serve/storage";
import type { Manifest } from "./archive";
import { backUp, type Transfer } from "./back-up";
import { restore } from "./restore";

function transfer(
  label: string,
  storage: Storage,
  file: string,
  work: (transfer: Transfer) => Promise<Manifest>,
): Promise<Manifest> {
  return withProgress(label, 0, async () => {
    const { database, close } = await openStoredDatabase(storage);
    try {
      return await work({ database, mediaFolder: storage.mediaFolder, file });
    } catch (error) {
      // Drizzle's own message lists the rows that it was sending.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    } finally {
      await close();
    }
  });
}

export async function runBackup(file: string, settingsFile?: string): Promise<void> {
  const storage = storageOf(readSettings(storageSettingsSchema, settingsFile));
  if (existsSync(file))
    throw new Failure("refused", `${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file)))
    throw new Failure("usage", `There is no folder ${dirname(file)}.`);
  if ("folder" in storage.location && !existsSync(storage.location.folder)) {
    throw new Failure(
      "usage",
      `There is no database in ${storage.location.folder}. Give the server's --settings.`,
    );
  }
  const { rows, files } = await transfer("Backing up", storage, file, backUp);
  console.log(`Backed up ${rows} rows and ${files} files to ${file}.`);
}

export async function runRestore(file: string, settingsFile?: string): Promise<void> {
  const storage = storageOf(readSettings(storageSettingsSchema, settingsFile));
  if (!existsSync(file)) throw new Failure("usage", `There is no file ${file}.`);
  const { rows, files, createdAt } = await transfer("Restoring", storage, file, restore);
  console.log(`Restored ${rows} rows and ${files} files, as they were at ${createdAt}.`);
}
