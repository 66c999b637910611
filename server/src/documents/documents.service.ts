import { Injectable, StreamableFile } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database } from "../database/database";
import { certificates, payslips } from "../database/schema/career";
import { toCertificate, toPayslip } from "../database/to-wire";
import { readDriver } from "../driver/read-driver";
import type { SignedInDriver } from "../http/access";
import { Site } from "../platform/site";
import { CompanyPdfs } from "./company-pdfs";
import { certificateSheet, payslipSheet, type Sheet } from "./sheets";
import { Typesetter } from "./typesetter";

const type = "application/pdf";

@Injectable()
export class DocumentsService {
  constructor(
    private readonly database: Database,
    private readonly companyPdfs: CompanyPdfs,
    private readonly typesetter: Typesetter,
    private readonly site: Site,
  ) {}

  /** Null unless the key is that of the driver's own payslip or certificate. */
  async pdfFor(driver: SignedInDriver, key: string): Promise<StreamableFile | null> {
    return (await this.payslip(driver, key)) ?? this.certificate(driver, key);
  }

  private async payslip(signedIn: SignedInDriver, key: string): Promise<StreamableFile | null> {
    const [payslip] = await this.database
      .select()
      .from(payslips)
      .where(and(eq(payslips.pdfKey, key), eq(payslips.driverId, signedIn.driverId)));
    if (!payslip) return null;
    if (payslip.companyPdfSha256) {
      const file = await this.companyPdfs.read(key);
      return file && new StreamableFile(file.stream, { type, length: file.bytes });
    }
    const { fullName, companyName, language } = await readDriver(this.database, signedIn);
    return this.typeset(payslipSheet({ ...toPayslip(payslip), fullName, companyName }, language));
  }

  private async certificate(signedIn: SignedInDriver, key: string): Promise<StreamableFile | null> {
    const [certificate] = await this.database
      .select()
      .from(certificates)
      .where(and(eq(certificates.pdfKey, key), eq(certificates.personId, signedIn.personId)));
    if (!certificate) return null;
    const { language } = await readDriver(this.database, signedIn);
    return this.typeset(certificateSheet(toCertificate(certificate, this.site), language));
  }

  private async typeset(sheet: Sheet): Promise<StreamableFile> {
    return new StreamableFile(await this.typesetter.toPdf(sheet), { type });
  }
}
