import { BEACONS } from '../lib/chart/classes';
import type { Attributes, TileFeature } from '../lib/chart/vectorTile';
import type { ChartColour } from '../theme/chartPalettes';
import { circleSvg, type Shape } from './markPen';

type Body = { svg: string; heightDp: number };

const COLOURS: Record<string, [colour: ChartColour, letter: string]> = {
  1: ['white', 'W'],
  2: ['black', 'B'],
  3: ['red', 'R'],
  4: ['green', 'G'],
  6: ['yellow', 'Y'],
  11: ['caution', 'Or'],
};
const PILLAR: Body = { svg: 'M-6 0L-3 -4L-2 -14H2L3 -4L6 0Z', heightDp: 14 };
const BEACON: Body = { svg: 'M-2.5 0V-14H2.5V0Z', heightDp: 14 };
/** By BOYSHP: conical, can, spherical, spar, barrel and super-buoy. */
const BUOY_BODIES: Record<string, Body> = {
  1: { svg: 'M-6 0Q-4 -8 0 -12Q4 -8 6 0Z', heightDp: 12 },
  2: { svg: 'M-5 0V-10H5V0Z', heightDp: 10 },
  3: { svg: 'M-4.5 0A6 6 0 1 1 4.5 0Z', heightDp: 10 },
  5: { svg: 'M-1.8 0V-15H1.8V0Z', heightDp: 15 },
  6: { svg: 'M-5 0Q-8 -4 -5 -8H5Q8 -4 5 0Z', heightDp: 8 },
  7: { svg: 'M-8 0L-6 -7H6L8 0Z', heightDp: 7 },
};
const coneUp = (y: number): string => `M-3 ${y}L0 ${y - 5}L3 ${y}Z`;
const coneDown = (y: number): string => `M-3 ${y - 5}L0 ${y}L3 ${y - 5}Z`;
const board = (y: number): string => `M-2.5 ${y}V${y - 5}H2.5V${y}Z`;
/** By TOPSHP, each standing on `y`. */
const TOPMARKS: Record<string, (y: number) => string> = {
  1: coneUp,
  2: coneDown,
  3: (y) => circleSvg(2.5, y - 2.5),
  4: (y) => circleSvg(2.2, y - 2.2) + circleSvg(2.2, y - 7.6),
  5: board,
  6: board,
  7: (y) => `M-2.5 ${y}L2.5 ${y - 5}M2.5 ${y}L-2.5 ${y - 5}`,
  10: (y) => coneUp(y) + coneDown(y - 5.5),
  11: (y) => coneDown(y) + coneUp(y - 6),
  12: (y) => `M0 ${y}L-3 ${y - 3}L0 ${y - 6}L3 ${y - 3}Z`,
  13: (y) => coneUp(y) + coneUp(y - 6),
  14: (y) => coneDown(y) + coneDown(y - 6),
  19: board,
  20: board,
  21: board,
  24: coneUp,
  25: coneDown,
};
/** The TOPSHP of the north, east, south and west marks, by CATCAM. */
const CARDINAL_TOPMARKS: Record<string, number> = { 1: 13, 2: 11, 3: 14, 4: 10 };
const VERTICAL_STRIPES = '2';

const coloursOf = ({ COLOUR }: Attributes): [ChartColour, string][] =>
  String(COLOUR)
    .split(',')
    .flatMap((code) => (COLOURS[code] ? [COLOURS[code]] : []));

/** White and yellow lights are both charted in yellow. */
export function lightColour(light: Attributes): ChartColour {
  const colour = coloursOf(light)[0]?.[0];
  return colour === 'red' || colour === 'green' ? colour : colour ? 'yellow' : 'magenta';
}

/** A buoy or beacon that stands on its position, with the attributes of its topmark or daymark if it has one. */
export function aidShapes({ cls, attributes }: TileFeature, topmark?: Attributes): Shape[] {
  const { svg, heightDp } = BEACONS.has(cls) ? BEACON : (BUOY_BODIES[String(attributes.BOYSHP)] ?? PILLAR);
  const colours = coloursOf(attributes).map(([colour]) => colour);
  const isStriped = String(attributes.COLPAT) === VERTICAL_STRIPES;
  const shapes: Shape[] = [{ svg, fill: colours[0] ?? 'white' }];
  for (let index = 1; index < colours.length; index++) {
    const share = index / colours.length;
    shapes.push({
      svg,
      fill: colours[index],
      clip: isStriped ? [12 * share - 6, -16, 9, 1] : [-9, heightDp * (share - 1), 9, 1],
    });
  }
  shapes.push({ svg, line: 'ink' }, { svg: circleSvg(1.4), fill: 'halo', line: 'ink' });
  const top = TOPMARKS[String(topmark?.TOPSHP ?? CARDINAL_TOPMARKS[String(attributes.CATCAM)])];
  if (top) shapes.push({ svg: top(-heightDp - 1.5), fill: coloursOf(topmark ?? {})[0]?.[0] ?? 'black', line: 'ink' });
  return shapes;
}

/** Its colours and the number or letters painted on it, as in R "4". */
export function aidLabel(attributes: Attributes): string {
  const painted = /(?:^|\s)(\d+[A-Z]{0,3}|[A-Z]{1,3}\d*)$/.exec(String(attributes.OBJNAM ?? ''))?.[1];
  const letters = coloursOf(attributes).map(([, letter]) => letter);
  return [letters.join(''), painted && `"${painted}"`].filter(Boolean).join(' ');
}
