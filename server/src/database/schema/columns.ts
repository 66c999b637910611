import type { HasDefault, IsPrimaryKey, NotNull } from "drizzle-orm";
import {
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from "drizzle-orm/pg-core";

export function generatedId(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<"">>>> {
  return uuid().primaryKey().defaultRandom();
}

/** Milliseconds, like the wire and JavaScript, so that a stored time compares equal to the one sent. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
