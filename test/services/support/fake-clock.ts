import type { Clock } from "@/services/ports";

/** As on a phone, timers count time that passes, and setting the clock does not move them. */
export class FakeClock implements Clock {
  /** Near the server's time, and on the minute, so that minutes turn at the same points in each run. */
  private origin = new Date().setSeconds(0, 0);
  private elapsed = 0;
  readonly timers = new Set<{ at: number; action: () => void }>();

  now(): number {
    return this.origin + this.elapsed;
  }

  after(ms: number, action: () => void): () => void {
    const timer = { at: this.elapsed + ms, action };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  jump(ms: number): void {
    this.origin += ms;
  }

  /** Lets time pass, with `between` after each timer that falls due. */
  async pass(ms: number, between: () => Promise<unknown>): Promise<void> {
    const end = this.elapsed + ms;
    for (let atOneInstant = 0; atOneInstant < 1000; atOneInstant += 1) {
      const [timer] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (timer?.at !== this.elapsed) atOneInstant = 0;
      this.elapsed = timer?.at ?? end;
      if (!timer) return;
      this.timers.delete(timer);
      timer.action();
      await between();
    }
    throw new Error("The app is spinning on a timer.");
  }
}
