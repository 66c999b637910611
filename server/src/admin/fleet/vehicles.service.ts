import type { Vehicle } from "@driver-shifts/domain/wire/vehicle";
import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";
import { Database, isUniqueViolation, onlyRow } from "../../database/database";
import { vehicles } from "../../database/schema/fleet";
import { toVehicle } from "../../database/to-wire";
import type { Admin } from "../access/admin.guard";
import { Changes } from "../audit/changes";
import { changedFields } from "../bulk";
import { conflict } from "../conflict";
import { matching, requireOwned, type Books } from "../owned";
import type { NewVehicle, VehicleChange, VehicleQuery } from "../wire/fleet";

export function requireVehicle(books: Books, id: string): Promise<typeof vehicles.$inferSelect> {
  return requireOwned(books, vehicles, id, "The vehicle");
}

async function readVehicles({ database, companyId }: Books, plate?: string): Promise<Vehicle[]> {
  const rows = await database
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.companyId, companyId), matching(vehicles.plate, plate)))
    .orderBy(vehicles.plate);
  return rows.map(toVehicle);
}

export async function vehiclesByPlate(books: Books): Promise<Map<string, Vehicle>> {
  return new Map((await readVehicles(books)).map((vehicle) => [vehicle.plate, vehicle]));
}

function explainTakenPlate(error: unknown): never {
  throw isUniqueViolation(error) ? conflict("already_exists", "A vehicle has this plate.") : error;
}

@Injectable()
export class VehiclesService {
  constructor(
    private readonly database: Database,
    private readonly changes: Changes,
  ) {}

  list({ companyId }: Admin, { plate }: VehicleQuery): Promise<Vehicle[]> {
    return readVehicles({ database: this.database, companyId }, plate);
  }

  add(admin: Admin, vehicle: NewVehicle): Promise<Vehicle> {
    return this.changes.make(admin, async ({ database, companyId, audit }) => {
      const row = await database
        .insert(vehicles)
        .values({ ...vehicle, companyId })
        .returning()
        .then(onlyRow, explainTakenPlate);
      audit("vehicle.add", row.id, { odometerKm: row.currentOdometerKm });
      return toVehicle(row);
    });
  }

  change(admin: Admin, id: string, wanted: VehicleChange): Promise<Vehicle> {
    return this.changes.make(admin, async (change) => {
      const stored = await requireVehicle(change, id);
      const changed = { ...stored, ...wanted };
      await change.database
        .update(vehicles)
        .set(changed)
        .where(eq(vehicles.id, id))
        .catch(explainTakenPlate);
      change.audit("vehicle.change", id, {
        fields: changedFields(stored, wanted),
        fromKm: stored.currentOdometerKm,
        toKm: changed.currentOdometerKm,
      });
      return toVehicle(changed);
    });
  }
}
