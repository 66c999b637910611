// What the services need of a device. `device/` gives the real ones; tests give fakes.

export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One secret text, kept by the system's keychain. */
export interface Vault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, action: () => void): () => void;
}

/** One driver's photos and PDFs. They are known by name, because the folder's path can change. */
export interface Folder {
  names(): Promise<string[]>;
  blob(name: string): Promise<Blob | null>;
  uri(name: string): Promise<string | null>;
  /** Moves a temporary file in. */
  keep(name: string, temporaryUri: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface TemporaryFile {
  uri: string;
  bytes: Uint8Array;
}

export interface Network {
  serverUrl: string;
  isOnline(): boolean;
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Rejects unless the server answers 2xx. */
  download(download: Download): Promise<TemporaryFile>;
}

export interface Ports {
  store: KeyValueStore;
  vault: Vault;
  clock: Clock;
  network: Network;
  folderOf(driverId: string): Folder;
  newId(): string;
}
