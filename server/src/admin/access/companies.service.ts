import { Injectable } from "@nestjs/common";
import { Database, onlyRow } from "../../database/database";
import { companies } from "../../database/schema/people";
import { folded } from "../../imports/values/words";
import { conflict } from "../conflict";
import type { Company, FoundedCompany, NewCompany } from "../wire/access";
import { AdminKeysService } from "./admin-keys.service";

function toCompany({ id, name, createdAt }: typeof companies.$inferSelect): Company {
  return { id, name, createdAt: createdAt.toISOString() };
}

@Injectable()
export class CompaniesService {
  constructor(
    private readonly database: Database,
    private readonly keys: AdminKeysService,
  ) {}

  async list(): Promise<Company[]> {
    return (await this.database.select().from(companies).orderBy(companies.name)).map(toCompany);
  }

  /** Certificates and offers show a company by its name alone, so two cannot share one. */
  async create({ name, keyName }: NewCompany): Promise<FoundedCompany> {
    const namesake = (await this.list()).find((company) => folded(company.name) === folded(name));
    if (namesake) {
      throw conflict("already_exists", `A company of this name exists: ${namesake.id}.`, namesake);
    }
    return this.database.transaction(async (transaction) => {
      const company = onlyRow(await transaction.insert(companies).values({ name }).returning());
      const { key } = await this.keys.issue(transaction, company.id, keyName);
      return { ...toCompany(company), key };
    });
  }
}
