import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { Database } from "../../database/database";
import { auditLog, type AuditDetails } from "../../database/schema/admin";
import { companies } from "../../database/schema/people";
import { CompanyPdfs } from "../../documents/company-pdfs";
import { notFound } from "../../http/api-error";
import { Clock } from "../../platform/clock";
import type { Admin } from "../access/admin.guard";
import { insertMany } from "../bulk";
import type { Books } from "../owned";

/** A transaction in one company's name. */
export interface Change extends Books {
  companyName: string;
  now: Date;
  audit: (action: `${string}.${string}`, subjectId: string | null, details?: AuditDetails) => void;
  /** Removes a replaced payslip's PDF once the change is stored. */
  discardPdf: (key: string) => void;
}

@Injectable()
export class Changes {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly pdfs: CompanyPdfs,
  ) {}

  /**
   * Stores a change and its audit rows together or not at all. A company's changes take turns,
   * across instances too, so what `work` has checked stays true until it is done.
   */
  async make<Result>(
    { companyId, keyId }: Admin,
    work: (change: Change) => Promise<Result>,
    within: Database = this.database,
  ): Promise<Result> {
    const discarded: string[] = [];
    const discardPdf = (key: string): void => void discarded.push(key);
    const outcome = await within.transaction(async (database) => {
      const [company] = await database
        .select()
        .from(companies)
        .where(eq(companies.id, companyId))
        .for("no key update");
      if (!company) throw notFound("The company");
      const now = this.clock.now();
      const rows: (typeof auditLog.$inferSelect)[] = [];
      const audit: Change["audit"] = (action, subjectId, details = {}) => {
        rows.push({
          id: randomUUID(),
          companyId,
          keyId,
          createdAt: now,
          action,
          subjectId,
          details,
        });
      };
      const result = await work({
        database,
        companyId,
        companyName: company.name,
        now,
        audit,
        discardPdf,
      });
      await insertMany(database, auditLog, rows);
      return result;
    });
    for (const key of discarded) await this.pdfs.remove(key);
    return outcome;
  }
}
