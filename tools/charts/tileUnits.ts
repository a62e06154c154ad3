import { Clipper } from 'clipper2-ts';

import type { TileId } from '../../src/lib/chart/tileId';
import { orderedRings, reshaped, tileBox } from './geometry';
import type { Feature } from './model';

const LEAST_VERTICES = { point: 1, line: 2, area: 3 };

/** Moves features from the world grid onto a tile's own, and drops what collapses there. */
export function toTileUnits(features: readonly Feature[], tile: TileId, extent: number): Feature[] {
  const { left, top, right } = tileBox(tile);
  const scale = extent / (right - left);
  return features.flatMap((feature) => {
    const paths = feature.paths
      .map((path) => path.map(({ x, y }) => ({ x: Math.round((x - left) * scale), y: Math.round((y - top) * scale) })))
      .map((path) => Clipper.stripDuplicates(path, feature.type === 'area'))
      .filter((path) => path.length >= LEAST_VERTICES[feature.type]);
    const needsOrdering = feature.type === 'area' && paths.some((ring) => Clipper.area(ring) <= 0);
    return reshaped(feature, needsOrdering ? orderedRings(paths) : paths);
  });
}
