import pLimit from "p-limit";
import type { z } from "zod";
import type { KeyValueStore } from "../ports";
import { decode, encode } from "./format";

const SET_ASIDE = "unreadable/";
/** Android stores a larger value, and from then on fails every read that includes it. */
const MAX_VALUE_BYTES = 1_900_000;
/** Past this many, released values go without waiting, since they may be what fills the store. */
const MOST_RELEASES_WAITING = 20;

/**
 * The stored values under one prefix: read from the device once, and validated when asked for.
 * While the disk is full, memory runs ahead of it, and it catches up when there is room.
 */
export class Shelf {
  private readonly unreadable = new Map<string, string>();
  private readonly unwritten = new Set<string>();
  private readonly released = new Set<string>();
  private readonly inTurn = pLimit(1);

  private constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly texts: Map<string, string>,
  ) {}

  static async open(store: KeyValueStore, prefix: string): Promise<Shelf> {
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
    const texts = new Map<string, string>();
    for (const [key, text] of await store.multiGet(keys)) {
      if (text !== null) texts.set(key.slice(prefix.length), text);
    }
    return new Shelf(store, prefix, texts);
  }

  keys(startingWith: string): string[] {
    return [...this.texts.keys()].filter((key) => key.startsWith(startingWith));
  }

  read<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const text = this.texts.get(key);
    if (text === undefined) return undefined;
    const value = decode(text, schema);
    if (value === undefined && !this.unreadable.has(key)) this.unreadable.set(key, text);
    return value;
  }

  /** One key is one atomic write. If it fails, nothing has changed. */
  async write(key: string, value: unknown): Promise<void> {
    const text = encode(value);
    await this.put(key, text);
    this.texts.set(key, text);
  }

  /** For values that the server also has, or that memory still holds: a full disk must not stop the work. */
  async writeIfRoom(key: string, value: unknown): Promise<void> {
    const text = encode(value);
    if (text !== this.texts.get(key) && new TextEncoder().encode(text).length <= MAX_VALUE_BYTES) {
      this.forget(key);
      this.texts.set(key, text);
      this.unwritten.add(key);
    }
    await this.catchUp();
  }

  async remove(key: string): Promise<void> {
    this.unwritten.delete(key);
    if (!this.unreadable.has(key)) await this.store.removeItem(this.prefix + key);
    this.forget(key);
  }

  /** Removes values in order, but from the disk only once all that was written before them is on it. */
  release(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.forget(key);
      if (!this.unreadable.has(key)) this.released.add(key);
    }
    return this.catchUp();
  }

  /** The stored text under these prefixes, and all that could not be read. */
  rawText(prefixes: readonly string[]): string {
    return [...prefixes, SET_ASIDE]
      .flatMap((prefix) => this.keys(prefix))
      .map((key) => this.texts.get(key))
      .concat([...this.unreadable.values()])
      .join();
  }

  private forget(key: string): void {
    for (const known of [this.texts, this.unwritten, this.released]) known.delete(key);
  }

  private catchUp(): Promise<void> {
    return this.inTurn(async () => {
      await this.writeUnwritten().catch(() => undefined);
      await this.removeReleased().catch(() => undefined);
    });
  }

  /** Newest first, so that a large value for which there is no room does not keep out a small one. */
  private async writeUnwritten(): Promise<void> {
    for (const key of [...this.unwritten].reverse()) {
      const text = this.texts.get(key);
      if (text === undefined || !this.unwritten.has(key)) continue;
      await this.put(key, text);
      if (this.texts.get(key) === text) this.unwritten.delete(key);
    }
  }

  private async removeReleased(): Promise<void> {
    for (const key of this.released) {
      if (this.unwritten.size > 0 && this.released.size <= MOST_RELEASES_WAITING) return;
      await this.store.removeItem(this.prefix + key);
      this.released.delete(key);
    }
  }

  /** An unreadable value is copied aside before it is replaced. */
  private async put(key: string, text: string): Promise<void> {
    const unreadable = this.unreadable.get(key);
    if (unreadable !== undefined) {
      const aside = `${SET_ASIDE}${key}/${this.keys(SET_ASIDE).length}`;
      await this.put(aside, unreadable);
      this.texts.set(aside, unreadable);
      this.unreadable.delete(key);
    }
    await this.store.setItem(this.prefix + key, text);
  }
}
