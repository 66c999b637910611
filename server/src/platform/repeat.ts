import { loggable, type Log } from "./log";

interface Schedule {
  name: string;
  everyMs: number;
  logger: Log | undefined;
}

/** Runs a job on a timer, never twice at once. The result stops it, and waits for a run under way. */
export function repeat(
  { name, everyMs, logger }: Schedule,
  job: () => Promise<unknown>,
): () => Promise<void> {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch((error: unknown) =>
        logger?.error({ job: name, ...loggable(error) }, "Timed job failed"),
      )
      .finally(() => (running = undefined));
  }, everyMs).unref();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
