import { cashBalanceSchema, type CashBalance } from "@driver-shifts/domain/wire/custody";
import { Body, Get, Post, Query } from "@nestjs/common";
import { Database } from "../../database/database";
import { custodyItems, faultReports, hrRequests } from "../../database/schema/records";
import { Answers } from "../../http/openapi";
import { readCashBalance } from "../../records/cash-balance";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { requireDriver } from "../drivers/employees";
import { IdParam, matching } from "../owned";
import * as wire from "../wire/records";
import { DecisionsService } from "./decisions.service";
import { CUSTODY, FAULTS, REQUESTS } from "./kinds";
import { readRecords } from "./reading";

@AdminController("Custody, requests and faults")
export class DecisionsController {
  constructor(
    private readonly database: Database,
    private readonly decisions: DecisionsService,
  ) {}

  @Get("custody")
  @Answers(wire.companyCustodyItemSchema.array(), "List cash, supplies and expenses")
  listCustody(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: wire.custodyQuerySchema }) query: wire.CustodyQuery,
  ): Promise<wire.CompanyCustodyItem[]> {
    const ofStatus = matching(custodyItems.status, query.status);
    const ofKind = matching(custodyItems.kind, query.kind);
    return readRecords({ database: this.database, companyId }, CUSTODY, query, ofStatus, ofKind);
  }

  @Post("custody/:id/decision")
  @Answers(wire.companyCustodyItemSchema, "Approve or reject a supply or an expense")
  decideCustody(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.decisionSchema }) decision: wire.Decision,
  ): Promise<wire.CompanyCustodyItem> {
    return this.decisions.decide(admin, CUSTODY, id, decision);
  }

  @Post("cash")
  @Answers(wire.companyCustodyItemSchema, "Issue cash to a driver, or take it back")
  moveCash(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.cashMoveSchema }) move: wire.CashMove,
  ): Promise<wire.CompanyCustodyItem> {
    return this.decisions.moveCash(admin, move);
  }

  @Get("drivers/:id/cash")
  @Answers(cashBalanceSchema, "Read the cash that a driver holds")
  async cashBalance(
    @CurrentAdmin() { companyId }: Admin,
    @IdParam() id: string,
  ): Promise<CashBalance> {
    await requireDriver({ database: this.database, companyId }, id);
    return readCashBalance(this.database, id);
  }

  @Get("requests")
  @Answers(wire.companyRequestSchema.array(), "List requests")
  listRequests(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: wire.requestQuerySchema }) query: wire.RequestQuery,
  ): Promise<wire.CompanyRequest[]> {
    const ofStatus = matching(hrRequests.status, query.status);
    return readRecords({ database: this.database, companyId }, REQUESTS, query, ofStatus);
  }

  @Post("requests/:id/decision")
  @Answers(wire.companyRequestSchema, "Approve or reject a request")
  decideRequest(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.decisionSchema }) decision: wire.Decision,
  ): Promise<wire.CompanyRequest> {
    return this.decisions.decide(admin, REQUESTS, id, decision);
  }

  @Get("faults")
  @Answers(wire.companyFaultSchema.array(), "List fault reports")
  listFaults(
    @CurrentAdmin() { companyId }: Admin,
    @Query({ schema: wire.faultQuerySchema }) query: wire.FaultQuery,
  ): Promise<wire.CompanyFault[]> {
    const ofStatus = matching(faultReports.status, query.status);
    return readRecords({ database: this.database, companyId }, FAULTS, query, ofStatus);
  }

  @Post("faults/:id/decision")
  @Answers(wire.companyFaultSchema, "Put a fault in repair, or close it")
  decideFault(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.faultDecisionSchema }) decision: wire.FaultDecision,
  ): Promise<wire.CompanyFault> {
    return this.decisions.decide(admin, FAULTS, id, decision);
  }
}
