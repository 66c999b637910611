import { Body, Controller, Get, Post } from "@nestjs/common";
import { ApiTags } from "@nestjs/swagger";
import { Database } from "../../database/database";
import { GuardedBy } from "../../http/access";
import { Answers } from "../../http/openapi";
import { IdParam } from "../owned";
import * as wire from "../wire/access";
import { AdminKeysService } from "./admin-keys.service";
import { CompaniesService } from "./companies.service";
import { OperatorGuard } from "./operator.guard";

@Controller("admin/companies")
@GuardedBy(OperatorGuard)
@ApiTags("Operator")
export class CompaniesController {
  constructor(
    private readonly database: Database,
    private readonly companies: CompaniesService,
    private readonly keys: AdminKeysService,
  ) {}

  @Get()
  @Answers(wire.companySchema.array(), "List the companies")
  list(): Promise<wire.Company[]> {
    return this.companies.list();
  }

  @Post()
  @Answers(wire.foundedCompanySchema, "Create a company and its first key")
  create(
    @Body({ schema: wire.newCompanySchema }) company: wire.NewCompany,
  ): Promise<wire.FoundedCompany> {
    return this.companies.create(company);
  }

  @Post(":id/keys")
  @Answers(wire.issuedKeySchema, "Issue a key to a company that has lost its own")
  issueKey(
    @IdParam() companyId: string,
    @Body({ schema: wire.newKeySchema }) { name }: wire.NewKey,
  ): Promise<wire.IssuedKey> {
    return this.keys.issue(this.database, companyId, name);
  }
}
