import fc from "fast-check";
import { expect, test } from "vitest";
import type { ZoneShape } from "../src/wire/zone";
import { checkZones, shapeCovers } from "../src/zones";
import { forAll } from "./support/property";

// Shapes are drawn on a grid of whole numbers, where arithmetic is exact, and then laid over Kuwait.

type Cell = [number, number];

function onMap([x, y]: Cell): Cell {
  return [(479_000 + x) / 10_000, (293_000 + y) / 10_000];
}

function pointAt(cell: Cell) {
  const [lng, lat] = onMap(cell);
  return { lng, lat };
}

function closed(ring: Cell[]) {
  return [...ring, ring[0]!].map(onMap);
}

function polygon(...rings: Cell[][]): ZoneShape {
  return { type: "Polygon", coordinates: rings.map(closed) };
}

function square(from: number, to: number): Cell[] {
  // prettier-ignore
  return [[from, from], [to, from], [to, to], [from, to]];
}

test.for<[string, Cell, boolean]>([
  ["within", [1, 1], true],
  ["on an edge", [0, 5], true],
  ["on a corner", [10, 10], true],
  ["a centimetre out", [10.001, 5], false],
  ["in line with an edge, past its end", [-1, 10], false],
  ["in the hole", [5, 5], false],
  ["on the hole's edge", [4, 5], true],
  ["level with the hole's edge", [2, 6], true],
])("a point %s", ([, cell, expected]) => {
  expect(shapeCovers(polygon(square(0, 10), square(4, 6)), pointAt(cell))).toBe(expected);
});

test("a MultiPolygon covers each of its parts, an island in a hole included", () => {
  const coordinates = [[square(0, 10), square(2, 8)].map(closed), [closed(square(4, 6))]];
  const covered = [1, 3, 5, 11].map((at) =>
    shapeCovers({ type: "MultiPolygon", coordinates }, pointAt([at, at])),
  );
  expect(covered).toEqual([true, false, true, false]);
});

test("the answer names the zone, and tells having no zones from being outside", () => {
  const zones = [
    { name: "Depot", nameAr: null, polygon: polygon(square(0, 10)) },
    { name: "Port", nameAr: "الميناء", polygon: polygon(square(20, 30)) },
  ];
  const zone = { name: "Port", nameAr: "الميناء" };
  expect(checkZones(pointAt([25, 25]), zones)).toEqual({ outcome: "inside", zone });
  expect(checkZones(pointAt([15, 15]), zones)).toEqual({ outcome: "outside", zone: null });
  expect(checkZones(pointAt([15, 15]), [])).toEqual({ outcome: "no_zones", zone: null });
});

test("a star with a hole covers what its triangles do, in either winding and from any corner", () => {
  // prettier-ignore
  const rays: Cell[] = [[1, 0], [2, 1], [1, 1], [0, 1], [-1, 2], [-1, 0], [-1, -1], [0, -1], [2, -1]];
  const star = (min: number, max: number) =>
    fc.tuple(
      ...rays.map(([x, y]) => fc.integer({ min, max }).map((far): Cell => [x * far, y * far])),
    );
  const turn = ([ax, ay]: Cell, [bx, by]: Cell, [x, y]: Cell) =>
    (bx - ax) * (y - ay) - (by - ay) * (x - ax);
  /** Positive inside the star, and zero on its outline. */
  const depth = (ring: Cell[], cell: Cell) => {
    const sides = ring.map((from, index) => [from, ring[(index + 1) % ring.length]!] as const);
    const facing = sides.find(
      ([a, b]) => turn([0, 0], a, cell) >= 0 && turn(b, [0, 0], cell) >= 0,
    )!;
    return turn(...facing, cell);
  };
  const redrawn = (ring: Cell[], way: number) => {
    const turned = [...ring.slice(way >> 1), ...ring.slice(0, way >> 1)];
    return way % 2 ? turned.reverse() : turned;
  };
  const cells = Array.from({ length: 21 * 21 }, (_, n): Cell => [
    (n % 21) - 10,
    Math.floor(n / 21) - 10,
  ]);

  forAll(
    fc.tuple(star(4, 9), star(1, 3), fc.nat(17), fc.nat(17)),
    ([outline, hole, a, b]) => {
      const shape = polygon(redrawn(outline, a), redrawn(hole, b));
      const isCovered = (cell: Cell) => depth(outline, cell) >= 0 && depth(hole, cell) <= 0;
      expect(cells.filter((cell) => shapeCovers(shape, pointAt(cell)) !== isCovered(cell))).toEqual(
        [],
      );
    },
    100,
  );
});
