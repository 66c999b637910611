import { zoneSchema, type Zone } from "@driver-shifts/domain/wire/zone";
import { Delete, Get, Query } from "@nestjs/common";
import { Database } from "../../database/database";
import { readZones } from "../../fleet/zones";
import { Answers } from "../../http/openapi";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { namedZoneSchema, type NamedZone } from "../wire/fleet";
import { removeZone } from "./zone-changes";

@AdminController("Zones")
export class ZonesController {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
  ) {}

  @Get("zones")
  @Answers(zoneSchema.array(), "List zones")
  list(@CurrentAdmin() { companyId }: Admin): Promise<Zone[]> {
    return readZones(this.database, companyId);
  }

  @Delete("zones")
  @Answers(zoneSchema, "Remove a zone")
  remove(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: namedZoneSchema }) { name }: NamedZone,
  ): Promise<Zone> {
    return this.changes.make(admin, (change) => removeZone(change, name));
  }
}
