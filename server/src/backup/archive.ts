import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { z } from "zod";
import { flushToDisk } from "../platform/disk";

// An archive is a .tar.gz of `tables/<table>/<part>.json`, `media/<path>` and, last, the manifest.
export const MANIFEST = "manifest.json";
export const FORMAT = 1;

export const manifestSchema = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  createdAt: z.string(),
  /** The migrations that the rows fit, each by the time at which it was made. */
  migrations: z.array(z.int()).min(1),
  rows: z.int(),
  files: z.int(),
});
export type Manifest = z.output<typeof manifestSchema>;

/** Small enough to hold in memory: one file, or a few hundred rows. */
export interface Entry {
  name: string;
  bytes: Buffer;
}

/** The file gets its name only once it is whole and on the disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  const draft = `${file}.part`;
  const pack = tar.pack();
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise<void>((resolve, reject) =>
        pack.entry({ name, mode: 0o600 }, bytes).on("close", resolve).on("error", reject),
      );
    }
    pack.finalize();
  }
  const filling = fill().catch((error: Error) => pack.destroy(error));
  try {
    // Photos are most of an archive, and no effort shrinks them.
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await pipeline(pack, gzip, createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
    await flushToDisk(dirname(file));
  } finally {
    await filling;
    await rm(draft, { force: true });
  }
}

/** Throws if the archive is cut short, or fails gzip's checksum, which comes at its very end. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  const failure = pipeline(createReadStream(file), createGunzip(), extract).catch(
    (error: Error) => error,
  );
  for await (const entry of extract) yield { name: entry.header.name, bytes: await buffer(entry) };
  if (await failure) throw await failure;
}
