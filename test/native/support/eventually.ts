import { performance } from "node:perf_hooks";
import { setTimeout as pause } from "node:timers/promises";

const PATIENCE_MS = 30_000;

/** Waits in real time. The testing library's own wait would run the phone's clock on instead. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  for (const deadline = performance.now() + PATIENCE_MS; ; await pause(50)) {
    const isLastTry = performance.now() > deadline;
    try {
      return await check();
    } catch (error) {
      if (isLastTry) throw error;
    }
  }
}
