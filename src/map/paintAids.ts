import type { SkCanvas } from '@shopify/react-native-skia';

import { BEACONS, BUOYS } from '../lib/chart/classes';
import { lightCharacter, lightSector } from '../lib/chart/lightCharacter';
import type { Attributes, TileFeature } from '../lib/chart/vectorTile';
import { RADIANS_PER_DEGREE } from '../lib/geo/sphere';
import type { ChartPalette } from '../theme/chartPalettes';
import { aidLabel, aidShapes, lightColour } from './aidSymbols';
import { circleSvg, type MarkPen } from './markPen';
import type { Mark } from './marks';
import type { PaintKit } from './paintKit';
import { SECTOR_REACH_DP } from './scene';
import type { ScreenPoint, View } from './view';

/** Everything that shares one position: a buoy or beacon, its topmark and its lights. */
export type Aid = ScreenPoint & { body?: TileFeature; topmark?: Attributes; lights: Attributes[] };

const FLARE = 'M1.5 1.5L9.5 5.5A2.9 2.9 0 1 1 5.5 9.5Z';
const MAJOR_RANGE_NM = 10;

const isMajor = ({ lights }: Aid): boolean => lights.some(({ VALNMR }) => Number(VALNMR) >= MAJOR_RANGE_NM);

/** The aids that show at a zoom, major lights first. */
export function aidsAmong(marks: readonly Mark[], zoom: number): Aid[] {
  const aids = new Map<string, Aid>();
  for (const { x, y, feature } of marks) {
    const { cls, attributes } = feature;
    const isBody = BUOYS.has(cls) || BEACONS.has(cls);
    if (!isBody && cls !== 'LIGHTS' && cls !== 'TOPMAR' && cls !== 'DAYMAR') continue;
    const aid = aids.get(`${x}/${y}`) ?? { x, y, lights: [] };
    aids.set(`${x}/${y}`, aid);
    if (isBody) aid.body = feature;
    else if (cls === 'LIGHTS') aid.lights.push(attributes);
    else aid.topmark = attributes;
  }
  return [...aids.values()]
    .filter((aid) => isMajor(aid) || zoom >= (aid.lights.length > 0 && aid.body ? 10 : 11))
    .sort((a, b) => Number(isMajor(b)) - Number(isMajor(a)));
}

export function paintSectors(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  aids: readonly Aid[],
  palette: ChartPalette,
): void {
  const radiusDp = view.zoom < 12 ? 45 : 80;
  for (const { x, y, lights } of aids)
    for (const light of lights) {
      const sector = lightSector(light);
      if (!sector) continue;
      const along = (share: number, distanceDp: number): number[] => {
        const angle = (sector.fromDeg + share * sector.sweepDeg - view.bearingDeg) * RADIANS_PER_DEGREE;
        return [x + distanceDp * Math.sin(angle), y - distanceDp * Math.cos(angle)];
      };
      const limits = [0, 1].map((share) => [x, y, ...along(share, Math.min(SECTOR_REACH_DP, radiusDp * 1.6))]);
      kit.drawPaths(canvas, limits, false, kit.stroke(palette.quietInk, 0.7, [4, 3]));
      const steps = Math.ceil(sector.sweepDeg / 4);
      const arc = Array.from({ length: steps + 1 }, (_, step) => along(step / steps, radiusDp)).flat();
      kit.drawPaths(canvas, [arc], false, kit.stroke(palette.quietInk, 4), kit.stroke(palette[lightColour(light)], 3));
    }
}

export function paintAids(pen: MarkPen, aids: readonly Aid[], zoom: number): void {
  const scale = zoom < 11 ? 0.55 : zoom < 12.5 ? 0.75 : 1;
  for (const aid of aids) {
    if (aid.lights.length > 0)
      pen.symbol(aid, [{ svg: FLARE, fill: lightColour(aid.lights[0]) }], isMajor(aid) ? 1.3 : scale);
    if (aid.body) pen.symbol(aid, aidShapes(aid.body, aid.topmark), scale);
    else pen.symbol(aid, [{ svg: circleSvg(isMajor(aid) ? 2.6 : 1.6), fill: 'ink' }]);
    pen.reserve({ x: aid.x, y: aid.y - (aid.body ? 6 * scale : 0) }, 8 * scale);
  }
}

export function labelAids(pen: MarkPen, aids: readonly Aid[], zoom: number): void {
  for (const aid of aids) {
    const isBuoy = BUOYS.has(aid.body?.cls ?? '');
    const showsLight = aid.lights.length > 0 && zoom >= (isMajor(aid) ? 10 : 13);
    const words = [
      aid.body && zoom >= 12 && aidLabel(aid.body.attributes),
      showsLight && lightCharacter(aid.lights, !isMajor(aid) && zoom < 14),
    ];
    const text = words.filter(Boolean).join(' ');
    if (text) pen.textBeside(aid, text, { font: isBuoy ? 'italic' : 'regular', size: 11, colour: 'ink' });
  }
}
