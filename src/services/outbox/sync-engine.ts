import { backoffMs, MAX_ATTEMPTS } from "@driver-shifts/domain/backoff";
import type { PhotoRef } from "@driver-shifts/domain/wire/photo";
import pLimit from "p-limit";
import type { Clock } from "../ports";
import { nextInLanes, type OutboxEntry } from "./entry";
import type { Outbox } from "./outbox";

const PHOTOS_AT_ONCE = 3;
const RECORDS_AT_ONCE = 3;
const DEFERRED_WAIT_MS = 30_000;

export type Setback =
  /** The server said no. `record` is its own copy, if it has one. */
  | { result: "refused"; reason: string; record?: unknown }
  /** Tried and not delivered: this costs an attempt. */
  | { result: "failed"; reason: string }
  /** Not really tried, for want of a connection or a session: this costs none. */
  | { result: "deferred" };

export type Outcome<Value> = { result: "delivered"; value: Value } | Setback;

export interface Courier {
  canTry(): boolean;
  /** Gives the photo's remote key. */
  upload(photo: PhotoRef): Promise<Outcome<string>>;
  /** Gives the server's copy of the record. */
  deliver(entry: OutboxEntry): Promise<Outcome<unknown>>;
}

export interface SyncListener {
  /** Awaited before the entry leaves the outbox, so that the record is always in one place or the other. */
  received(entry: OutboxEntry, record: unknown): Promise<void>;
  idle(): void;
}

/** Empties an outbox: photos first, each lane in order, lanes side by side. It knows no kind of record. */
export class SyncEngine {
  private readonly lanes = new Map<string, Promise<void>>();
  private readonly uploads = new Map<string, Promise<Outcome<string>>>();
  private readonly photoTurn = pLimit(PHOTOS_AT_ONCE);
  private readonly recordTurn = pLimit(RECORDS_AT_ONCE);
  private cancelTimer: (() => void) | undefined;
  private deferred = false;
  private stopped = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly courier: Courier,
    private readonly clock: Clock,
    private readonly listener: SyncListener,
  ) {}

  /** Sends what is due, and resolves when nothing more can be sent. */
  async run({ skipWaits = false } = {}): Promise<void> {
    this.deferred = false;
    for (const entry of this.ready()) {
      if (skipWaits || this.waitMs(entry) === 0) this.startLane(entry.lane);
    }
    this.setTimer();
    while (this.lanes.size > 0) await Promise.all(this.lanes.values());
  }

  async retry({ id }: OutboxEntry): Promise<void> {
    await this.outbox.update(id, { state: "queued", attempts: 0, nextTryAt: 0, reason: null });
    await this.run();
  }

  /** After this the engine writes nothing more, so that the same storage can be opened again. */
  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private mayTry(): boolean {
    return !this.stopped && this.courier.canTry();
  }

  private ready(): OutboxEntry[] {
    if (!this.mayTry()) return [];
    return nextInLanes(this.outbox.entries.filter(({ lane }) => !this.lanes.has(lane)));
  }

  private waitMs({ nextTryAt, attempts }: OutboxEntry): number {
    const wait = nextTryAt - this.clock.now();
    // A wait longer than its back-off means that the clock was set back.
    return wait > backoffMs(attempts) ? 0 : Math.max(0, wait);
  }

  private setTimer(): void {
    this.cancelTimer?.();
    const waits = this.ready().map((entry) => this.waitMs(entry));
    if (waits.length === 0) return;
    const wait = this.deferred ? DEFERRED_WAIT_MS : Math.min(...waits);
    this.cancelTimer = this.clock.after(wait, () => void this.run());
  }

  private startLane(lane: string): void {
    const finished = this.drain(lane)
      // Whatever broke, the entry is still there, and must not be sent again in a tight loop.
      .catch(() => void (this.deferred = true))
      .then(() => {
        this.lanes.delete(lane);
        this.setTimer();
        if (this.lanes.size === 0 && !this.stopped) this.listener.idle();
      });
    this.lanes.set(lane, finished);
  }

  private async drain(lane: string): Promise<void> {
    const inLane = (): OutboxEntry[] => this.outbox.entries.filter((entry) => entry.lane === lane);
    // Later entries wait their turn, but their photos need not.
    for (const entry of inLane()) void this.uploadPhotos(entry);
    for (let [entry] = nextInLanes(inLane()); entry; [entry] = nextInLanes(inLane())) {
      const { remoteKeys, setback } = await this.uploadPhotos(entry);
      const ready = { ...entry, remoteKeys };
      const outcome =
        setback ?? (await this.recordTurn(() => this.attempt(() => this.courier.deliver(ready))));
      if (this.stopped) return;
      if (outcome.result !== "delivered") return this.noteSetback(ready, outcome);
      await this.listener.received(entry, outcome.value);
      if (this.stopped) return;
      await this.outbox.markDelivered(entry);
    }
  }

  private async attempt<Value>(send: () => Promise<Outcome<Value>>): Promise<Outcome<Value>> {
    if (this.deferred || !this.mayTry()) return { result: "deferred" };
    const outcome = await send().catch((): Setback => ({ result: "failed", reason: "device" }));
    if (outcome.result === "deferred") this.deferred = true;
    return outcome;
  }

  private async uploadPhotos(
    entry: OutboxEntry,
  ): Promise<{ remoteKeys: Record<string, string>; setback?: Setback }> {
    const remoteKeys = { ...entry.remoteKeys };
    let setback: Setback | undefined;
    const missing = entry.photos.filter(({ photoId }) => !(photoId in remoteKeys));
    await Promise.all(
      missing.map(async (photo) => {
        const upload =
          this.uploads.get(photo.photoId) ??
          this.photoTurn(() => this.attempt(() => this.courier.upload(photo)));
        this.uploads.set(photo.photoId, upload);
        const outcome = await upload;
        if (outcome.result === "delivered") {
          remoteKeys[photo.photoId] = outcome.value;
        } else {
          this.uploads.delete(photo.photoId);
          setback ??= outcome;
        }
      }),
    );
    return { remoteKeys, setback };
  }

  private async noteSetback(entry: OutboxEntry, setback: Setback): Promise<void> {
    if (setback.result === "deferred") return;
    const { reason } = setback;
    if (setback.result === "refused") {
      if (setback.record !== undefined) await this.listener.received(entry, setback.record);
      // The refusal may be of a photo that the server no longer has.
      for (const { photoId } of entry.photos) this.uploads.delete(photoId);
      if (!this.stopped)
        await this.outbox.update(entry.id, { state: "refused", reason, remoteKeys: {} });
    } else {
      const attempts = entry.attempts + 1;
      await this.outbox.update(entry.id, {
        state: attempts < MAX_ATTEMPTS ? "queued" : "failed",
        reason,
        attempts,
        nextTryAt: this.clock.now() + backoffMs(attempts),
        remoteKeys: entry.remoteKeys,
      });
    }
  }
}
