import { DAY_MS } from "@driver-shifts/domain/calendar";
import { id } from "@driver-shifts/domain/wire/values";
import { randomUUID } from "node:crypto";
import { open, readdir, rename, rm, stat, unlink, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { flushToDisk, makePrivateFolder } from "./disk";

type Content = Uint8Array | AsyncIterable<Uint8Array>;

export interface StoredFile {
  stream: Readable;
  bytes: number;
}

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Photos and PDFs, each named by a UUID. A file is whole and on the disk before it has its name. */
export class MediaFolder {
  private readonly incoming: string;

  private constructor(readonly path: string) {
    this.incoming = join(path, "incoming");
  }

  static async open(path: string): Promise<MediaFolder> {
    const folder = new MediaFolder(path);
    await makePrivateFolder(path);
    await makePrivateFolder(folder.incoming);
    return folder;
  }

  /** Lends `work` a path for a file whose key is not yet known, and removes the file unless it was kept. */
  async withDraft<Result>(work: (draft: string) => Promise<Result>): Promise<Result> {
    const draft = join(this.incoming, randomUUID());
    try {
      return await work(draft);
    } finally {
      await unlink(draft).catch(nullIfAbsent);
    }
  }

  async fill(draft: string, content: Content): Promise<void> {
    await writeFile(draft, content, { flush: true, mode: 0o600 });
  }

  async keep(draft: string, key: string): Promise<void> {
    const path = this.pathOf(key);
    if ((await rename(draft, path).catch(nullIfAbsent)) === null) {
      await makePrivateFolder(dirname(path));
      await rename(draft, path);
    }
    await flushToDisk(dirname(path));
  }

  async write(key: string, content: Content): Promise<void> {
    await this.withDraft(async (draft) => {
      await this.fill(draft, content);
      await this.keep(draft, key);
    });
  }

  async read(key: string): Promise<StoredFile | null> {
    const file = await open(this.pathOf(key)).catch(nullIfAbsent);
    return file && { bytes: (await file.stat()).size, stream: file.createReadStream() };
  }

  async remove(key: string): Promise<void> {
    await rm(this.pathOf(key), { force: true });
  }

  /** Removes what a crash left half received. File times are the system's, so its clock judges them. */
  async removeAbandonedDrafts(): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      const draft = join(this.incoming, name);
      const found = await stat(draft).catch(nullIfAbsent);
      if (found && found.mtimeMs < Date.now() - DAY_MS) await rm(draft, { force: true });
    }
  }

  private pathOf(key: string): string {
    const name = id.parse(key);
    return join(this.path, name.slice(0, 2), name);
  }
}
