import type { ZoneShape } from "@driver-shifts/domain/wire/zone";
import { shapeCovers } from "@driver-shifts/domain/zones";
import { z } from "zod";
import { Unreadable } from "../values/unreadable";
import { firstCrossing, isFlat, type Corner } from "./crossing";

/** Kuwait, with a margin. Its mirror image lies in Ukraine, where no company here has a depot. */
const KUWAIT = { west: 46, east: 49.5, south: 28, north: 30.6 };

const degrees = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);
const polygon = z.array(z.array(z.tuple([degrees, degrees], z.unknown()))).min(1);
const geometry = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: polygon }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygon).min(1) }),
]);

function refuse(cause: string): never {
  throw new Unreadable(cause);
}

function readCorner([lng, lat]: [number, number, ...unknown[]]): Corner {
  if (lat > KUWAIT.west && lat < KUWAIT.east && lng > KUWAIT.south && lng < KUWAIT.north) {
    refuse(
      `latitude and longitude are swapped in [${lng}, ${lat}]. GeoJSON puts the longitude first: [${lat}, ${lng}].`,
    );
  }
  if (Math.abs(lng) > 180 || Math.abs(lat) > 90) {
    refuse(`[${lng}, ${lat}] is not in degrees. Export the zones as WGS 84 (EPSG:4326).`);
  }
  return [lng, lat];
}

/** Closed, and without the repeated corners that a double click leaves. */
function closedRing(corners: Corner[]): Corner[] {
  const ring = [...corners, ...corners.slice(0, 1)].filter(
    ([lng, lat], index, all) => lng !== all[index - 1]?.[0] || lat !== all[index - 1]?.[1],
  );
  if (ring.length < 4) refuse("an outline needs three different corners or more.");
  return ring;
}

function readPolygon(positions: z.output<typeof polygon>): Corner[][] {
  const rings = positions.map((ring) => closedRing(ring.map(readCorner)));
  if (rings.some(isFlat)) refuse("an outline's corners all lie on one line.");
  const crossing = firstCrossing(rings);
  if (crossing) refuse(`its outline crosses itself near [${crossing.join(", ")}]. Draw it again.`);
  const outline: ZoneShape = { type: "Polygon", coordinates: rings.slice(0, 1) };
  for (const [lng, lat] of rings.slice(1).flatMap((hole) => hole.slice(0, 2))) {
    if (!shapeCovers(outline, { lng, lat })) {
      refuse("a hole lies outside its outline. Make separate areas a MultiPolygon.");
    }
  }
  return rings;
}

export function readShape(value: unknown): ZoneShape {
  const { data, error } = geometry.safeParse(value);
  if (error) {
    return refuse(
      error.issues[0]?.path[0] === "coordinates"
        ? "its coordinates are not rings of [longitude, latitude] numbers."
        : "it is not an area. Draw it as a Polygon or a MultiPolygon.",
    );
  }
  return data.type === "Polygon"
    ? { type: data.type, coordinates: readPolygon(data.coordinates) }
    : { type: data.type, coordinates: data.coordinates.map(readPolygon) };
}
