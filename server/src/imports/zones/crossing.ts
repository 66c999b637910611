export type Corner = [lng: number, lat: number];

/** Square degrees: about a square centimetre. */
const ROUNDING = 1e-14;

interface Edge {
  ring: number;
  index: number;
  from: Corner;
  to: Corner;
  west: number;
  east: number;
  south: number;
  north: number;
}

function edgesOf(corners: readonly Corner[], ring: number): Edge[] {
  return corners.slice(1).map((to, index) => {
    const from = corners[index] ?? to;
    return {
      ring,
      index,
      from,
      to,
      west: Math.min(from[0], to[0]),
      east: Math.max(from[0], to[0]),
      south: Math.min(from[1], to[1]),
      north: Math.max(from[1], to[1]),
    };
  });
}

function sideOf({ from, to }: Edge, point: Corner): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

/** Negative when the ends of `edge` lie on opposite sides of `line`, and zero when one is on it. */
function straddle(edge: Edge, line: Edge): number {
  return sideOf(line, edge.from) * sideOf(line, edge.to);
}

/**
 * A corner beside the first place where a polygon's closed rings cross, or one ring touches itself.
 * Geometry libraries list every crossing, and a scribble within the vertex limit has a hundred
 * million of them; this sweeps from west to east and stops at one.
 */
export function firstCrossing(rings: readonly (readonly Corner[])[]): Corner | undefined {
  const edges = rings.flatMap(edgesOf).sort((a, b) => a.west - b.west);
  for (const [at, edge] of edges.entries()) {
    const lastIndex = (rings[edge.ring]?.length ?? 0) - 2;
    for (let next = at + 1; ; next += 1) {
      const other = edges[next];
      if (!other || other.west > edge.east) break;
      if (other.south > edge.north || other.north < edge.south) continue;
      const apart = Math.max(straddle(edge, other), straddle(other, edge));
      if (apart > 0) continue;
      const steps = Math.abs(edge.index - other.index);
      const mayTouch = edge.ring !== other.ring || steps === 1 || steps === lastIndex;
      if (apart < 0 || !mayTouch) return edge.to;
    }
  }
  return undefined;
}

export function isFlat(ring: readonly Corner[]): boolean {
  return edgesOf(ring.slice(0, 2), 0).every((edge) =>
    ring.every((corner) => Math.abs(sideOf(edge, corner)) < ROUNDING),
  );
}
