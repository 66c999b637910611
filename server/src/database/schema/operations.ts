import { sql } from "drizzle-orm";
import { boolean, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

/** Every change that a phone has delivered, kept so that a repeat is known however late it comes. */
export const operations = pgTable(
  "operations",
  {
    driverId: uuid().notNull(),
    /** What was changed, such as `shift/<id>` or `consent`. */
    subject: text().notNull(),
    key: text().notNull(),
    /** The first that was heard of a record. It outlives the record, so a deleted one cannot return. */
    isFirst: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.driverId, table.subject, table.key] }),
    uniqueIndex("operations_one_first_per_record")
      .on(table.driverId, table.subject)
      .where(sql`${table.isFirst}`),
  ],
);
