import { DrizzleQueryError } from "drizzle-orm";
import type { LogFn } from "pino";

/** The pino logger, as something that Nest can inject. */
export abstract class Log {
  abstract info: LogFn;
  abstract warn: LogFn;
  abstract error: LogFn;
}

/** An error's stack alone. Drizzle's own message lists a query's values, and so coordinates and names. */
export function loggable(error: unknown): { error: string | undefined } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return { error: cause instanceof Error ? cause.stack : String(cause) };
}
