import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/database";
import { sessions } from "../database/schema/access";
import { vehicles } from "../database/schema/fleet";
import { drivers } from "../database/schema/people";
import { photos } from "../database/schema/records";
import { notFound, refusal, unauthorized } from "../http/api-error";
import type { Change, Needs } from "./record-handler";

const { placeholder } = sql;

const NEEDS_MET = {
  wasEmployed: sql<boolean>`coalesce(${placeholder("madeAt")} <= ${drivers.endedAt}, true)`,
  ownsPhotos: sql<boolean>`not exists (
    select from unnest(${placeholder("neededPhotoIds")}::uuid[]) as needed
    where ${drivers.id} is distinct from (
      select ${photos.driverId} from ${photos} where ${photos.id} = needed))`,
  ownsVehicle: sql<boolean>`(${placeholder("neededVehicleId")}::uuid is null or exists (
    select from ${vehicles}
    where ${vehicles.id} = ${placeholder("neededVehicleId")}
      and ${vehicles.companyId} = ${drivers.companyId}))`,
};

const SESSION_IS_LIVE = and(
  eq(sessions.id, placeholder("sessionId")),
  eq(sessions.driverId, drivers.id),
);

/** Which of a change's needs are met. */
export type Standing = Record<keyof typeof NEEDS_MET, boolean>;

/** The driver's id if the session is live and every need is met. It waits for `lockDriver`. */
export const DRIVER_IN_GOOD_STANDING: SQL = sql`
  select ${drivers.id} from ${drivers}, ${sessions}
  where ${and(SESSION_IS_LIVE, ...Object.values(NEEDS_MET))}
  for share of ${drivers}`;

export function standingValues({ driver }: Change, needs: Needs): Record<string, unknown> {
  return {
    sessionId: driver.sessionId,
    madeAt: needs.madeAt ? new Date(needs.madeAt).toISOString() : null,
    neededPhotoIds: needs.photoIds?.filter((id) => id !== null) ?? [],
    neededVehicleId: needs.vehicleId ?? null,
  };
}

/** Makes one driver's changes take turns, on every instance, until the transaction ends. */
export async function lockDriver(
  transaction: Database,
  change: Change,
  needs: Needs,
): Promise<Standing> {
  const [standing] = await transaction
    .select(NEEDS_MET)
    .from(drivers)
    .innerJoin(sessions, SESSION_IS_LIVE)
    .for("no key update", { of: drivers })
    .execute(standingValues(change, needs));
  if (!standing) throw unauthorized();
  return standing;
}

export function requireGoodStanding({ wasEmployed, ownsPhotos, ownsVehicle }: Standing): void {
  if (!ownsVehicle) throw notFound("The vehicle");
  if (!wasEmployed) throw refusal("employment_ended", "This was made after the employment ended.");
  if (!ownsPhotos) throw refusal("photo_missing", "A photo of this record has not been uploaded.");
}
