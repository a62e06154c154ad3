import type { Attributes } from '../lib/chart/vectorTile';

export type DepthBand = 'unsurveyed' | 'drying' | 'veryShallow' | 'shallow' | 'middling' | 'deep';

/** While the draft is not known, the chart assumes the worst of a range of boats. */
const UNKNOWN_DRAFT_NEEDS_M = { least: 1, most: 5 };
/** From here every danger shows, and not only those in otherwise safe water. */
const ALL_DANGERS_ZOOM = 12;

/** With a needed depth, the two darker blues are too shallow and the safety contour runs round them. */
export function depthBand({ DRVAL1, DRVAL2 }: Attributes, neededDepthM: number | null): DepthBand {
  if (typeof DRVAL1 !== 'number') return 'unsurveyed';
  if (DRVAL1 < 0) return 'drying';
  if (neededDepthM === null)
    return DRVAL1 < 1.8 ? 'veryShallow' : DRVAL1 < 5 ? 'shallow' : DRVAL1 < 9 ? 'middling' : 'deep';
  if (DRVAL1 < neededDepthM) return Number(DRVAL2) > neededDepthM && DRVAL1 > 0 ? 'shallow' : 'veryShallow';
  return DRVAL1 < Math.max(9, 2 * neededDepthM) ? 'middling' : 'deep';
}

/** Whether the boat could strike a wreck, rock or obstruction. */
export function isDangerous({ VALSOU, CATWRK, CATOBS }: Attributes, neededDepthM: number | null): boolean {
  if (typeof VALSOU === 'number') return VALSOU < (neededDepthM ?? UNKNOWN_DRAFT_NEEDS_M.most);
  return CATWRK !== 1 && CATOBS !== 7;
}

/** `aroundM` is the least depth of the water round it, or null where that is not known. */
export function isIsolatedDanger(attributes: Attributes, aroundM: number | null, neededDepthM: number | null): boolean {
  const waterLooksSafe = aroundM === null || aroundM >= (neededDepthM ?? UNKNOWN_DRAFT_NEEDS_M.least);
  return waterLooksSafe && isDangerous(attributes, neededDepthM);
}

export function showsEveryDanger(zoom: number): boolean {
  return zoom >= ALL_DANGERS_ZOOM;
}
