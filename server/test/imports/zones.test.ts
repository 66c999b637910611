import { MAX_ZONE_VERTICES } from "@driver-shifts/domain/limits";
import { zoneShapeSchema } from "@driver-shifts/domain/wire/zone";
import kinks from "@turf/kinks";
import fc from "fast-check";
import { expect, test } from "vitest";
import { ImportRefused } from "../../src/imports/problems";
import { firstCrossing, type Corner } from "../../src/imports/zones/crossing";
import { checkVertexLimit, readGeoJson } from "../../src/imports/zones/geojson";

const RUNS = { seed: 7, numRuns: 500 };

/** Corners in hundredths of a degree from a spot in Kuwait City. */
function ring(...steps: number[][]) {
  return steps.map(([east, north]): Corner => [47.9 + east! / 100, 29.3 + north! / 100]);
}

const SQUARE = ring([0, 0], [4, 0], [4, 4], [0, 4], [0, 0]);
const read = (json: unknown) => readGeoJson(Buffer.from(JSON.stringify(json)));
const feature = (
  coordinates: unknown,
  type = "Polygon",
  properties: object = { name: "Depot" },
) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});
const circle = (corners: number) =>
  ring(
    ...Array.from({ length: corners }, (_, at) => {
      const angle = (2 * Math.PI * at) / corners;
      return [Math.cos(angle), Math.sin(angle)];
    }),
  );

test.each([
  ["left open", SQUARE.slice(0, -1)],
  ["with a corner clicked twice", SQUARE.toSpliced(1, 0, SQUARE[1]!)],
  ["with heights", SQUARE.map((corner) => [...corner, 0])],
  ["with numbers as text", SQUARE.map((corner) => corner.map(String))],
])("an outline %s gives the clean one", (_, outline) => {
  expect(read(feature([outline], "Polygon", { NAME: " Depot ", "name:ar": "المستودع" }))).toEqual([
    { name: "Depot", nameAr: "المستودع", polygon: { type: "Polygon", coordinates: [SQUARE] } },
  ]);
});

test("holes, either winding, and parts that share an edge are kept", () => {
  const hole = ring([0, 0], [2, 1], [1, 2], [0, 0]);
  const parts = [[SQUARE.toReversed(), hole], [ring([4, 0], [8, 0], [4, 4], [4, 0])]];
  expect(read(feature(parts, "MultiPolygon"))[0]?.polygon.coordinates).toEqual(parts);
});

test.each([
  ["latitude and longitude are swapped", feature([SQUARE.map((corner) => corner.toReversed())])],
  ["crosses itself", feature([ring([0, 0], [4, 4], [4, 0], [0, 4])])],
  ["crosses itself", feature([SQUARE, ring([1, 1], [6, 1], [1, 2])])],
  ["a hole lies outside", feature([SQUARE, ring([5, 5], [6, 5], [5, 6])])],
  ["all lie on one line", feature([ring([0, 0], [1, 1], [3, 3])])],
  ["three different corners", feature([ring([0, 0], [1, 1])])],
  ["is not in degrees", feature([SQUARE.map(([lng, lat]) => [lng * 1e5, lat * 1e5])])],
  ["is not an area", feature([47.9, 29.3], "Point")],
  ["not rings of", feature(SQUARE)],
  ['no "name" property', feature([SQUARE], "Polygon", {})],
  ['Feature 2 ("Depot"): an earlier', { features: [feature([SQUARE]), feature([SQUARE])] }],
  ["has no zones", { features: [] }],
  ["not a GeoJSON FeatureCollection", [1, 2]],
])("refuses with: %s", (cause, json) => {
  expect(() => read(json)).toThrow(cause);
});

test("the vertex limit is exact, and a file far past it is refused unparsed", () => {
  expect(() => checkVertexLimit(read(feature([circle(MAX_ZONE_VERTICES)])))).not.toThrow();
  expect(() => checkVertexLimit(read(feature([circle(MAX_ZONE_VERTICES + 1)])))).toThrow(
    "20000 vertices",
  );
  expect(() => readGeoJson(Buffer.alloc(1_000_000, "["))).toThrow("20000 vertices");
});

test("an outline crosses itself exactly when Turf says that it does", () => {
  // Scattered, since the two may differ on corners that lie exactly in line.
  const corner = fc.nat().map((seed) => [Math.sin(seed + 1), Math.sin(Math.SQRT2 * seed)]);
  fc.assert(
    fc.property(
      fc.uniqueArray(corner, { minLength: 3, maxLength: 7, selector: String }),
      (steps) => {
        const outline = ring(...steps, steps[0]!);
        const { features } = kinks({ type: "Polygon", coordinates: [outline] });
        expect(firstCrossing([outline]) !== undefined).toBe(features.length > 0);
      },
    ),
    RUNS,
  );
});

test("any file gives zones that a phone can read, or a refusal", () => {
  const corner = fc.oneof(
    { weight: 30, arbitrary: fc.tuple(fc.nat(4), fc.nat(4)).map((step) => ring(step)[0]) },
    { weight: 1, arbitrary: fc.jsonValue() },
  );
  const rings = fc.array(fc.array(corner, { maxLength: 6 }), { maxLength: 2 });
  const anyFeature = fc.oneof(
    rings.map((coordinates) => feature(coordinates)),
    fc.array(rings, { maxLength: 2 }).map((coordinates) => feature(coordinates, "MultiPolygon")),
    fc.jsonValue().map((name) => feature([SQUARE], "Polygon", { name })),
    fc.jsonValue(),
  );
  fc.assert(
    fc.property(anyFeature, (json) => {
      try {
        for (const zone of read(json)) zoneShapeSchema.parse(zone.polygon);
      } catch (error) {
        expect(error).toBeInstanceOf(ImportRefused);
      }
    }),
    RUNS,
  );
});
