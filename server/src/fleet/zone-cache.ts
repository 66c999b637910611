import { MAX_ZONE_VERTICES } from "@driver-shifts/domain/limits";
import type { Zone } from "@driver-shifts/domain/wire/zone";
import { checkZones, polygonsOf, type Point, type ZoneAnswer } from "@driver-shifts/domain/zones";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { Database, onlyRow } from "../database/database";
import { companies } from "../database/schema/people";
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
  json: Buffer;
}

/** Spares each request from reading and parsing every polygon. */
@Injectable()
export class ZoneCache {
  private readonly byCompany = new LRUCache<string, KeptZones>({ maxSize: 20 * MAX_ZONE_VERTICES });
  private readonly firstReads = new Map<string, Promise<KeptZones>>();

  constructor(private readonly database: Database) {}

  /**
   * May be out of date, so whoever uses it has the database confirm the revision. A rush shares
   * one first read, on the root handle, so this is not for use in a transaction.
   */
  async lastSeen(companyId: string): Promise<KeptZones> {
    const known = this.byCompany.get(companyId) ?? this.firstReads.get(companyId);
    if (known) return known;
    const read = this.current(companyId).finally(() => this.firstReads.delete(companyId));
    this.firstReads.set(companyId, read);
    return read;
  }

  async current(companyId: string, database: Database = this.database): Promise<KeptZones> {
    const { zonesRevision } = onlyRow(
      await database.select().from(companies).where(eq(companies.id, companyId)),
    );
    const seen = this.byCompany.get(companyId);
    if (seen?.zonesRevision === zonesRevision) return seen;
    const zones = await readZones(database, companyId);
    const fresh = {
      zonesRevision,
      checkZones: checkFor(zones),
      json: Buffer.from(JSON.stringify(zones)),
    };
    this.byCompany.set(companyId, fresh, { size: 1 + zones.flatMap(verticesOf).length });
    return fresh;
  }
}
