import { id, instant, name, pageQuerySchema } from "@driver-shifts/domain/wire/values";
import { z } from "zod";

export const newKeySchema = z.strictObject({ name: name.describe("Who will hold the key.") });
export type NewKey = z.output<typeof newKeySchema>;

export const keySchema = z.object({ id, name, createdAt: instant, revokedAt: instant.nullable() });
export type Key = z.output<typeof keySchema>;

export const issuedKeySchema = keySchema.extend({
  companyId: id,
  key: z.string().describe("Shown this once: the server keeps only its hash."),
});
export type IssuedKey = z.output<typeof issuedKeySchema>;

export const newCompanySchema = z.strictObject({
  name,
  keyName: name.default("First administrator"),
});
export type NewCompany = z.output<typeof newCompanySchema>;

export const companySchema = z.object({ id, name, createdAt: instant });
export type Company = z.output<typeof companySchema>;

export const foundedCompanySchema = companySchema.extend({ key: issuedKeySchema.shape.key });
export type FoundedCompany = z.output<typeof foundedCompanySchema>;

export const auditQuerySchema = pageQuerySchema.extend({ subjectId: id.optional() }).strict();
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditEntrySchema = z.object({
  id,
  createdAt: instant,
  keyId: id.nullable().describe("Null when the operator acted."),
  keyName: z.string().nullable(),
  action: z.string(),
  subjectId: id.nullable(),
  details: z.record(z.string(), z.unknown()),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;
