import { Injectable, type StreamableFile } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Readable } from "node:stream";
import { Database } from "../database/database";
import { certificates, payslips } from "../database/schema/career";
import { toCertificate, toPayslip } from "../database/to-wire";
import { readDriver } from "../driver/read-driver";
import type { SignedInDriver } from "../http/access";
import { attachment } from "../http/attachment";
import { Site } from "../platform/site";
import { CompanyPdfs } from "./company-pdfs";
import { certificateSheet, payslipSheet, type Sheet } from "./sheets";
import { Typesetter } from "./typesetter";

const PDF = "application/pdf";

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
      return file && attachment(key, PDF, file);
    }
    const { fullName, companyName, language } = await readDriver(this.database, signedIn);
    return this.typeset(
      key,
      payslipSheet({ ...toPayslip(payslip), fullName, companyName }, language),
    );
  }

  private async certificate(signedIn: SignedInDriver, key: string): Promise<StreamableFile | null> {
    const [certificate] = await this.database
      .select()
      .from(certificates)
      .where(and(eq(certificates.pdfKey, key), eq(certificates.personId, signedIn.personId)));
    if (!certificate) return null;
    const { language } = await readDriver(this.database, signedIn);
    return this.typeset(key, certificateSheet(toCertificate(certificate, this.site), language));
  }

  private async typeset(key: string, sheet: Sheet): Promise<StreamableFile> {
    const pdf = await this.typesetter.toPdf(sheet);
    return attachment(key, PDF, { stream: Readable.from([pdf]), bytes: pdf.length });
  }
}
