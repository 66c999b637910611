import { Get, Query } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../../database/database";
import { pageClauses } from "../../database/paging";
import { adminKeys, auditLog } from "../../database/schema/admin";
import { Answers } from "../../http/openapi";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { matching } from "../owned";
import {
  auditEntrySchema,
  auditQuerySchema,
  type AuditEntry,
  type AuditQuery,
} from "../wire/access";

@AdminController("Audit log")
export class AuditController {
  constructor(private readonly database: Database) {}

  @Get("audit")
  @Answers(auditEntrySchema.array(), "List the company's changes")
  async list(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
  ): Promise<AuditEntry[]> {
    const owner = eq(auditLog.companyId, companyId);
    const filter = matching(auditLog.subjectId, query.subjectId);
    const list = { table: auditLog, time: auditLog.createdAt, owner, filter };
    const { where, orderBy, limit } = await pageClauses(this.database, list, query);
    const rows = await this.database
      .select({ entry: auditLog, keyName: adminKeys.name })
      .from(auditLog)
      .leftJoin(adminKeys, eq(adminKeys.id, auditLog.keyId))
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
    return rows.map(({ entry: { companyId, createdAt, ...entry }, keyName }) => ({
      ...entry,
      keyName,
      createdAt: createdAt.toISOString(),
    }));
  }
}
