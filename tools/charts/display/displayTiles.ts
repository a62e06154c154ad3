import { Clipper } from 'clipper2-ts';

import { clamp } from '../../../src/lib/basics/numbers';
import { SUBMERGED_DANGERS } from '../../../src/lib/chart/classes';
import { BLOCK_ZOOM } from '../../../src/lib/chart/format';
import { encodeVectorTile } from '../encodeVectorTile';
import { boxOf, cutToBox, GRID_SIZE, reshaped, tileBox } from '../geometry';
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

const mustStay = ({ cls }: Feature): boolean => cls === 'LNDARE' || SUBMERGED_DANGERS.has(cls);
const spanOf = ({ left, top, right, bottom }: Feature['box']): number => right - left + bottom - top;

/** An islet or a danger too small for its outline stays as a point. */
function withSpecksAsPoints(feature: Feature, leastSpan: number): Feature[] {
  if (feature.type === 'point' || !mustStay(feature)) return [feature];
  const isSpeck = (path: Feature['paths'][number]): boolean =>
    spanOf(boxOf([path])) < leastSpan && (feature.type === 'line' || Clipper.area(path) > 0);
  const specks = feature.paths.filter(isSpeck);
  if (specks.length === 0) return [feature];
  const outlines = feature.paths.filter((path) => spanOf(boxOf([path])) >= leastSpan);
  return [
    ...reshaped(feature, outlines),
    ...specks.flatMap((path) => reshaped({ ...feature, type: 'point' }, [[path[0]]])),
  ];
}

function simplified(feature: Feature, tolerance: number): Feature[] {
  if (feature.type === 'point') return [feature];
  const paths = feature.paths.map((path) => Clipper.ramerDouglasPeucker(path, tolerance));
  // A reef or a spit too thin to keep its width stays as a line.
  const slivers =
    feature.type === 'area' && mustStay(feature) ? feature.paths.filter((_, index) => paths[index].length < 4) : [];
  return [
    ...reshaped(feature, paths),
    ...reshaped(
      { ...feature, type: 'line' },
      slivers.map((ring) => [...ring, ring[0]]),
    ),
  ];
}

export function encodeDisplayTile({ id, features }: TileContent, isLeaf: boolean): Uint8Array {
  const unitsPerDp = GRID_SIZE / 2 ** id.z / TILE_DP;
  const thinned = isLeaf ? features : thinSoundings(features, SOUNDING_SPACING_DP * unitsPerDp);
  const drawn = cutToBox(thinned, tileBox(id, MARGIN))
    .flatMap((feature) => withSpecksAsPoints(feature, (isLeaf ? 0.5 : 3) * unitsPerDp))
    .filter(({ type, box }) => isLeaf || type !== 'line' || spanOf(box) >= 3 * unitsPerDp)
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
