import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { generatedId, instant } from "./columns";
import { drivers, people } from "./people";

/** One sign-in on one phone. Ending it deletes the row. */
export const sessions = pgTable(
  "sessions",
  {
    id: generatedId(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    companyId: uuid().notNull(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    secretHash: text().notNull().unique(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("sessions_by_driver").on(table.driverId),
    index("sessions_by_person").on(table.personId),
  ],
);

export const CODE_PURPOSES = ["sign_in", "deletion"] as const;

export const oneTimeCodes = pgTable(
  "one_time_codes",
  {
    phoneHash: text().notNull(),
    purpose: text({ enum: CODE_PURPOSES }).notNull(),
    /** What else the code confirms, such as one invitation. Empty for the number alone. */
    subject: text().notNull(),
    codeHash: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneHash, table.purpose, table.subject] })],
);

export const throttles = pgTable("throttles", {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
