import { Clipper, FillRule } from 'clipper2-ts';
import { contours } from 'd3-contour';

import type { Attributes } from '../../../src/lib/chart/vectorTile';
import { METRES_PER_NM } from '../../../src/lib/geo/sphere';
import { PRACTICE_HALF_HEIGHT_NM, PRACTICE_HALF_WIDTH_NM } from '../../../src/lib/practice/archipelago';
import { orderedRings, wound } from '../../charts/geometry';
import type { GridPoint } from '../../charts/model';
import type { SourceFeature } from '../../charts/sources/geoJson';
import { area, circle, line, point, rectangle, type Spot } from './sketch';
import { groundHeightM, HIGH_WATER_M, seededRandom } from './terrain';

type Rings = GridPoint[][];

const CONTOURS_M = [-HIGH_WATER_M, 0, 2, 5, 10, 20, 30];
const DEEPEST_M = 60;
const STEP_NM = 0.02;
const UNITS_PER_NM = 10000;

export const EXTENT = rectangle(
  -PRACTICE_HALF_WIDTH_NM,
  -PRACTICE_HALF_HEIGHT_NM,
  PRACTICE_HALF_WIDTH_NM,
  PRACTICE_HALF_HEIGHT_NM,
);
const CHANNEL = rectangle(-1.66, -0.2, -1.54, 1.2);
const ISLET = circle([0.6, -2.2], 15 / METRES_PER_NM);
const UNSURVEYED = rectangle(5.2, 4.2, 6.6, 5.4);

const toRing = (spots: Spot[]): GridPoint[] =>
  spots.map(([east, north]) => ({ x: Math.round(east * UNITS_PER_NM), y: Math.round(north * UNITS_PER_NM) }));
const toSpots = (ring: GridPoint[]): Spot[] => ring.map(({ x, y }) => [x / UNITS_PER_NM, y / UNITS_PER_NM]);

function areas(cls: string, rings: Rings, attributes: Attributes): SourceFeature[] {
  const polygons: Spot[][][] = [];
  for (const ring of orderedRings(rings)) {
    if (Clipper.area(ring) > 0) polygons.push([]);
    polygons[polygons.length - 1].push(toSpots(ring));
  }
  return polygons.map((polygon) => area(cls, polygon, attributes));
}

/** For each contour, all ground that is shallower. */
function shallowerThanContours(): Rings[] {
  const columns = Math.round((2 * PRACTICE_HALF_WIDTH_NM) / STEP_NM);
  const rows = Math.round((2 * PRACTICE_HALF_HEIGHT_NM) / STEP_NM);
  const spotAt = ([column, row]: number[]): Spot => [
    column * STEP_NM - PRACTICE_HALF_WIDTH_NM,
    row * STEP_NM - PRACTICE_HALF_HEIGHT_NM,
  ];
  const heightsM = Array.from({ length: columns * rows }, (_, index) =>
    groundHeightM(spotAt([(index % columns) + 0.5, Math.floor(index / columns) + 0.5])),
  );
  return CONTOURS_M.map((depthM) =>
    contours()
      .size([columns, rows])
      .contour(heightsM, -depthM)
      .coordinates.flatMap((polygon) =>
        polygon.map((ring, index) => wound(toRing(ring.slice(1).map(spotAt)), index === 0)),
      ),
  );
}

function soundings(unsounded: Rings): SourceFeature[] {
  const random = seededRandom(38);
  return Array.from({ length: 16000 }, (): Spot => [
    (2 * random() - 1) * PRACTICE_HALF_WIDTH_NM,
    (2 * random() - 1) * PRACTICE_HALF_HEIGHT_NM,
  ]).flatMap((spot) => {
    const depthM = Math.floor(-groundHeightM(spot) * 10) / 10;
    const isSounded =
      depthM > 0 &&
      random() < 6 / (depthM + 3) &&
      !unsounded.some((ring) => Clipper.pointInPolygon(toRing([spot])[0], ring) !== 2);
    return isSounded ? [point('SOUNDG', spot, { DEPTH: depthM > 20 ? Math.floor(depthM) : depthM })] : [];
  });
}

/** Land, depth areas, contours and soundings, which together cover the chart once. */
export function groundFeatures(): SourceFeature[] {
  const [channel, islet, unsurveyed, extent] = [CHANNEL, ISLET, UNSURVEYED, EXTENT].map(toRing);
  const minus = (rings: Rings, removed: Rings): Rings => Clipper.difference(rings, removed, FillRule.NonZero);
  const shallower = [...shallowerThanContours().map((rings) => minus(rings, [channel])), [extent]];
  const outlines = (cls: string, rings: Rings, attributes: Attributes): SourceFeature[] =>
    rings.map((ring) => line(cls, toSpots([...ring, ring[0]]), attributes));
  const land = [...shallower[0], islet];
  return [
    ...areas('LNDARE', land, {}),
    ...outlines('COALNE', land, {}),
    ...CONTOURS_M.flatMap((DRVAL1, index) => {
      const band = minus(minus(shallower[index + 1], shallower[index]), [channel, islet, unsurveyed]);
      const contour = index > 0 ? outlines('DEPCNT', shallower[index], { VALDCO: DRVAL1 }) : [];
      return [...areas('DEPARE', band, { DRVAL1, DRVAL2: CONTOURS_M[index + 1] ?? DEEPEST_M }), ...contour];
    }),
    area('DRGARE', [CHANNEL], { DRVAL1: 4.5, OBJNAM: 'Port Tern Channel' }),
    area('UNSARE', [UNSURVEYED]),
    ...soundings([channel, islet, unsurveyed]),
  ];
}
