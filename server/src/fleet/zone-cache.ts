import { MAX_ZONE_VERTICES } from "@driver-shifts/domain/limits";
import type { Zone } from "@driver-shifts/domain/wire/zone";
import { polygonsOf } from "@driver-shifts/domain/zones";
import { LRUCache } from "lru-cache";
import type { Database } from "../database/database";
import { readZones } from "./zones";

/** Spares each shift from reading and parsing every polygon. Kept by revision, so it is never out of date. */
export class ZoneCache {
  private readonly byRevision = new LRUCache<string, Zone[]>({
    maxSize: 50 * MAX_ZONE_VERTICES,
    sizeCalculation: (zones) =>
      1 + zones.flatMap((zone) => polygonsOf(zone.polygon).flat(2)).length,
  });

  async of(
    { companyId, zonesRevision }: { companyId: string; zonesRevision: string },
    database: Database,
  ): Promise<Zone[]> {
    const kept = this.byRevision.get(zonesRevision);
    if (kept) return kept;
    const zones = await readZones(database, companyId);
    this.byRevision.set(zonesRevision, zones);
    return zones;
  }
}
