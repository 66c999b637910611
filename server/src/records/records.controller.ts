import {
  cashBalanceSchema,
  CUSTODY_KINDS,
  custodyItemSchema,
  type CashBalance,
  type CustodyItem,
} from "@driver-shifts/domain/wire/custody";
import { faultReportSchema, type FaultReport } from "@driver-shifts/domain/wire/fault";
import { inspectionSchema, type Inspection } from "@driver-shifts/domain/wire/inspection";
import { hrRequestSchema, type HrRequest } from "@driver-shifts/domain/wire/request";
import { pageQuerySchema, type PageQuery } from "@driver-shifts/domain/wire/values";
import { Controller, Get, Query } from "@nestjs/common";
import { eq, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { Database } from "../database/database";
import { readPage } from "../database/paging";
import { custodyItems, faultReports, hrRequests, inspections } from "../database/schema/records";
import { toCustodyItem, toFaultReport, toHrRequest, toInspection } from "../database/to-wire";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { Answers } from "../http/openapi";
import type { DriverTable } from "../sync/find-own";
import { readCashBalance } from "./cash-balance";

const custodyQuerySchema = pageQuerySchema.extend({ kind: z.enum(CUSTODY_KINDS).optional() });
const Page = Query({ schema: pageQuerySchema });

/** Reads back what a driver has sent, so that a new phone recovers it. */
@Controller()
export class RecordsController {
  constructor(private readonly database: Database) {}

  @Get("custody")
  @Answers(custodyItemSchema.array(), "The driver's cash, supplies and expenses, newest first")
  async custody(
    @CurrentDriver() driver: SignedInDriver,
    @Query({ schema: custodyQuerySchema }) query: z.output<typeof custodyQuerySchema>,
  ): Promise<CustodyItem[]> {
    const ofKind = query.kind && eq(custodyItems.kind, query.kind);
    const rows = await this.read(custodyItems, driver, query, ofKind);
    return rows.map(toCustodyItem);
  }

  @Get("custody/balance")
  @Answers(cashBalanceSchema, "The driver's cash balance, with what makes it up")
  balance(@CurrentDriver() { driverId }: SignedInDriver): Promise<CashBalance> {
    return readCashBalance(this.database, driverId);
  }

  @Get("faults")
  @Answers(faultReportSchema.array(), "The driver's fault reports, newest first")
  async faults(
    @CurrentDriver() driver: SignedInDriver,
    @Page page: PageQuery,
  ): Promise<FaultReport[]> {
    return (await this.read(faultReports, driver, page)).map(toFaultReport);
  }

  @Get("inspections")
  @Answers(inspectionSchema.array(), "The driver's inspections, newest first")
  async inspections(
    @CurrentDriver() driver: SignedInDriver,
    @Page page: PageQuery,
  ): Promise<Inspection[]> {
    return (await this.read(inspections, driver, page)).map(toInspection);
  }

  @Get("requests")
  @Answers(hrRequestSchema.array(), "The driver's requests, newest first")
  async requests(
    @CurrentDriver() driver: SignedInDriver,
    @Page page: PageQuery,
  ): Promise<HrRequest[]> {
    return (await this.read(hrRequests, driver, page)).map(toHrRequest);
  }

  private read<Table extends DriverTable & { createdAt: PgColumn }>(
    table: Table,
    { driverId }: SignedInDriver,
    page: PageQuery,
    filter?: SQL,
  ): Promise<Table["$inferSelect"][]> {
    const owner = eq(table.driverId, driverId);
    return readPage(this.database, { table, time: table.createdAt, owner, filter }, page);
  }
}
