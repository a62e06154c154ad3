import { BLOCK_ZOOM, GRID_BITS, MAX_DETAIL_ZOOM } from '../../src/lib/chart/format';
import { encodeVectorTile } from './encodeVectorTile';
import { cutToBox, tileBox, vertexCount } from './geometry';
import type { TileMaker } from './model';
import { toTileUnits } from './tileUnits';

/** Small enough for a phone to decode within a frame or two. */
const MAX_VERTICES = 6000;
/** Features reach this share of a side past the tile, so a question near its edge needs no neighbour. */
const MARGIN = 1 / 32;
/** These repeat the edges of areas. */
const DRAWN_ONLY = new Set(['DEPCNT', 'COALNE']);

/** Ungeneralised features with their attributes. Tiles split where the chart is dense, and only leaves are stored. */
export const detailTiles: TileMaker = {
  kind: 'detail',
  make({ id, features }) {
    const kept = features.filter(({ cls }) => !DRAWN_ONLY.has(cls));
    if (id.z < BLOCK_ZOOM || (id.z < MAX_DETAIL_ZOOM && vertexCount(kept) > MAX_VERTICES)) return { leaf: false };
    const extent = 2 ** (GRID_BITS - id.z);
    return {
      bytes: encodeVectorTile(toTileUnits(cutToBox(kept, tileBox(id, MARGIN)), id, extent), extent),
      leaf: true,
    };
  },
};
