import type { Zone, ZoneName, ZoneShape } from "./wire/zone";

type Position = readonly [number, number, ...number[]];
type Ring = readonly Position[];
type Side = "inside" | "edge" | "outside";

export interface Point {
  lat: number;
  lng: number;
}

export interface ZoneAnswer {
  outcome: "inside" | "outside" | "no_zones";
  zone: ZoneName | null;
}

/** Degrees. Far below any real distance: it only absorbs rounding on slanted edges. */
const EDGE_TOLERANCE = 1e-13;

function isBetween(value: number, a: number, b: number): boolean {
  return Math.min(a, b) <= value && value <= Math.max(a, b);
}

/** Counts the edges crossed by a ray going east, which makes the ring's winding irrelevant. */
function sideOfRing({ lng, lat }: Point, ring: Ring): Side {
  let inside = false;
  let previous = ring.at(-1);
  for (const current of ring) {
    const from = previous ?? current;
    previous = current;
    if (!isBetween(lat, from[1], current[1])) continue;
    const east = current[0] - from[0];
    const north = current[1] - from[1];
    const cross = east * (lat - from[1]) - north * (lng - from[0]);
    const onLine = Math.abs(cross) <= EDGE_TOLERANCE * Math.hypot(east, north);
    if (onLine && isBetween(lng, from[0], current[0])) return "edge";
    const straddles = from[1] > lat !== current[1] > lat;
    if (straddles && cross > 0 === north > 0) inside = !inside;
  }
  return inside ? "inside" : "outside";
}

function polygonCovers(point: Point, [outline, ...holes]: readonly Ring[]): boolean {
  return (
    outline !== undefined &&
    sideOfRing(point, outline) !== "outside" &&
    holes.every((hole) => sideOfRing(point, hole) !== "inside")
  );
}

export function polygonsOf(shape: ZoneShape): readonly (readonly Ring[])[] {
  return shape.type === "Polygon" ? [shape.coordinates] : shape.coordinates;
}

/** A point on an edge, a hole's edge included, is covered. */
export function shapeCovers(shape: ZoneShape, point: Point): boolean {
  return polygonsOf(shape).some((polygon) => polygonCovers(point, polygon));
}

export function checkZones(
  point: Point,
  zones: readonly Pick<Zone, "name" | "nameAr" | "polygon">[],
): ZoneAnswer {
  if (zones.length === 0) return { outcome: "no_zones", zone: null };
  const zone = zones.find(({ polygon }) => shapeCovers(polygon, point));
  return zone
    ? { outcome: "inside", zone: { name: zone.name, nameAr: zone.nameAr } }
    : { outcome: "outside", zone: null };
}
