import { toFils } from "@driver-shifts/domain/money";
import { Injectable } from "@nestjs/common";
import { Database, onlyRow } from "../../database/database";
import { payslips, ratings } from "../../database/schema/career";
import { toPayslip } from "../../database/to-wire";
import { CompanyPdfs } from "../../documents/company-pdfs";
import { sha256 } from "../../platform/secrets";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { requireAddressee } from "../drivers/employees";
import type * as wire from "../wire/career";
import { readMonthly, setPayslips, setRatings } from "./monthly";

function scopeOf({ driverId, month }: wire.MonthlyQuery): { driverId?: string; months?: string[] } {
  return { driverId, months: month ? [month] : undefined };
}

@Injectable()
export class MonthlyService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
    private readonly pdfs: CompanyPdfs,
  ) {}

  async listPayslips(
    { companyId }: Admin,
    query: wire.MonthlyQuery,
    database: Database = this.database,
  ): Promise<wire.CompanyPayslip[]> {
    const rows = await readMonthly({ database, companyId }, payslips, scopeOf(query));
    return rows.map((row) => {
      const { driverId, driverName, companyPdfSha256 } = row;
      return { ...toPayslip(row), driverId, driverName, ownPdf: companyPdfSha256 !== null };
    });
  }

  setPayslip(admin: Admin, given: wire.NewPayslip, pdf?: Buffer): Promise<wire.CompanyPayslip> {
    const { driverId, month, netKwd } = given;
    const companyPdfSha256 = pdf && sha256(pdf);
    return this.changes.make(admin, async (change) => {
      await requireAddressee(change, driverId, pdf);
      await setPayslips(change, [{ driverId, month, netFils: toFils(netKwd), companyPdfSha256 }]);
      const payslip = onlyRow(await this.listPayslips(admin, given, change.database));
      if (pdf) await this.pdfs.store(payslip.pdfKey, pdf);
      return payslip;
    });
  }

  listRatings(
    { companyId }: Admin,
    query: wire.MonthlyQuery,
    database: Database = this.database,
  ): Promise<wire.CompanyRating[]> {
    return readMonthly({ database, companyId }, ratings, scopeOf(query));
  }

  setRating(admin: Admin, rating: wire.NewRating): Promise<wire.CompanyRating> {
    return this.changes.make(admin, async (change) => {
      await requireAddressee(change, rating.driverId, rating.comment);
      await setRatings(change, [rating]);
      return onlyRow(await this.listRatings(admin, rating, change.database));
    });
  }
}
