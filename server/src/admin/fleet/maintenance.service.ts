import { kuwaitDay } from "@driver-shifts/domain/calendar";
import { isJump } from "@driver-shifts/domain/odometer";
import type { MaintenanceRule } from "@driver-shifts/domain/wire/vehicle";
import { Injectable } from "@nestjs/common";
import { and, eq, getTableColumns } from "drizzle-orm";
import { Database } from "../../database/database";
import { maintenanceRecords, maintenanceRules, vehicles } from "../../database/schema/fleet";
import { toMaintenanceRule } from "../../database/to-wire";
import { notFound, refusal } from "../../http/api-error";
import { folded } from "../../imports/values/words";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { insertMany } from "../bulk";
import { matching, type Books } from "../owned";
import type { NewWorkDone, RuleName, WorkDone, WorkDoneQuery } from "../wire/fleet";
import { requireVehicle } from "./vehicles.service";
import { readMaintenanceRules } from "../../fleet/maintenance-rules";

/** A task keeps the spelling that the company first gave it, so a rule and its work done always match. */
async function knownSpelling({ database, companyId }: Books, typed: string): Promise<string> {
  const known = await database
    .select({ task: maintenanceRules.task })
    .from(maintenanceRules)
    .where(eq(maintenanceRules.companyId, companyId))
    .union(
      database
        .select({ task: maintenanceRecords.task })
        .from(maintenanceRecords)
        .innerJoin(vehicles, eq(vehicles.id, maintenanceRecords.vehicleId))
        .where(eq(vehicles.companyId, companyId)),
    );
  return known.find(({ task }) => folded(task) === folded(typed))?.task ?? typed;
}

@Injectable()
export class MaintenanceService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
  ) {}

  listRules({ companyId }: Admin): Promise<MaintenanceRule[]> {
    return readMaintenanceRules(this.database, companyId);
  }

  setRule(admin: Admin, { task: typed, ...figures }: MaintenanceRule): Promise<MaintenanceRule> {
    return this.changes.make(admin, async (change) => {
      const rule = { ...figures, task: await knownSpelling(change, typed) };
      const { companyId, vehicleType, task } = maintenanceRules;
      const row = { ...rule, companyId: admin.companyId };
      await insertMany(change.database, maintenanceRules, [row], [companyId, vehicleType, task]);
      change.audit("rule.set", null, figures);
      return rule;
    });
  }

  removeRule(admin: Admin, { vehicleType, task }: RuleName): Promise<MaintenanceRule> {
    return this.changes.make(admin, async (change) => {
      const [removed] = await change.database
        .delete(maintenanceRules)
        .where(
          and(
            eq(maintenanceRules.companyId, admin.companyId),
            eq(maintenanceRules.vehicleType, vehicleType),
            eq(maintenanceRules.task, await knownSpelling(change, task)),
          ),
        )
        .returning();
      if (!removed) throw notFound("The rule");
      const { everyKm, everyDays } = removed;
      change.audit("rule.remove", null, { vehicleType, everyKm, everyDays });
      return toMaintenanceRule(removed);
    });
  }

  listWork({ companyId }: Admin, { vehicleId }: WorkDoneQuery): Promise<WorkDone[]> {
    return this.database
      .select({ ...getTableColumns(maintenanceRecords), plate: vehicles.plate })
      .from(vehicles)
      .innerJoin(maintenanceRecords, eq(maintenanceRecords.vehicleId, vehicles.id))
      .where(and(eq(vehicles.companyId, companyId), matching(vehicles.id, vehicleId)))
      .orderBy(vehicles.plate, maintenanceRecords.task);
  }

  recordWork(admin: Admin, work: NewWorkDone): Promise<WorkDone> {
    return this.changes.make(admin, async (change) => {
      const { id, plate, currentOdometerKm } = await requireVehicle(change, work.vehicleId);
      const today = kuwaitDay(change.now);
      const { lastDoneKm = currentOdometerKm, lastDoneAt = today } = work;
      if (lastDoneAt > today) {
        throw refusal("invalid_input", "The work's day is in the future.", { field: "lastDoneAt" });
      }
      // One extra zero would silence this task's alert for good.
      if (isJump(currentOdometerKm, lastDoneKm)) {
        const message = `That is far above the vehicle's reading of ${currentOdometerKm} km. If it is right, correct the vehicle first.`;
        throw refusal("invalid_input", message, { field: "lastDoneKm" });
      }
      const task = await knownSpelling(change, work.task);
      const record = { vehicleId: id, task, lastDoneKm, lastDoneAt };
      const key = [maintenanceRecords.vehicleId, maintenanceRecords.task];
      await insertMany(change.database, maintenanceRecords, [record], key);
      change.audit("maintenance.record", id, { lastDoneKm, lastDoneAt });
      return { ...record, plate };
    });
  }
}
