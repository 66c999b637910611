import { resolve } from "node:path";
import type { Logger } from "pino";
import { z } from "zod";
import type { OpenDatabase } from "../database/database";
import { openDatabase, type DatabaseLocation } from "../database/open-database";

/** Where a server keeps everything. */
export interface Storage {
  location: Exclude<DatabaseLocation, "memory">;
  mediaFolder: string;
}

export const storageSettingsSchema = z.object({
  DATA_DIR: z.string().default("data"),
  MEDIA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
    .optional(),
});

export function storageOf(settings: z.output<typeof storageSettingsSchema>): Storage {
  const { DATA_DIR, MEDIA_DIR, DATABASE_URL } = settings;
  return {
    location: DATABASE_URL ? { url: DATABASE_URL } : { folder: resolve(DATA_DIR, "database") },
    mediaFolder: MEDIA_DIR ? resolve(MEDIA_DIR) : resolve(DATA_DIR, "media"),
  };
}

/** Opens the database, and puts a failure to reach PostgreSQL down to its setting. */
export function openStoredDatabase({ location }: Storage, logger?: Logger): Promise<OpenDatabase> {
  return openDatabase(location, logger).catch((error: NodeJS.ErrnoException) => {
    if (!("url" in location)) throw error;
    const reason = error.cause instanceof Error ? error.cause.message : error.message || error.code;
    throw new Error(`The database at DATABASE_URL could not be opened: ${reason}`);
  });
}
