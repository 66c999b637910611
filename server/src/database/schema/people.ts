import { LANGUAGES, THEMES } from "@driver-shifts/domain/wire/driver";
import { isNotNull, isNull } from "drizzle-orm";
import { boolean, date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { generatedId, instant } from "./columns";

export const companies = pgTable("companies", {
  id: generatedId(),
  name: text().notNull(),
  /** Renewed whenever the zones change, which tells every instance to read them again. */
  zonesRevision: uuid().notNull().defaultRandom(),
  createdAt: instant().notNull().defaultNow(),
});

/** What stays with somebody from one employer to the next. Erasure deletes the row. */
export const people = pgTable(
  "people",
  {
    id: generatedId(),
    phone: text().notNull().unique(),
    language: text({ enum: LANGUAGES }).notNull().default("en"),
    theme: text({ enum: THEMES }).notNull().default("system"),
    offersConsent: boolean().notNull().default(false),
    deletionRequestedAt: instant(),
  },
  (table) => [
    index("people_awaiting_erasure")
      .on(table.deletionRequestedAt)
      .where(isNotNull(table.deletionRequestedAt)),
  ],
);

/** One employment. It is tied to a person from activation until erasure, which also blanks the name and phone. */
export const drivers = pgTable(
  "drivers",
  {
    id: generatedId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    personId: uuid().references(() => people.id, { onDelete: "set null" }),
    fullName: text().notNull(),
    phone: text(),
    /** The company's guess, used for the invitation. */
    invitationLanguage: text({ enum: LANGUAGES }).notNull().default("en"),
    residencyExpiry: date(),
    licenceExpiry: date(),
    createdAt: instant().notNull().defaultNow(),
    activatedAt: instant(),
    endedAt: instant(),
  },
  (table) => [
    uniqueIndex("drivers_one_employment_per_company")
      .on(table.companyId, table.phone)
      .where(isNull(table.endedAt)),
    index("drivers_by_company").on(table.companyId, table.createdAt, table.id),
    index("drivers_by_person").on(table.personId),
  ],
);

export const invitations = pgTable("invitations", {
  driverId: uuid()
    .primaryKey()
    .references(() => drivers.id),
  codeHash: text().notNull().unique(),
  expiresAt: instant().notNull(),
  usedAt: instant(),
});
