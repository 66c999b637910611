import {
  maintenanceRecordSchema,
  maintenanceRuleSchema,
  vehicleSchema,
  type MaintenanceRecord,
  type MaintenanceRule,
  type Vehicle,
} from "@driver-shifts/domain/wire/vehicle";
import { zoneSchema } from "@driver-shifts/domain/wire/zone";
import { Controller, Get, Header, Headers, HttpStatus, Res } from "@nestjs/common";
import { eq, getTableColumns } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { Database } from "../database/database";
import { assignments, maintenanceRecords, vehicles } from "../database/schema/fleet";
import { toVehicle } from "../database/to-wire";
import { CurrentDriver, type SignedInDriver } from "../http/access";
import { Answers } from "../http/openapi";
import { ZoneCache } from "./zone-cache";
import { readMaintenanceRules } from "./maintenance-rules";

@Controller()
export class FleetController {
  constructor(
    private readonly database: Database,
    private readonly zoneCache: ZoneCache,
  ) {}

  @Get("zones")
  @Answers(zoneSchema.array(), "The company's zones, in the order that they are checked")
  @Header("content-type", "application/json; charset=utf-8")
  async zones(
    @CurrentDriver() { companyId }: SignedInDriver,
    @Headers("if-none-match") heldTag: string | undefined,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer | undefined> {
    const { zonesRevision, json } = await this.zoneCache.current(companyId);
    // Zones are a phone's largest download and seldom change. A weak tag survives a proxy's gzip.
    const etag = `W/"${zonesRevision}"`;
    reply.headers({ etag, "cache-control": "private, no-cache" });
    if (heldTag !== etag) return json;
    reply.status(HttpStatus.NOT_MODIFIED);
    return undefined;
  }

  @Get("vehicle")
  @Answers(vehicleSchema.nullable(), "The assigned vehicle, or null")
  async vehicle(@CurrentDriver() { driverId }: SignedInDriver): Promise<Vehicle | null> {
    const [row] = await this.database
      .select(getTableColumns(vehicles))
      .from(assignments)
      .innerJoin(vehicles, eq(vehicles.id, assignments.vehicleId))
      .where(eq(assignments.driverId, driverId));
    return row ? toVehicle(row) : null;
  }

  @Get("maintenance-rules")
  @Answers(maintenanceRuleSchema.array(), "The company's maintenance rules for each vehicle type")
  rules(@CurrentDriver() { companyId }: SignedInDriver): Promise<MaintenanceRule[]> {
    return readMaintenanceRules(this.database, companyId);
  }

  @Get("maintenance-records")
  @Answers(maintenanceRecordSchema.array(), "When each task was last done on the assigned vehicle")
  async records(@CurrentDriver() { driverId }: SignedInDriver): Promise<MaintenanceRecord[]> {
    return this.database
      .select(getTableColumns(maintenanceRecords))
      .from(assignments)
      .innerJoin(maintenanceRecords, eq(maintenanceRecords.vehicleId, assignments.vehicleId))
      .where(eq(assignments.driverId, driverId))
      .orderBy(maintenanceRecords.task);
  }
}
