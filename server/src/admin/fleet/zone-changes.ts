import type { Zone } from "@driver-shifts/domain/wire/zone";
import { randomUUID } from "node:crypto";
import { readZones, replaceZones } from "../../fleet/zones";
import { notFound } from "../../http/api-error";
import { folded } from "../../imports/values/words";
import { checkVertexLimit, type DrawnZone } from "../../imports/zones/geojson";
import type { Change } from "../audit/changes";
import { Tally, type Counts } from "../bulk";

/** A zone replaces the one of its name. Those that are not named stay. */
export async function setZones(change: Change, drawn: readonly DrawnZone[]): Promise<Counts> {
  const { database, companyId } = change;
  const stored = await readZones(database, companyId);
  const byName = new Map(stored.map((zone) => [folded(zone.name), zone]));
  const tally = new Tally();
  for (const zone of drawn) {
    const namesake = byName.get(folded(zone.name));
    if (!tally.differs(namesake, zone)) continue;
    const id = namesake?.id ?? randomUUID();
    byName.set(folded(zone.name), { ...zone, id, companyId });
    change.audit("zone.set", id);
  }
  const zones = [...byName.values()];
  checkVertexLimit(zones);
  await replaceZones(database, companyId, zones);
  return tally.counts;
}

export async function removeZone(
  { database, companyId, audit }: Change,
  name: string,
): Promise<Zone> {
  const zones = await readZones(database, companyId);
  const removed = zones.find((zone) => folded(zone.name) === folded(name));
  if (!removed) throw notFound("The zone");
  await replaceZones(
    database,
    companyId,
    zones.filter((zone) => zone !== removed),
  );
  audit("zone.remove", removed.id);
  return removed;
}
