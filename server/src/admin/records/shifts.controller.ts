import { Body, Get, Post, Query, type StreamableFile } from "@nestjs/common";
import { arrayContains, sql } from "drizzle-orm";
import { Database } from "../../database/database";
import { photos } from "../../database/schema/records";
import { shifts } from "../../database/schema/shifts";
import { notFound } from "../../http/api-error";
import { attachment } from "../../http/attachment";
import { Answers } from "../../http/openapi";
import { MediaFolder } from "../../platform/media-folder";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { AnswersFile } from "../files";
import { IdParam, matching, requireOwned } from "../owned";
import * as wire from "../wire/records";
import { INSPECTIONS, SHIFTS } from "./kinds";
import { OdometerService } from "./odometer.service";
import { readRecord, readRecords } from "./reading";

@AdminController("Shifts")
export class CompanyShiftsController {
  constructor(
    private readonly database: Database,
    private readonly odometer: OdometerService,
    private readonly media: MediaFolder,
  ) {}

  @Get("shifts")
  @Answers(wire.companyShiftSchema.array(), "List shifts, with their photos and flags")
  list(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: wire.shiftQuerySchema }) query: wire.ShiftQuery,
  ): Promise<wire.CompanyShift[]> {
    const { status, flag } = query;
    return readRecords(
      { database: this.database, companyId },
      SHIFTS,
      query,
      matching(shifts.status, status),
      flag && sql`${shifts.flags} <> '{}'`,
      flag && flag !== "any" ? arrayContains(shifts.flags, [flag]) : undefined,
    );
  }

  @Get("shifts/:id")
  @Answers(wire.companyShiftSchema, "Read one shift")
  read(@CurrentAdmin() { companyId }: Admin, @IdParam() id: string): Promise<wire.CompanyShift> {
    return readRecord({ database: this.database, companyId }, SHIFTS, id);
  }

  @Post("shifts/:id/odometer/acceptance")
  @Answers(wire.companyShiftSchema, "Accept a shift's readings, raising the vehicle's")
  accept(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.odometerAcceptanceSchema }) { odometerKm }: wire.OdometerAcceptance,
  ): Promise<wire.CompanyShift> {
    return this.odometer.accept(admin, id, odometerKm);
  }

  @Post("shifts/:id/odometer/correction")
  @Answers(wire.companyShiftSchema, "Correct a shift's readings, keeping the driver's")
  correct(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.odometerCorrectionSchema }) correction: wire.OdometerCorrection,
  ): Promise<wire.CompanyShift> {
    return this.odometer.correct(admin, id, correction);
  }

  @Get("inspections")
  @Answers(wire.companyInspectionSchema.array(), "List inspections")
  listInspections(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: wire.recordQuerySchema }) query: wire.RecordQuery,
  ): Promise<wire.CompanyInspection[]> {
    return readRecords({ database: this.database, companyId }, INSPECTIONS, query);
  }

  @Get("photos/:id")
  @AnswersFile("image/*", "Fetch a photo that one of the company's drivers took")
  async photo(
    @CurrentAdmin() { companyId }: Admin,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    const books = { database: this.database, companyId };
    const { contentType } = await requireOwned(books, photos, id, "The photo");
    const file = await this.media.read(id);
    if (!file) throw notFound("The photo");
    return attachment(id, contentType, file);
  }
}
