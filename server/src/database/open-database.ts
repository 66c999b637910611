import type { Logger } from "pino";
import type { OpenDatabase } from "./database";

export type DatabaseLocation = "memory" | { folder: string } | { url: string };

/** Opens and migrates a database. Only the driver in use is loaded. */
export async function openDatabase(
  location: DatabaseLocation,
  logger?: Logger,
): Promise<OpenDatabase> {
  if (location !== "memory" && "url" in location) {
    const { openPostgres } = await import("./postgres");
    return openPostgres(location.url, logger);
  }
  const { openInFolder, openInMemory } = await import("./embedded");
  return location === "memory" ? openInMemory(logger) : openInFolder(location.folder, logger);
}
