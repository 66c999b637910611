import {
  maintenanceRuleSchema,
  vehicleSchema,
  type MaintenanceRule,
  type Vehicle,
} from "@driver-shifts/domain/wire/vehicle";
import { Body, Delete, Get, Patch, Post, Put, Query } from "@nestjs/common";
import { Answers } from "../../http/openapi";
import { AdminController, CurrentAdmin, type Admin } from "../access/admin.guard";
import { IdParam } from "../owned";
import * as wire from "../wire/fleet";
import { MaintenanceService } from "./maintenance.service";
import { VehiclesService } from "./vehicles.service";

@AdminController("Vehicles")
export class VehiclesController {
  constructor(
    private readonly vehicles: VehiclesService,
    private readonly maintenance: MaintenanceService,
  ) {}

  @Get("vehicles")
  @Answers(vehicleSchema.array(), "List vehicles")
  list(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.vehicleQuerySchema }) query: wire.VehicleQuery,
  ): Promise<Vehicle[]> {
    return this.vehicles.list(admin, query);
  }

  @Post("vehicles")
  @Answers(vehicleSchema, "Add a vehicle")
  add(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newVehicleSchema }) vehicle: wire.NewVehicle,
  ): Promise<Vehicle> {
    return this.vehicles.add(admin, vehicle);
  }

  @Patch("vehicles/:id")
  @Answers(vehicleSchema, "Change a vehicle, or correct its reading")
  change(
    @CurrentAdmin() admin: Admin,
    @IdParam() id: string,
    @Body({ schema: wire.vehicleChangeSchema }) change: wire.VehicleChange,
  ): Promise<Vehicle> {
    return this.vehicles.change(admin, id, change);
  }

  @Get("maintenance-rules")
  @Answers(maintenanceRuleSchema.array(), "List maintenance rules")
  listRules(@CurrentAdmin() admin: Admin): Promise<MaintenanceRule[]> {
    return this.maintenance.listRules(admin);
  }

  @Put("maintenance-rules")
  @Answers(maintenanceRuleSchema, "Set how often a type of vehicle needs a task")
  setRule(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newRuleSchema }) rule: MaintenanceRule,
  ): Promise<MaintenanceRule> {
    return this.maintenance.setRule(admin, rule);
  }

  @Delete("maintenance-rules")
  @Answers(maintenanceRuleSchema, "Remove a maintenance rule")
  removeRule(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.ruleNameSchema }) rule: wire.RuleName,
  ): Promise<MaintenanceRule> {
    return this.maintenance.removeRule(admin, rule);
  }

  @Get("maintenance-records")
  @Answers(wire.workDoneSchema.array(), "List when each task was last done")
  listWork(
    @CurrentAdmin() admin: Admin,
    @Query({ schema: wire.workDoneQuerySchema }) query: wire.WorkDoneQuery,
  ): Promise<wire.WorkDone[]> {
    return this.maintenance.listWork(admin, query);
  }

  @Put("maintenance-records")
  @Answers(wire.workDoneSchema, "Record work done on a vehicle")
  recordWork(
    @CurrentAdmin() admin: Admin,
    @Body({ schema: wire.newWorkDoneSchema }) work: wire.NewWorkDone,
  ): Promise<wire.WorkDone> {
    return this.maintenance.recordWork(admin, work);
  }
}
