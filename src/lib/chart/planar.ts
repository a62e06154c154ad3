// Plane geometry on flat paths: x, y, x, y…

/** Even-odd test against rings that are not closed. */
export function ringsContain(rings: readonly number[][], x: number, y: number): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let index = 0, previous = ring.length - 2; index < ring.length; previous = index, index += 2) {
      const y1 = ring[previous + 1];
      const y2 = ring[index + 1];
      if (y1 > y !== y2 > y && x < ring[previous] + ((y - y1) / (y2 - y1)) * (ring[index] - ring[previous]))
        inside = !inside;
    }
  }
  return inside;
}

export function squaredDistanceToSegment(x: number, y: number, x1: number, y1: number, x2: number, y2: number): number {
  const dx = x2 - x1;
  const dy = y2 - y1;
  const along = ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy || 1);
  const share = along < 0 ? 0 : along > 1 ? 1 : along;
  const offX = x1 + share * dx - x;
  const offY = y1 + share * dy - y;
  return offX * offX + offY * offY;
}

/** Distance to the nearest vertex or edge. A path of one vertex is a point. */
export function distanceToPaths(paths: readonly number[][], closed: boolean, x: number, y: number): number {
  let least = Infinity;
  for (const path of paths) {
    for (let index = 0, previous = closed ? path.length - 2 : 0; index < path.length; previous = index, index += 2) {
      least = Math.min(
        least,
        squaredDistanceToSegment(x, y, path[previous], path[previous + 1], path[index], path[index + 1]),
      );
    }
  }
  return Math.sqrt(least);
}
