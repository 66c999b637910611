import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { VERIFICATION_CODE_LENGTH } from "@driver-shifts/domain/wire/career";
import { Injectable } from "@nestjs/common";
import { and, desc, eq, getTableColumns } from "drizzle-orm";
import { Database, onlyRow } from "../../database/database";
import { certificates } from "../../database/schema/career";
import { drivers } from "../../database/schema/people";
import { toCertificate } from "../../database/to-wire";
import { refusal } from "../../http/api-error";
import { randomCode } from "../../platform/secrets";
import { Site } from "../../platform/site";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { changedFields } from "../bulk";
import { conflict } from "../conflict";
import { requireDriver } from "../drivers/employees";
import { matching } from "../owned";
import type { CertificateQuery, CompanyCertificate, NewCertificate } from "../wire/career";

@Injectable()
export class CertificatesService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
    private readonly site: Site,
  ) {}

  /** Only those that this company issued: the person's others are theirs to show. */
  async list({ companyId }: Admin, { driverId }: CertificateQuery): Promise<CompanyCertificate[]> {
    const rows = await this.database
      .select(getTableColumns(certificates))
      .from(certificates)
      .innerJoin(drivers, eq(drivers.id, certificates.driverId))
      .where(and(eq(drivers.companyId, companyId), matching(drivers.id, driverId)))
      .orderBy(desc(certificates.toDate));
    return rows.map((row) => this.toWire(row));
  }

  /** Asking again for the same certificate gives the first one. */
  issue(admin: Admin, given: NewCertificate): Promise<CompanyCertificate> {
    return this.changes.make(admin, async (change) => {
      const { database, companyName, now, audit } = change;
      const { personId, activatedAt, fullName } = await requireDriver(change, given.driverId);
      if (!personId || !activatedAt) {
        throw conflict("not_activated", "The driver has no account to keep a certificate in.");
      }
      if (given.toDate > kuwaitDay(now)) {
        const message = "A certificate cannot vouch for days that are still to come.";
        throw refusal("invalid_input", message, { field: "toDate" });
      }
      const wanted = { ...given, personId, fullName, companyName };
      const held = await database
        .select()
        .from(certificates)
        .where(eq(certificates.personId, personId));
      const same = held.find((certificate) => changedFields(certificate, wanted).length === 0);
      if (same) return this.toWire(same);
      const row = await database
        .insert(certificates)
        .values({ ...wanted, verificationCode: randomCode(VERIFICATION_CODE_LENGTH) })
        .returning()
        .then(onlyRow);
      audit("certificate.issue", row.id, { driverId: row.driverId });
      return this.toWire(row);
    });
  }

  private toWire(row: typeof certificates.$inferSelect): CompanyCertificate {
    return { ...toCertificate(row, this.site), driverId: row.driverId };
  }
}
