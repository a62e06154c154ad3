import { metresPerWorld, toWorld } from '../geo/mercator';
import type { LatLon } from '../geo/sphere';
import { findServingTile, readVectorTile, type ChartSet } from './chartSet';
import { DEPTH_AREAS, INLAND_WATERS, SUBMERGED_DANGERS } from './classes';
import { MAX_DETAIL_ZOOM } from './format';
import { distanceToPaths, ringsContain } from './planar';
import { tileAt } from './tileId';
import type { TileFeature } from './vectorTile';

export type Inspection = {
  kind: 'land' | 'water' | 'uncharted';
  /** The least charted depth, negative where it dries. Null on land, and where any depth here is unknown. */
  minDepthM: number | null;
  features: Omit<TileFeature, 'paths'>[];
};

/** A point or line feature counts within this distance. */
export const POINT_REACH_M = 10;
/** A gap between areas narrower than this is a seam, not uncharted water. */
export const SEAM_M = 0.5;

function leastDepthM(features: readonly TileFeature[]): number | null {
  let leastM = Infinity;
  for (const { cls, attributes } of features) {
    const key = DEPTH_AREAS.has(cls)
      ? 'DRVAL1'
      : cls === 'SOUNDG'
        ? 'DEPTH'
        : SUBMERGED_DANGERS.has(cls)
          ? 'VALSOU'
          : null;
    if (!key) continue;
    const depthM = attributes[key];
    if (typeof depthM === 'number') leastM = Math.min(leastM, depthM);
    else if (attributes.CATWRK !== 1 && attributes.CATOBS !== 7) return null;
  }
  return leastM;
}

function isGround({ cls, type }: TileFeature): boolean {
  return type === 'area' && (cls === 'LNDARE' || DEPTH_AREAS.has(cls) || INLAND_WATERS.has(cls));
}

/** What the most detailed data says of one position. */
export async function inspectPosition(charts: ChartSet, position: LatLon): Promise<Inspection> {
  const point = toWorld(position);
  const held = findServingTile(charts, 'detail', tileAt(point, MAX_DETAIL_ZOOM));
  if (!held) return { kind: 'uncharted', minDepthM: null, features: [] };

  const tile = await readVectorTile(charts, held.file);
  const tilesAcross = 2 ** held.id.z;
  const x = ((point.x % 1) * tilesAcross - held.id.x) * tile.extent;
  const y = (point.y * tilesAcross - held.id.y) * tile.extent;
  const unitsPerMetre = (tilesAcross * tile.extent) / metresPerWorld(position.lat);
  const isWithin = (feature: TileFeature, reachM: number): boolean =>
    distanceToPaths(feature.paths, feature.type === 'area', x, y) <= reachM * unitsPerMetre;

  const here = tile.features.filter((feature) =>
    feature.type === 'area' ? ringsContain(feature.paths, x, y) : isWithin(feature, POINT_REACH_M),
  );
  if (!here.some(isGround))
    here.push(...tile.features.filter((feature) => isGround(feature) && isWithin(feature, SEAM_M / 2)));

  const ground = here.filter(isGround);
  const isWater = ground.some(({ cls }) => DEPTH_AREAS.has(cls)) && !ground.some(({ cls }) => cls === 'LNDARE');
  return {
    kind: isWater ? 'water' : ground.length > 0 ? 'land' : 'uncharted',
    minDepthM: isWater ? leastDepthM(here) : null,
    features: here.map(({ cls, type, attributes }) => ({ cls, type, attributes })),
  };
}
