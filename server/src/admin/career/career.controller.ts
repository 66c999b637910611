import { DAY_MS } from "@driver-shifts/domain/calendar";
import { pageQuerySchema, type PageQuery } from "@driver-shifts/domain/wire/values";
import { Body, Get, Post, Put, Query, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import { refusal } from "../../http/api-error";
import { Answers } from "../../http/openapi";
import { MEGABYTE } from "../../imports/limits";
import { Throttle } from "../../platform/throttle";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { TakesFile, uploadedFile } from "../files";
import * as wire from "../wire/career";
import { CertificatesService } from "./certificates.service";
import { MonthlyService } from "./monthly.service";
import { OffersService } from "./offers.service";

const MAX_PDF_BYTES = 10 * MEGABYTE;
/** A large company's whole payroll, yet too little for one key to fill the disk. */
const DAILY_PDFS = {
  name: "kilobytes of PDFs from one company",
  limit: 5_000_000,
  windowMs: DAY_MS,
};

@AdminController("Pay and career")
export class CompanyCareerController {
  constructor(
    private readonly monthly: MonthlyService,
    private readonly certificates: CertificatesService,
    private readonly offers: OffersService,
    private readonly throttle: Throttle,
  ) {}

  @Get("payslips")
  @Answers(wire.companyPayslipSchema.array(), "List a month's or a driver's payslips")
  listPayslips(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.monthlyQuerySchema }) query: wire.MonthlyQuery,
  ): Promise<wire.CompanyPayslip[]> {
    return this.monthly.listPayslips(admin, query);
  }

  @Put("payslips")
  @Answers(wire.companyPayslipSchema, "Issue or replace a payslip")
  setPayslip(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newPayslipSchema }) payslip: wire.NewPayslip,
  ): Promise<wire.CompanyPayslip> {
    return this.monthly.setPayslip(admin, payslip);
  }

  @Put("payslips/pdf")
  @TakesFile(`A PDF of up to ${MAX_PDF_BYTES / MEGABYTE} MB.`)
  @Answers(wire.companyPayslipSchema, "Issue or replace a payslip, with the company's own PDF")
  async setPayslipWithPdf(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.newPayslipSchema }) payslip: wire.NewPayslip,
    @Req() request: FastifyRequest,
  ): Promise<wire.CompanyPayslip> {
    const pdf = await uploadedFile(request, MAX_PDF_BYTES);
    if (pdf.indexOf("%PDF-") !== 0) {
      throw refusal("invalid_input", "The file is not a PDF.", { field: "file" });
    }
    await this.throttle.take(DAILY_PDFS, admin.companyId, Math.ceil(pdf.length / 1000));
    return this.monthly.setPayslip(admin, payslip, pdf);
  }

  @Get("ratings")
  @Answers(wire.companyRatingSchema.array(), "List a month's or a driver's ratings")
  listRatings(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.monthlyQuerySchema }) query: wire.MonthlyQuery,
  ): Promise<wire.CompanyRating[]> {
    return this.monthly.listRatings(admin, query);
  }

  @Put("ratings")
  @Answers(wire.companyRatingSchema, "Give or replace a month's rating")
  setRating(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newRatingSchema }) rating: wire.NewRating,
  ): Promise<wire.CompanyRating> {
    return this.monthly.setRating(admin, rating);
  }

  @Get("certificates")
  @Answers(wire.companyCertificateSchema.array(), "List the certificates that the company issued")
  listCertificates(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.certificateQuerySchema }) query: wire.CertificateQuery,
  ): Promise<wire.CompanyCertificate[]> {
    return this.certificates.list(admin, query);
  }

  @Post("certificates")
  @Answers(wire.companyCertificateSchema, "Issue an experience certificate")
  issueCertificate(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newCertificateSchema }) certificate: wire.NewCertificate,
  ): Promise<wire.CompanyCertificate> {
    return this.certificates.issue(admin, certificate);
  }

  @Get("offers")
  @Answers(wire.sentOfferSchema.array(), "List the offers sent, and who has accepted")
  listOffers(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<wire.SentOffer[]> {
    return this.offers.list(admin, page);
  }

  @Post("offers")
  @Answers(wire.sentOfferSchema, "Send an offer to other companies' consenting drivers")
  sendOffer(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newOfferSchema }) offer: wire.NewOffer,
  ): Promise<wire.SentOffer> {
    return this.offers.send(admin, offer);
  }
}
