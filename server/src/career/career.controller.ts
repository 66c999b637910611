import {
  certificateSchema,
  jobOfferSchema,
  payslipSchema,
  ratingSchema,
  type Certificate,
  type JobOffer,
  type Payslip,
  type Rating,
} from "@driver-shifts/domain/wire/career";
import { Controller, Get } from "@nestjs/common";
import { desc, eq, gt, ne, or } from "drizzle-orm";
import { Database } from "../database/database";
import { certificates, jobOffers, payslips, ratings, vacancies } from "../database/schema/career";
import { toCertificate, toPayslip, toRating } from "../database/to-wire";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { Answers } from "../http/openapi";
import { Clock } from "../platform/clock";
import { Site } from "../platform/site";
import { readOffers } from "./offers";

@Controller()
export class CareerController {
  constructor(
    private readonly database: Database,
    private readonly site: Site,
    private readonly clock: Clock,
  ) {}

  @Get("payslips")
  @Answers(payslipSchema.array(), "The driver's payslips, newest first")
  async payslips(@CurrentDriver() { driverId }: SignedInDriver): Promise<Payslip[]> {
    const own = this.database.select().from(payslips).where(eq(payslips.driverId, driverId));
    return (await own.orderBy(desc(payslips.month))).map(toPayslip);
  }

  @Get("ratings")
  @Answers(ratingSchema.array(), "The driver's monthly ratings, newest first")
  async ratings(@CurrentDriver() { driverId }: SignedInDriver): Promise<Rating[]> {
    const own = this.database.select().from(ratings).where(eq(ratings.driverId, driverId));
    return (await own.orderBy(desc(ratings.month))).map(toRating);
  }

  @Get("certificates")
  @Answers(certificateSchema.array(), "The person's certificates from every employer")
  async certificates(@CurrentDriver() { personId }: SignedInDriver): Promise<Certificate[]> {
    const rows = await this.database
      .select()
      .from(certificates)
      .where(eq(certificates.personId, personId))
      .orderBy(desc(certificates.toDate), desc(certificates.id));
    return rows.map((row) => toCertificate(row, this.site));
  }

  @Get("job-offers")
  @Answers(jobOfferSchema.array(), "Open and answered job offers; none without consent")
  offers(@CurrentDriver() { personId }: SignedInDriver): Promise<JobOffer[]> {
    const isAnswered = ne(jobOffers.status, "new");
    const isOpen = gt(vacancies.expiresAt, this.clock.now());
    return readOffers(this.database, personId, or(isAnswered, isOpen));
  }
}
