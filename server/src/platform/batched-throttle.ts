import { LRUCache } from "lru-cache";
import type { Throttle, ThrottleRule } from "./throttle";

const BATCHES_IN_LIMIT = 60;

interface Tally {
  unreported: number;
  wasRefused: boolean;
}

/** Counts in memory and reports to the shared throttle in batches, so that few requests pay a round trip for it. */
export class BatchedThrottle {
  private readonly tallies = new LRUCache<string, Tally>({
    max: 50_000,
    memoMethod: () => ({ unreported: 0, wasRefused: false }),
  });

  constructor(
    private readonly throttle: Throttle,
    /** Only the stand-in changes or lifts it. */
    public rule: ThrottleRule | null,
  ) {}

  async take(key: string, amount = 1): Promise<void> {
    const { rule } = this;
    if (!rule) return;
    const tally = this.tallies.memo(key);
    if (tally.wasRefused) {
      await this.throttle.check(rule, key);
      tally.wasRefused = false;
    }
    const batch = (tally.unreported += amount);
    if (batch < rule.limit / BATCHES_IN_LIMIT) return;
    tally.unreported = 0;
    await this.throttle.take(rule, key, batch).catch((error: unknown) => {
      tally.wasRefused = true;
      throw error;
    });
  }
}
