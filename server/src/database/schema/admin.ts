import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { generatedId, instant } from "./columns";
import { companies, invitations } from "./people";
import { shifts } from "./shifts";

const ofCompany = {
  id: generatedId(),
  companyId: uuid()
    .notNull()
    .references(() => companies.id),
  createdAt: instant().notNull(),
};

/** One for each administrator. A revoked key stays, because the audit log names it. */
export const adminKeys = pgTable(
  "admin_keys",
  {
    ...ofCompany,
    name: text().notNull(),
    secretHash: text().notNull().unique(),
    revokedAt: instant(),
  },
  (table) => [index("admin_keys_by_company").on(table.companyId)],
);

/** Ids, figures and fixed words only. Erasure leaves these rows alone, so none may identify a person. */
export type AuditDetails = Record<string, string | number | boolean | string[] | null | undefined>;

export const auditLog = pgTable(
  "audit_log",
  {
    ...ofCompany,
    /** Null when the operator acted. */
    keyId: uuid().references(() => adminKeys.id),
    action: text().notNull(),
    subjectId: uuid(),
    details: jsonb().$type<AuditDetails>().notNull(),
  },
  (table) => [
    index("audit_log_by_company").on(table.companyId, table.createdAt, table.id),
    index("audit_log_by_subject").on(table.subjectId),
  ],
);

/** What the driver reported, for each of a shift's readings that the company has corrected. */
export const reportedReadings = pgTable("reported_readings", {
  shiftId: uuid()
    .primaryKey()
    .references(() => shifts.id),
  reportedStartKm: integer(),
  reportedEndKm: integer(),
});

/** Keeps an old file from inviting a lost SIM. Erasure removes these rows with the driver's invitation. */
export const replacedPhones = pgTable(
  "replaced_phones",
  {
    driverId: uuid()
      .notNull()
      .references(() => invitations.driverId, { onDelete: "cascade" }),
    phone: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.driverId, table.phone] })],
);
