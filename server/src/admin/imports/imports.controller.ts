import { applyDecorators, Post, Query, Req } from "@nestjs/common";
import type { FastifyRequest } from "fastify";
import pLimit from "p-limit";
import { ApiError } from "../../http/api-error";
import { Answers } from "../../http/openapi";
import { MAX_IMPORT_BYTES, MEGABYTE } from "../../imports/limits";
import { ImportRefused } from "../../imports/problems";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { TakesFile, uploadedFile } from "../files";
import * as wire from "../wire/imports";
import { ImportsService } from "./imports.service";

const MAX_IMPORTS_UNDER_WAY = 3;

function Imports(kind: string, formats = "CSV in UTF-8, or .xlsx"): MethodDecorator {
  return applyDecorators(
    Post(`imports/${kind}`),
    TakesFile(`${formats}, of up to ${MAX_IMPORT_BYTES / MEGABYTE} MB.`),
    Answers(wire.importReportSchema, `Import ${kind}: all of the file, or none of it`),
  );
}

@AdminController("Imports")
export class ImportsController {
  /** Memory is each instance's own, so each has its own queue and counts. */
  private readonly inTurn = pLimit(1);
  private readonly underWay = new Map<FastifyRequest, string>();

  constructor(private readonly imports: ImportsService) {}

  @Imports("vehicles")
  vehicles(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.tableQuerySchema }) query: wire.TableQuery,
    @Req() request: FastifyRequest,
  ): Promise<wire.ImportReport> {
    return this.receive(admin, request, (file) => this.imports.vehicles(admin, file, query));
  }

  @Imports("drivers")
  drivers(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.driverTableQuerySchema }) query: wire.DriverTableQuery,
    @Req() request: FastifyRequest,
  ): Promise<wire.ImportReport> {
    return this.receive(admin, request, (file) => this.imports.drivers(admin, file, query));
  }

  @Imports("payslips")
  payslips(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.monthlyTableQuerySchema }) query: wire.MonthlyTableQuery,
    @Req() request: FastifyRequest,
  ): Promise<wire.ImportReport> {
    return this.receive(admin, request, (file) => this.imports.payslips(admin, file, query));
  }

  @Imports("ratings")
  ratings(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.monthlyTableQuerySchema }) query: wire.MonthlyTableQuery,
    @Req() request: FastifyRequest,
  ): Promise<wire.ImportReport> {
    return this.receive(admin, request, (file) => this.imports.ratings(admin, file, query));
  }

  @Imports("zones", "GeoJSON")
  zones(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.importQuerySchema }) query: wire.ImportQuery,
    @Req() request: FastifyRequest,
  ): Promise<wire.ImportReport> {
    return this.receive(admin, request, (file) => this.imports.zones(admin, file, query));
  }

  private async receive(
    { companyId }: Admin,
    request: FastifyRequest,
    run: (file: Buffer) => Promise<wire.ImportReport>,
  ): Promise<wire.ImportReport> {
    const ours = [...this.underWay.values()].filter((id) => id === companyId);
    if (ours.length >= MAX_IMPORTS_UNDER_WAY) {
      const message = `A company can have ${MAX_IMPORTS_UNDER_WAY} imports under way. Try again when one is done.`;
      throw new ApiError(429, "rate_limited", message);
    }
    this.underWay.set(request, companyId);
    try {
      return await this.inTurn(run, await uploadedFile(request, MAX_IMPORT_BYTES));
    } catch (error) {
      if (!(error instanceof ImportRefused)) throw error;
      const message = `Nothing was imported.\n${error.message}`;
      throw new ApiError<"import_refused">(422, "import_refused", message, {
        problems: error.problems,
      });
    } finally {
      this.underWay.delete(request);
    }
  }
}
