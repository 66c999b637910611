import { MINUTE_MS } from "@driver-shifts/domain/calendar";
import { Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { Throttle, type ThrottleRule } from "../platform/throttle";

export const DRIVER_REQUESTS: ThrottleRule = {
  name: "requests from one driver",
  limit: 6_000,
  windowMs: MINUTE_MS,
};
const BATCHES_IN_LIMIT = 60;

interface Tally {
  unreported: number;
  wasRefused: boolean;
}

/** Counts in memory and reports to the shared throttle in batches, so that few requests pay a round trip for it. */
@Injectable()
export class DriverRateLimit {
  /** Only the stand-in changes or lifts it. */
  rule: ThrottleRule | null = DRIVER_REQUESTS;
  private readonly tallies = new LRUCache<string, Tally>({
    max: 50_000,
    memoMethod: () => ({ unreported: 0, wasRefused: false }),
  });

  constructor(private readonly throttle: Throttle) {}

  async take(driverId: string): Promise<void> {
    const { rule } = this;
    if (!rule) return;
    const tally = this.tallies.memo(driverId);
    if (tally.wasRefused) {
      await this.throttle.check(rule, driverId);
      tally.wasRefused = false;
    }
    const batch = Math.ceil(rule.limit / BATCHES_IN_LIMIT);
    tally.unreported = (tally.unreported + 1) % batch;
    if (tally.unreported > 0) return;
    await this.throttle.take(rule, driverId, batch).catch((error: unknown) => {
      tally.wasRefused = true;
      throw error;
    });
  }
}
