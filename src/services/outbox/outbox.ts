import { createStore } from "zustand/vanilla";
import type { Ports } from "../ports";
import type { Shelf } from "../storage/shelf";
import { isSameRecord, outboxEntrySchema, type Change, type OutboxEntry } from "./entry";

export const OUTBOX_PREFIX = "outbox/";

/** Last of all the entry's own, or a crash while removing them would bring back what it replaced. */
function keysOf({ id, replaces }: OutboxEntry): string[] {
  return [...replaces, id].map((storedId) => OUTBOX_PREFIX + storedId);
}

/** The durable queue of one driver's unsent changes. Each entry has its own key, so a save costs the same however long the queue is. */
export class Outbox {
  readonly state = createStore<{ entries: readonly OutboxEntry[] }>(() => ({ entries: [] }));
  /** Entries that could not be read. They stay in storage, untouched. */
  readonly unreadableCount: number;
  private lastPosition: number;

  constructor(
    private readonly shelf: Shelf,
    private readonly ports: Pick<Ports, "clock" | "newId">,
  ) {
    const keys = shelf.keys(OUTBOX_PREFIX);
    const stored = keys.flatMap((key) => shelf.read(key, outboxEntrySchema) ?? []);
    const replaced = new Set(stored.flatMap(({ replaces }) => replaces));
    this.unreadableCount = keys.length - stored.length;
    this.show(stored.filter(({ id }) => !replaced.has(id)));
    this.lastPosition = this.entries.at(-1)?.position ?? 0;
  }

  get entries(): readonly OutboxEntry[] {
    return this.state.getState().entries;
  }

  /** Resolves once the change is on disk. Saving a record that was refused corrects it, in its old place. */
  async add({ supersedes = false, ...change }: Change): Promise<void> {
    const earlier = this.entries.filter((entry) => isSameRecord(entry, change));
    const refusedAt = earlier.findIndex(({ state }) => state === "refused");
    // The first may be on its way. It has to be seen through, or it could arrive last and win.
    const superseded = supersedes ? earlier.slice(1) : [];
    const replaced = refusedAt < 0 ? superseded : earlier.slice(refusedAt);
    const [first] = replaced;
    const entry: OutboxEntry = {
      ...change,
      id: this.ports.newId(),
      op: first?.op === "create" && change.op === "update" ? "create" : change.op,
      position: first?.position ?? (this.lastPosition += 1),
      replaces: replaced.flatMap(({ id, replaces }) => [...replaces, id]),
      savedAt: new Date(this.ports.clock.now()).toISOString(),
      state: "queued",
      attempts: 0,
      nextTryAt: 0,
      reason: null,
    };
    await this.shelf.write(OUTBOX_PREFIX + entry.id, entry);
    this.show([...this.entries.filter(({ id }) => !entry.replaces.includes(id)), entry]);
  }

  async update(id: string, progress: Partial<OutboxEntry>): Promise<void> {
    const current = this.entries.find((entry) => entry.id === id);
    if (!current) return;
    const updated = { ...current, ...progress };
    this.show(this.entries.map((entry) => (entry === current ? updated : entry)));
    await this.shelf.writeIfRoom(OUTBOX_PREFIX + id, updated);
  }

  /** On a full disk a delivered entry stays stored, as the phone's only lasting copy. Sending it again is harmless. */
  async markDelivered(entry: OutboxEntry): Promise<void> {
    this.hide(entry);
    await this.shelf.release(keysOf(entry));
  }

  /** Gives up a refused entry. A record that was never created takes its later changes with it. */
  async discard(refused: OutboxEntry): Promise<void> {
    const doomed =
      refused.op === "create"
        ? this.entries.filter((entry) => isSameRecord(entry, refused))
        : [refused];
    for (const entry of doomed.reverse()) {
      for (const key of keysOf(entry)) await this.shelf.remove(key);
      this.hide(entry);
    }
  }

  private hide({ id }: OutboxEntry): void {
    this.show(this.entries.filter((entry) => entry.id !== id));
  }

  private show(entries: OutboxEntry[]): void {
    this.state.setState({ entries: entries.sort((a, b) => a.position - b.position) });
  }
}
