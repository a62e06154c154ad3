import { distanceToPaths } from '../lib/chart/planar';
import type { TileFeature, VectorTile } from '../lib/chart/vectorTile';

const ON_EDGE_UNITS = 3;
const limits = new WeakMap<TileFeature, number[][]>();

/** An area's outline as open paths, without the sides where a cell's edge merely cuts it off. */
export function trueLimits(area: TileFeature, tile: VectorTile): number[][] {
  const known = limits.get(area);
  if (known) return known;
  const edges = tile.features.filter(({ cls }) => cls === 'M_COVR').flatMap(({ paths }) => paths);
  const isOnEdge = (x: number, y: number): boolean => distanceToPaths(edges, true, x, y) <= ON_EDGE_UNITS;
  const runs: number[][] = [];
  for (const ring of area.paths) {
    let run: number[] | null = null;
    for (let index = 0; index < ring.length; index += 2) {
      const next = (index + 2) % ring.length;
      const [x, y, nextX, nextY] = [ring[index], ring[index + 1], ring[next], ring[next + 1]];
      if (isOnEdge((x + nextX) / 2, (y + nextY) / 2) && isOnEdge(x, y) && isOnEdge(nextX, nextY)) run = null;
      else if (run) run.push(nextX, nextY);
      else runs.push((run = [x, y, nextX, nextY]));
    }
  }
  limits.set(area, runs);
  return runs;
}
