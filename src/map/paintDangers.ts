import { BEACONS, STRUCTURES, SUBMERGED_DANGERS } from '../lib/chart/classes';
import type { TileFeature } from '../lib/chart/vectorTile';
import { chartedDepth } from '../lib/units/units';
import type { ChartStyle } from './chartStyle';
import { isDangerous, isIsolatedDanger, showsEveryDanger } from './depthRules';
import { circleSvg, type MarkPen, type Shape } from './markPen';
import type { Mark } from './marks';

/** An outline smaller than this is easily missed, so it gets a symbol too. */
const LEAST_OUTLINE_DP = { islet: 5, danger: 12 };
const WRECK = 'M-5.5 0H5.5M0 -4V4M-3 -2.5V2.5M3 -2.5V2.5';
const SUNKEN_ROCK = 'M-4 0H4M0 -4V4';
const DRYING_ROCK = 'M-4 0H4M-2.2 -3.6L2.2 3.6M2.2 -3.6L-2.2 3.6';
const COVERS_AND_UNCOVERS = 4;

function dangerShapes({ cls, attributes }: TileFeature, isRinged: boolean, isIsolated: boolean): Shape[] {
  const rock = attributes.WATLEV === COVERS_AND_UNCOVERS ? DRYING_ROCK : SUNKEN_ROCK;
  const svg = cls === 'WRECKS' ? WRECK : cls === 'UWTROC' ? rock : circleSvg(1.5);
  const shapes: Shape[] = [];
  if (isRinged) shapes.push({ svg: circleSvg(7), fill: 'veryShallow', line: 'ink', dash: [1.2, 1.8] });
  if (isIsolated) shapes.push({ svg: circleSvg(8), line: 'magenta' });
  return [...shapes, { svg, line: isRinged || cls === 'UWTROC' ? 'ink' : 'quietInk' }];
}

/** Islets, rocks, wrecks, obstructions and piles. No layer turns them off. */
export function paintDangers(pen: MarkPen, marks: readonly Mark[], zoom: number, style: ChartStyle): void {
  const showsAll = showsEveryDanger(zoom);
  const scale = zoom < 10 ? 0.5 : showsAll ? 0.9 : 0.7;
  const sounded: Mark[] = [];
  for (const mark of marks) {
    const { cls, type, attributes } = mark.feature;
    if (SUBMERGED_DANGERS.has(cls) && mark.sizeDp < LEAST_OUTLINE_DP.danger) {
      const isIsolated = isIsolatedDanger(attributes, mark.aroundM, style.neededDepthM);
      if (!isIsolated && !showsAll) continue;
      const isRinged = isIsolated || (cls !== 'UWTROC' && isDangerous(attributes, style.neededDepthM));
      pen.symbol(mark, dangerShapes(mark.feature, isRinged, isIsolated), scale);
      pen.reserve(mark, (isRinged ? 8 : 4) * scale);
      if (zoom >= (isIsolated ? 12 : 14) && typeof attributes.VALSOU === 'number') sounded.push(mark);
    } else if (
      type === 'point' &&
      (STRUCTURES.has(cls) || (BEACONS.has(cls) && (!style.layers.navAids || zoom < 11)))
    ) {
      if (showsAll || BEACONS.has(cls) || cls === 'OFSPLF') pen.symbol(mark, [{ svg: circleSvg(1.5), fill: 'coast' }]);
    }
  }
  for (const mark of marks)
    if (mark.feature.cls === 'LNDARE' && mark.sizeDp < LEAST_OUTLINE_DP.islet) {
      pen.symbol(mark, [{ svg: circleSvg(2.6), fill: 'land', line: 'ink' }], zoom < 10 ? 0.8 : 1);
      pen.reserve(mark, 3);
    }
  for (const mark of sounded) {
    const depth = chartedDepth(Number(mark.feature.attributes.VALSOU), style.depthUnit);
    pen.textBeside(mark, `(${depth})`, { font: 'italic', size: 11, colour: 'ink' });
  }
}
