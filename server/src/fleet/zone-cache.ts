import { MAX_ZONE_VERTICES } from "@driver-shifts/domain/limits";
import type { Zone } from "@driver-shifts/domain/wire/zone";
import { checkZones, polygonsOf, type Point, type ZoneAnswer } from "@driver-shifts/domain/zones";
import { LRUCache } from "lru-cache";
import type { Database } from "../database/database";
import { readZones } from "./zones";

export type ZoneCheck = (point: Point) => ZoneAnswer;

function verticesOf({ polygon }: Zone): (readonly [number, number, ...number[]])[] {
  return polygonsOf(polygon).flat(2);
}

function rangeOf(values: number[]): (value: number) => boolean {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return (value) => least <= value && value <= most;
}

/** Gives `checkZones` only the zones whose bounding box holds the point. */
function checkFor(zones: Zone[]): ZoneCheck {
  const boxes = zones.map((zone) => ({
    zone,
    spansLng: rangeOf(verticesOf(zone).map(([lng]) => lng)),
    spansLat: rangeOf(verticesOf(zone).map(([, lat]) => lat)),
  }));
  return (point) => {
    const near = boxes.filter((box) => box.spansLng(point.lng) && box.spansLat(point.lat));
    // With none near, any one zone tells "outside" from "no zones".
    return checkZones(point, near.length > 0 ? near.map(({ zone }) => zone) : zones.slice(0, 1));
  };
}

interface KeptZones {
  zonesRevision: string;
  checkZones: ZoneCheck;
}

/** Spares each shift from reading and parsing every polygon. */
export class ZoneCache {
  private readonly byCompany = new LRUCache<string, KeptZones>({ maxSize: 50 * MAX_ZONE_VERTICES });

  /** May be out of date, so whoever uses it has the database confirm the revision. */
  lastSeen(companyId: string): KeptZones | undefined {
    return this.byCompany.get(companyId);
  }

  async at(zonesRevision: string, companyId: string, database: Database): Promise<ZoneCheck> {
    const seen = this.lastSeen(companyId);
    if (seen?.zonesRevision === zonesRevision) return seen.checkZones;
    const zones = await readZones(database, companyId);
    const fresh = { zonesRevision, checkZones: checkFor(zones) };
    this.byCompany.set(companyId, fresh, { size: 1 + zones.flatMap(verticesOf).length });
    return fresh.checkZones;
  }
}
