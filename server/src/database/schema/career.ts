import { OFFER_STATUSES } from "@driver-shifts/domain/wire/career";
import { date, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { generatedId, instant } from "./columns";
import { companies, drivers, people } from "./people";

export const payslips = pgTable(
  "payslips",
  {
    id: generatedId(),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    month: text().notNull(),
    netFils: integer().notNull(),
    /** Renewed when the payslip changes, since phones keep a fetched PDF by its key. */
    pdfKey: uuid().notNull().unique().defaultRandom(),
    /** Set when the company gave its own PDF; otherwise one is made on request. */
    companyPdfSha256: text(),
  },
  (table) => [unique("payslips_one_per_month").on(table.driverId, table.month)],
);

export const ratings = pgTable(
  "ratings",
  {
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    month: text().notNull(),
    score: integer().notNull(),
    comment: text().notNull().default(""),
  },
  (table) => [primaryKey({ columns: [table.driverId, table.month] })],
);

/** Belongs to the person, and keeps the names as they were when it was issued. */
export const certificates = pgTable(
  "certificates",
  {
    id: generatedId(),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    driverId: uuid()
      .notNull()
      .references(() => drivers.id),
    fullName: text().notNull(),
    companyName: text().notNull(),
    role: text().notNull(),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    verificationCode: text().notNull().unique(),
    pdfKey: uuid().notNull().unique().defaultRandom(),
  },
  (table) => [
    index("certificates_by_person").on(table.personId),
    index("certificates_by_driver").on(table.driverId),
  ],
);

/** What a company sends once; each consenting driver gets a job offer from it. */
export const vacancies = pgTable("vacancies", {
  id: generatedId(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  role: text().notNull(),
  salaryFils: integer().notNull(),
  message: text().notNull().default(""),
  createdAt: instant().notNull().defaultNow(),
  expiresAt: instant().notNull(),
});

export const jobOffers = pgTable(
  "job_offers",
  {
    id: generatedId(),
    vacancyId: uuid()
      .notNull()
      .references(() => vacancies.id),
    personId: uuid()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    status: text({ enum: OFFER_STATUSES }).notNull().default("new"),
  },
  (table) => [
    unique("job_offers_one_per_person").on(table.personId, table.vacancyId),
    index("job_offers_by_vacancy").on(table.vacancyId),
  ],
);
