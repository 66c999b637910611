import { MAX_ZONE_VERTICES } from "@driver-shifts/domain/limits";
import type { Zone } from "@driver-shifts/domain/wire/zone";
import { polygonsOf } from "@driver-shifts/domain/zones";
import { z } from "zod";
import { fileText } from "../file-text";
import { ProblemList, refuseFile } from "../problems";
import { quoted, Unreadable } from "../values/unreadable";
import { folded, readName, vocabulary } from "../values/words";
import { readShape } from "./shape";

export type DrawnZone = Pick<Zone, "name" | "nameAr" | "polygon">;

/** Far above what the vertex limit needs. It is checked first, since parsing costs memory for each. */
const MAX_JSON_VALUES = 25 * MAX_ZONE_VERTICES;

const propertyOf = vocabulary({
  name: ["name", "name en", "zone", "zone name", "title", "الاسم", "المنطقة", "اسم المنطقة"],
  nameAr: ["name ar", "arabic name", "الاسم العربي", "الاسم بالعربية"],
});

const feature = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.looseObject({ coordinates: z.array(z.unknown()).optional() }).nullable(),
});
const features = z.union([
  z.object({ features: z.array(feature) }).transform((collection) => collection.features),
  feature.transform((only) => [only]),
]);
type Feature = z.output<typeof feature>;

function refuseTooManyVertices(): never {
  return refuseFile(
    `A company's zones may have ${MAX_ZONE_VERTICES} vertices in all. Simplify the outlines.`,
  );
}

export function checkVertexLimit(zones: readonly DrawnZone[]): void {
  const rings = zones.flatMap(({ polygon }) => polygonsOf(polygon).flat());
  // A ring's last position repeats its first.
  const vertices = rings.reduce((sum, ring) => sum + ring.length - 1, 0);
  if (vertices > MAX_ZONE_VERTICES) refuseTooManyVertices();
}

function featuresIn(bytes: Uint8Array): Feature[] {
  const text = fileText(bytes, "Save it again as UTF-8.");
  if (text.trim() === "") refuseFile("The file is empty.");
  if (text.split(/[[{,]/, MAX_JSON_VALUES).length === MAX_JSON_VALUES) refuseTooManyVertices();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    refuseFile(`The file is not JSON: ${(error as SyntaxError).message}`);
  }
  return (
    features.safeParse(json).data ??
    refuseFile(
      'The file is not a GeoJSON FeatureCollection, with "features" that have a "geometry".',
    )
  );
}

function property({ properties }: Feature, wanted: "name" | "nameAr"): string | undefined {
  const values = Object.entries(properties ?? {})
    .filter(([key]) => propertyOf(key) === wanted)
    // The property of that very name comes before its other spellings.
    .sort(([a], [b]) => Number(folded(b) === "name") - Number(folded(a) === "name"))
    .map(([, value]) => (["string", "number"].includes(typeof value) ? String(value).trim() : ""));
  return values.find(Boolean);
}

/** The zones of a GeoJSON file, or a refusal that lists what is wrong with which. */
export function readGeoJson(bytes: Uint8Array): DrawnZone[] {
  const all = featuresIn(bytes);
  if (all.length === 0) refuseFile("The file has no zones.");
  // Before any geometry: at most three numbers a position, and four positions for three vertices.
  const numbers = all.flatMap(({ geometry }) => geometry?.coordinates?.flat(3) ?? []);
  if (numbers.length > 4 * MAX_ZONE_VERTICES) refuseTooManyVertices();

  const problems = new ProblemList();
  const zones = new Map<string, DrawnZone>();
  for (const [index, each] of all.entries()) {
    const nameAr = property(each, "nameAr");
    const name = property(each, "name") ?? nameAr;
    const place = `Feature ${index + 1}${name ? ` (${quoted(name)})` : ""}`;
    problems.attempt(
      () => {
        if (!name) throw new Unreadable('it has no "name" property, which drivers are shown.');
        if (zones.has(folded(name))) {
          throw new Unreadable("an earlier feature has this name. Rename one, or join them.");
        }
        zones.set(folded(name), {
          name: readName(name),
          nameAr: nameAr ? readName(nameAr) : null,
          polygon: readShape(each.geometry),
        });
      },
      (cause) => ({ row: index + 1, message: `${place}: ${cause}` }),
    );
  }
  problems.refuseIfAny();
  return [...zones.values()];
}
