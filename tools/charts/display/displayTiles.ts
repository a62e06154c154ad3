import { Clipper } from 'clipper2-ts';

import { clamp } from '../../../src/lib/basics/numbers';
import { BLOCK_ZOOM } from '../../../src/lib/chart/format';
import { encodeVectorTile } from '../encodeVectorTile';
import { cutToBox, GRID_SIZE, reshaped, tileBox } from '../geometry';
import type { Feature, TileContent, TileMaker } from '../model';
import { toTileUnits } from '../tileUnits';
import { thinSoundings } from './thinSoundings';

const EXTENT = 4096;
const TILE_DP = 512;
const MARGIN = 1 / 64;
const MIN_ZOOM = 4;
const MAX_ZOOM = 14;
const SOUNDING_SPACING_DP = 44;
/** About the map's scale at zoom 0, in middle latitudes. */
const SCALE_AT_ZOOM_0 = 3.6e8;
const UNDRAWN_ATTRIBUTES = { SORDAT: undefined, SORIND: undefined, INFORM: undefined, cell: undefined };

function simplified(feature: Feature, tolerance: number): Feature[] {
  if (feature.type === 'point') return [feature];
  const paths = feature.paths.map((path) => Clipper.ramerDouglasPeucker(path, tolerance));
  // An islet too small for its outline stays as a dot.
  if (feature.cls === 'LNDARE' && paths.every((path) => path.length < 3))
    return reshaped({ ...feature, type: 'point' }, [[paths[0][0]]]);
  return reshaped(feature, paths);
}

export function encodeDisplayTile({ id, features }: TileContent, isLeaf: boolean): Uint8Array {
  const unitsPerDp = GRID_SIZE / 2 ** id.z / TILE_DP;
  const thinned = isLeaf ? features : thinSoundings(features, SOUNDING_SPACING_DP * unitsPerDp);
  const drawn = cutToBox(thinned, tileBox(id, MARGIN))
    .filter(
      ({ type, box }) => isLeaf || type !== 'line' || box.right - box.left + box.bottom - box.top > 3 * unitsPerDp,
    )
    .flatMap((feature) => simplified(feature, (isLeaf ? 0.1 : 0.35) * unitsPerDp))
    .map((feature) => ({ ...feature, attributes: { ...feature.attributes, ...UNDRAWN_ATTRIBUTES } }));
  return encodeVectorTile(toTileUnits(drawn, id, EXTENT), EXTENT);
}

/** Generalised tiles for drawing, down to the zoom that suits the largest-scale cell in each. */
export const displayTiles: TileMaker = {
  kind: 'display',
  make(tile) {
    if (tile.id.z < MIN_ZOOM) return { leaf: false };
    const scales = tile.features
      .filter(({ cls }) => cls === 'M_COVR')
      .map(({ attributes }) => Number(attributes.scale));
    const leaf = tile.id.z >= clamp(Math.floor(Math.log2(SCALE_AT_ZOOM_0 / Math.min(...scales))), BLOCK_ZOOM, MAX_ZOOM);
    return { bytes: encodeDisplayTile(tile, leaf), leaf };
  },
};
