import { Body, Delete, Get, Post } from "@nestjs/common";
import { Database } from "../../database/database";
import { Answers } from "../../http/openapi";
import { IdParam } from "../owned";
import * as wire from "../wire/access";
import { AdminKeysService } from "./admin-keys.service";
import { AdminController, CurrentAdmin, type Admin } from "./admin.guard";

@AdminController("Keys")
export class KeysController {
  constructor(
    private readonly database: Database,
    private readonly keys: AdminKeysService,
  ) {}

  @Get("keys")
  @Answers(wire.keySchema.array(), "List the company's keys")
  list(@CurrentAdmin() { companyId }: Admin): Promise<wire.Key[]> {
    return this.keys.list(companyId);
  }

  @Post("keys")
  @Answers(wire.issuedKeySchema, "Issue a key to another administrator")
  issue(
    @CurrentAdmin() { companyId, keyId }: Admin,
    @Body({ schema: wire.newKeySchema }) { name }: wire.NewKey,
  ): Promise<wire.IssuedKey> {
    return this.keys.issue(this.database, companyId, name, keyId);
  }

  @Delete("keys/:id")
  @Answers(wire.keySchema, "Revoke a key")
  revoke(@CurrentAdmin() admin: Admin, @IdParam() id: string): Promise<wire.Key> {
    return this.keys.revoke(admin, id);
  }
}
