import { eq } from "drizzle-orm";
import type { Database } from "../../database/database";
import { replacedPhones } from "../../database/schema/admin";
import { drivers } from "../../database/schema/people";
import type { Register } from "../../imports/layouts";
import { vehiclesByPlate } from "../fleet/vehicles.service";

export async function readRegister(database: Database, companyId: string): Promise<Register> {
  const employments = await database
    .select({ id: drivers.id, phone: drivers.phone, endedAt: drivers.endedAt })
    .from(drivers)
    .where(eq(drivers.companyId, companyId))
    // Null sorts last, so the present employment is the one that stays in the map.
    .orderBy(drivers.endedAt);
  const driversByPhone = new Map(employments.map((driver) => [driver.phone, driver]));
  const replaced = await database
    .select({ phone: replacedPhones.phone })
    .from(replacedPhones)
    .innerJoin(drivers, eq(drivers.id, replacedPhones.driverId))
    .where(eq(drivers.companyId, companyId));
  const isOutOfUse = (phone: string): boolean => driversByPhone.get(phone)?.endedAt !== null;
  return {
    driversByPhone,
    replacedPhones: new Set(replaced.map(({ phone }) => phone).filter(isOutOfUse)),
    vehiclesByPlate: await vehiclesByPlate({ database, companyId }),
  };
}
