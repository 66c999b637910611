import type { Ports } from "@/services/ports";

export const ANDROID_STORE_BYTES = 6 * 2 ** 20;
const ANDROID_ROW_BYTES = 2 * 2 ** 20;
const JPEG_START = Buffer.from("ffd8ffe000104a46494600010100000100010000", "hex");

export function jpegOf(content: Uint8Array): Buffer {
  return Buffer.concat([JPEG_START, content]);
}

/** Runs one storage call when its turn comes. */
export type Turn = <Result>(kind: "read" | "write", call: () => Result) => Promise<Result>;

/** What outlives the app: the key-value store, the keychain and the files. */
export class FakeDisk {
  readonly values = new Map<string, string>();
  /** By `<driver id>/<name>`. */
  readonly documents = new Map<string, Uint8Array>();
  readonly cache = new Map<string, Uint8Array>();
  secret: string | null = null;
  documentsPath = "file:///documents/";
  storeLimit = ANDROID_STORE_BYTES;
  /** SQLite needs a little room even to delete a row, so a "jammed" disk refuses that too. */
  room: "free" | "full" | "jammed" = "free";
  private cached = 0;

  get storeBytes(): number {
    let bytes = 0;
    for (const [key, text] of this.values) bytes += key.length + Buffer.byteLength(text);
    return bytes;
  }

  putInCache(bytes: Uint8Array): string {
    const uri = `file:///cache/${this.cached++}`;
    this.cache.set(uri, bytes);
    return uri;
  }

  read(uri: string): Uint8Array | undefined {
    return this.documents.get(uri.replace(this.documentsPath, ""));
  }

  ports(turn: Turn): Pick<Ports, "store" | "vault" | "folderOf"> {
    const { values, documents } = this;
    const grow = (write: () => unknown) =>
      turn("write", () => {
        if (this.room !== "free") throw new Error("No space left on device");
        write();
      });
    const row = (key: string) => {
      const text = values.get(key) ?? null;
      if (Buffer.byteLength(text ?? "") > ANDROID_ROW_BYTES) throw new Error("Row too big");
      return [key, text] as const;
    };
    return {
      store: {
        // In no useful order.
        getAllKeys: () => turn("read", () => [...values.keys()].sort()),
        multiGet: (keys) => turn("read", () => keys.map(row)),
        setItem: (key, text) =>
          grow(() => {
            const freed = values.has(key) ? Buffer.byteLength(key + values.get(key)) : 0;
            if (this.storeBytes - freed + Buffer.byteLength(key + text) > this.storeLimit)
              throw new Error("SQLITE_FULL");
            values.set(key, text);
          }),
        removeItem: (key) =>
          turn("write", () => {
            if (this.room === "jammed") throw new Error("SQLITE_FULL");
            values.delete(key);
          }),
      },
      vault: {
        read: () => turn("read", () => this.secret),
        write: (secret) => grow(() => (this.secret = secret)),
        clear: () => turn("write", () => void (this.secret = null)),
      },
      folderOf: (driverId) => {
        const folder = `${driverId}/`;
        return {
          names: () =>
            turn("read", () =>
              [...documents.keys()]
                .filter((path) => path.startsWith(folder))
                .map((path) => path.slice(folder.length)),
            ),
          blob: (name) =>
            turn("read", () => {
              const bytes = documents.get(folder + name);
              return bytes ? new Blob([new Uint8Array(bytes)]) : null;
            }),
          uri: (name) =>
            turn("read", () =>
              documents.has(folder + name) ? this.documentsPath + folder + name : null,
            ),
          keep: (name, uri) =>
            grow(() => {
              documents.set(folder + name, this.cache.get(uri)!);
              this.cache.delete(uri);
            }),
          remove: (name) => turn("write", () => void documents.delete(folder + name)),
        };
      },
    };
  }
}
