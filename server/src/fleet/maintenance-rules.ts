import type { MaintenanceRule } from "@driver-shifts/domain/wire/vehicle";
import { eq } from "drizzle-orm";
import type { Database } from "../database/database";
import { maintenanceRules } from "../database/schema/fleet";
import { toMaintenanceRule } from "../database/to-wire";

export async function readMaintenanceRules(
  database: Database,
  companyId: string,
): Promise<MaintenanceRule[]> {
  const rows = await database
    .select()
    .from(maintenanceRules)
    .where(eq(maintenanceRules.companyId, companyId))
    .orderBy(maintenanceRules.vehicleType, maintenanceRules.task);
  return rows.map(toMaintenanceRule);
}
