import { problem } from "@driver-shifts/domain/problems";
import { certificateSchema, payslipSchema, ratingSchema } from "@driver-shifts/domain/wire/career";
import { day, id, instant, kwd, month, name, text } from "@driver-shifts/domain/wire/values";
import { z } from "zod";

const forDriver = { driverId: id, driverName: z.string() };

export const monthlyQuerySchema = z
  .strictObject({ driverId: id.optional(), month: month.optional() })
  .refine((query) => query.driverId ?? query.month, {
    path: ["month"],
    error: "Name a month, a driver, or both.",
  });
export type MonthlyQuery = z.output<typeof monthlyQuerySchema>;

export const newPayslipSchema = z.strictObject({ driverId: id, month, netKwd: kwd });
export type NewPayslip = z.output<typeof newPayslipSchema>;

export const companyPayslipSchema = payslipSchema.extend({ ...forDriver, ownPdf: z.boolean() });
export type CompanyPayslip = z.output<typeof companyPayslipSchema>;

export const newRatingSchema = ratingSchema
  .extend({ driverId: id, comment: text.default("") })
  .strict();
export type NewRating = z.output<typeof newRatingSchema>;

export const companyRatingSchema = ratingSchema.extend(forDriver);
export type CompanyRating = z.output<typeof companyRatingSchema>;

export const newCertificateSchema = z
  .strictObject({ driverId: id, role: name, fromDate: day, toDate: day })
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    path: ["toDate"],
    error: problem("dates_reversed"),
  });
export type NewCertificate = z.output<typeof newCertificateSchema>;

export const certificateQuerySchema = z.strictObject({ driverId: id.optional() });
export type CertificateQuery = z.output<typeof certificateQuerySchema>;

export const companyCertificateSchema = certificateSchema.extend({ driverId: id });
export type CompanyCertificate = z.output<typeof companyCertificateSchema>;

export const newOfferSchema = z.strictObject({
  id: id.optional().describe("Chosen by the caller, so that a repeated call sends it once."),
  role: name,
  salaryKwd: kwd,
  message: text.default(""),
  expiresAt: instant,
});
export type NewOffer = z.output<typeof newOfferSchema>;

/** It has no count of recipients or refusals: one taken before and after a driver left would show their consent. */
export const sentOfferSchema = z.object({
  ...newOfferSchema.shape,
  id,
  createdAt: instant,
  acceptedBy: z.array(z.object({ fullName: z.string(), phone: z.string() })),
});
export type SentOffer = z.output<typeof sentOfferSchema>;
