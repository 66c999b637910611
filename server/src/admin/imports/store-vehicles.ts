import { randomUUID } from "node:crypto";
import { vehicles } from "../../database/schema/fleet";
import type { VehicleLine } from "../../imports/layouts";
import type { Change } from "../audit/changes";
import { insertMany, Tally } from "../bulk";
import { vehiclesByPlate } from "../fleet/vehicles.service";
import type { ImportOutcome } from "../wire/imports";

/** Only a new vehicle takes the file's reading, since an old file would undo every shift since. */
export async function storeVehicles(
  change: Change,
  lines: readonly VehicleLine[],
): Promise<ImportOutcome> {
  const fleet = await vehiclesByPlate(change);
  const tally = new Tally();
  let keptReadings = 0;
  const rows = lines.flatMap((line) => {
    const stored = fleet.get(line.plate);
    if (stored && stored.currentOdometerKm !== line.currentOdometerKm) keptReadings += 1;
    if (!tally.differs(stored, { type: line.type })) return [];
    const id = stored?.id ?? randomUUID();
    if (stored) change.audit("vehicle.change", id, { fields: ["type"] });
    else change.audit("vehicle.add", id, { odometerKm: line.currentOdometerKm });
    return [{ ...line, id, companyId: change.companyId }];
  });
  await insertMany(change.database, vehicles, rows, [vehicles.id], { only: ["type"] });
  const keptNote = `Known vehicles that keep their own reading, not the file's: ${keptReadings}. Correct one with "vehicles change".`;
  return { ...tally.counts, notes: keptReadings > 0 ? [keptNote] : [] };
}
