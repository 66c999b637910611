import { readingAfter } from "@driver-shifts/domain/odometer";
import type { ShiftPayload } from "@driver-shifts/domain/wire/shift";
import { sql } from "drizzle-orm";
import type { Database } from "../database/database";
import { vehicles } from "../database/schema/fleet";
import { companies } from "../database/schema/people";
import { shifts } from "../database/schema/shifts";
import type { ZoneCache } from "../fleet/zone-cache";
import { prepareQuickInsert } from "../sync/quick-insert";
import type { Change, Needs } from "../sync/record-handler";
import { started, withEnd, type ShiftRow } from "./shift-rows";

const { placeholder } = sql;

const IS_AS_ASSUMED = sql`
  ${placeholder("vehicleKm")} = (
    select ${vehicles.currentOdometerKm} from ${vehicles}
    where ${vehicles.id} = ${placeholder("vehicleId")})
  and ${placeholder("zonesRevision")} = (
    select ${companies.zonesRevision} from ${companies}
    where ${companies.id} = ${placeholder("companyId")})
  and coalesce((
    select (${shifts.endAt} <= ${placeholder("startAt")}) is true from ${shifts}
    where ${shifts.driverId} = ${placeholder("driverId")}
    order by ${shifts.startAt} desc limit 1), true)`;

/** Does nothing if the company lowers the reading at this very moment. */
const RAISE_READING = sql`
  update ${vehicles} set current_odometer_km = ${placeholder("raisedKm")} from stored
  where ${vehicles.id} = stored.vehicle_id
    and ${vehicles.currentOdometerKm} >= ${placeholder("vehicleKm")}
    and ${vehicles.currentOdometerKm} < ${placeholder("raisedKm")}`;

export type QuickStart = (
  payload: ShiftPayload,
  change: Change,
  needs: Needs,
) => Promise<ShiftRow | null>;

/**
 * Stores the usual shift in one statement, on three assumptions that the statement confirms: the
 * phone knows the vehicle's reading, the zones are unchanged, and the driver's last shift ended
 * before this one began.
 */
export function prepareQuickStart(database: Database, zones: ZoneCache): QuickStart {
  const insert = prepareQuickInsert(database, shifts, {
    condition: IS_AS_ASSUMED,
    sideEffect: RAISE_READING,
  });
  return async (payload, change, needs) => {
    const { zonesRevision, checkZones } = await zones.lastSeen(change.driver.companyId);
    const vehicleKm = payload.startFloorKm ?? payload.startOdometerKm;
    const around = { vehicleKm, checkZones };
    const shift = withEnd(started(payload, change, around), payload, change, around);
    const assumed = { zonesRevision, vehicleKm, raisedKm: readingAfter(vehicleKm, shift) };
    return (await insert(shift, change, needs, assumed)) ? shift : null;
  };
}
