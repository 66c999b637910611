import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { exchange } from "./network";

let container = "";
const uriOf = (...parts: string[]) => pathToFileURL(join(container, ...parts)).href;

/** The app's folders, as real ones. */
export const disk = {
  format() {
    container = fs.mkdtempSync(join(tmpdir(), "phone-"));
    for (const folder of ["cache", "documents"]) fs.mkdirSync(join(container, folder));
  },
  destroy: () => fs.rmSync(container, { recursive: true }),
  read: (uri: string) => fs.readFileSync(fileURLToPath(uri)),
  cache(name: string, content: Uint8Array | string) {
    const path = join(container, "cache", name);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, content);
    return uriOf("cache", name);
  },
  cached: () =>
    fs
      .readdirSync(join(container, "cache"), { recursive: true, withFileTypes: true })
      .flatMap((entry) => (entry.isFile() ? entry.name : [])),
  purgeCache() {
    fs.rmSync(join(container, "cache"), { recursive: true });
    fs.mkdirSync(join(container, "cache"));
  },
  /** As iOS does in an update. */
  moveContainer() {
    fs.renameSync(container, `${container}-moved`);
    container += "-moved";
  },
};

class Entry {
  constructor(public uri: string) {}
  validatePath() {}
  get path() {
    return fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
}

class FileSystemFile extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }
  get type() {
    return this.uri.endsWith(".jpg") ? "image/jpeg" : null;
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  delete() {
    fs.rmSync(this.path);
  }
  async copy(to: Entry, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to: Entry, options) {
    await this.copy(to, options);
    this.delete();
    this.uri = to.uri;
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path)
      .map((name) => ({ isDirectory: false, uri: pathToFileURL(join(this.path, name)).href }));
  }
}

const downloads = new Map<string, AbortController>();

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  get cacheDirectory() {
    return uriOf("cache/");
  },
  get documentDirectory() {
    return uriOf("documents/");
  },
  addListener: () => ({ remove() {} }),
  async downloadFileAsync(url: string, to: Entry, { headers }, id: string) {
    const { signal } = downloads.set(id, new AbortController()).get(id);
    const { status, body } = await exchange(url, { method: "GET", headers, signal });
    if (status >= 300) throw new Error(`response has status: ${status}`);
    fs.writeFileSync(to.path, body, { flag: "wx" });
    return to.uri;
  },
  cancelDownloadAsync: (id: string) => downloads.get(id).abort(),
};
