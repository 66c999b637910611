import { z } from "zod";
import { day, id, instant, kwd, month, name, text } from "./values";

export const payslipSchema = z.object({ id, month, netKwd: kwd, pdfKey: z.string() });
export type Payslip = z.output<typeof payslipSchema>;

export const ratingSchema = z.object({ month, score: z.int().min(1).max(5), comment: text });
export type Rating = z.output<typeof ratingSchema>;

export const VERIFICATION_CODE_LENGTH = 10;

export const certificateSchema = z.object({
  id,
  fullName: name,
  companyName: name,
  role: name,
  fromDate: day,
  toDate: day,
  verificationCode: z.string().length(VERIFICATION_CODE_LENGTH),
  verificationUrl: z.string(),
  pdfKey: z.string(),
});
export type Certificate = z.output<typeof certificateSchema>;

export const OFFER_STATUSES = ["new", "accepted", "declined"] as const;

export const jobOfferSchema = z.object({
  id,
  companyName: name,
  role: name,
  salaryKwd: kwd,
  message: text,
  status: z.enum(OFFER_STATUSES),
  createdAt: instant,
  expiresAt: instant,
});
export type JobOffer = z.output<typeof jobOfferSchema>;

/** The one status that is the driver's to set. */
export const offerAnswerSchema = z.object({ id, status: z.enum(["accepted", "declined"]) });
export type OfferAnswer = z.output<typeof offerAnswerSchema>;
