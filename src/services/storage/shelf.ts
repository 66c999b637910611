import type { z } from "zod";
import type { KeyValueStore } from "../ports";
import { decode, encode } from "./format";

const SET_ASIDE = "unreadable/";

/** The stored values under one prefix: read from the device once, and validated when asked for. */
export class Shelf {
  private readonly unreadable = new Set<string>();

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
    if (value === undefined) this.unreadable.add(key);
    return value;
  }

  /** One key is one atomic write. An unreadable value is copied aside before it is replaced. */
  async write(key: string, value: unknown): Promise<void> {
    const previous = this.texts.get(key);
    if (previous !== undefined && this.unreadable.has(key)) {
      await this.put(`${SET_ASIDE}${key}/${this.keys(SET_ASIDE).length}`, previous);
      this.unreadable.delete(key);
    }
    await this.put(key, encode(value));
  }

  /** For values that the server also has, or that memory still holds: a full disk must not stop the work. */
  async writeIfRoom(key: string, value: unknown): Promise<void> {
    await this.write(key, value).catch(() => undefined);
  }

  async remove(key: string): Promise<void> {
    if (this.unreadable.has(key)) return;
    await this.store.removeItem(this.prefix + key);
    this.texts.delete(key);
  }

  /** The stored text under these prefixes, and all that was set aside, readable or not. */
  rawText(prefixes: readonly string[]): string {
    return [...prefixes, SET_ASIDE]
      .flatMap((prefix) => this.keys(prefix))
      .map((key) => this.texts.get(key))
      .join();
  }

  private async put(key: string, text: string): Promise<void> {
    await this.store.setItem(this.prefix + key, text);
    this.texts.set(key, text);
  }
}
