import type { SkCanvas } from '@shopify/react-native-skia';

import { DEPTH_AREAS, INLAND_WATERS, STRUCTURES, SUBMERGED_DANGERS } from '../lib/chart/classes';
import type { TileFeature } from '../lib/chart/vectorTile';
import { CHART_PALETTES, type ChartColour } from '../theme/chartPalettes';
import { trueLimits } from './cellEdges';
import type { ChartStyle } from './chartStyle';
import { depthBand, isDangerous, type DepthBand } from './depthRules';
import type { PaintKit } from './paintKit';
import type { SceneTile } from './scene';
import { dpPerWorld, worldToScreen, type View } from './view';

type Pass = {
  takes: (feature: TileFeature) => boolean;
  fill?: [colour: ChartColour, opacity?: number];
  line?: [colour: ChartColour, widthDp: number, dashDp?: number[]];
  /** The line is a legal limit, so it must not follow the edge of a cell. */
  isLimit?: boolean;
};

const INTERSECT = 1;
/** Neighbouring areas are simplified apart, so each is painted a little wide to close the seam. */
const SEAM_DP = 0.9;
const SAFETY_CONTOUR_DP = 1.7;

function oneOf(names: string): Pass['takes'] {
  const classes = new Set(names.split(' '));
  return ({ cls }) => classes.has(cls);
}

function waterPasses({ neededDepthM, highlightDepthsM }: ChartStyle): Pass[] {
  const inBands =
    (...bands: DepthBand[]): Pass['takes'] =>
    ({ cls, type, attributes }) =>
      type === 'area' && DEPTH_AREAS.has(cls) && bands.includes(depthBand(attributes, neededDepthM));
  const band = (name: DepthBand): Pass => ({ takes: inBands(name), fill: [name], line: [name, SEAM_DP] });
  const passes = [band('deep'), band('middling')];
  // The shoals are outlined and then filled, which leaves the line only where they meet safe water.
  if (neededDepthM !== null)
    passes.push({
      takes: inBands('shallow', 'veryShallow', 'drying'),
      line: ['safetyContour', 2 * SAFETY_CONTOUR_DP + SEAM_DP],
    });
  passes.push(
    band('shallow'),
    band('veryShallow'),
    {
      takes: ({ cls, attributes }) => SUBMERGED_DANGERS.has(cls) && isDangerous(attributes, neededDepthM),
      fill: ['veryShallow', 0.7],
    },
    band('drying'),
  );
  if (highlightDepthsM)
    passes.push({
      takes: ({ cls, attributes: { DRVAL1, DRVAL2 = DRVAL1 } }) =>
        DEPTH_AREAS.has(cls) && Number(DRVAL1) <= highlightDepthsM[1] && Number(DRVAL2) >= highlightDepthsM[0],
      fill: ['yellow', 0.25],
    });
  return passes;
}

function regulationPasses(zoom: number): Pass[] {
  const passes: Pass[] = [
    { takes: oneOf('TSEZNE'), fill: ['magenta', 0.18] },
    { takes: oneOf('TSELNE'), line: ['magenta', 2] },
    { takes: oneOf('TSSBND PRCARE'), line: ['magenta', 1.1, [9, 5]] },
    { takes: oneOf('TSSLPT'), fill: ['magenta', 0.04] },
  ];
  if (zoom >= 11)
    passes.push(
      { takes: oneOf('RESARE MIPARE ACHARE'), line: ['magenta', 0.8, [7, 4]] },
      { takes: oneOf('MARCUL'), line: ['quietInk', 0.9, [4, 3]] },
      { takes: oneOf('NAVLNE'), line: ['quietInk', 0.8, [6, 4]] },
      { takes: oneOf('RECTRC'), line: ['quietInk', 1] },
    );
  if (zoom >= 12.5) passes.push({ takes: oneOf('CBLSUB CBLARE PIPSOL PIPARE'), line: ['magenta', 0.6, [2, 3]] });
  return passes.map((pass) => ({ ...pass, isLimit: !pass.fill }));
}

function groundPasses(style: ChartStyle, zoom: number): Pass[] {
  return [
    ...waterPasses(style),
    { takes: ({ cls }) => style.layers.contours && cls === 'DEPCNT', line: ['contour', 0.6] },
    { takes: ({ cls }) => zoom >= 11 && cls === 'DRGARE', line: ['contour', 0.8, [5, 3]] },
    { takes: oneOf('UNSARE'), fill: ['unsurveyed'], line: ['quietInk', 1, [4, 3]] },
    ...regulationPasses(zoom),
    { takes: oneOf('LNDARE'), fill: ['land'] },
    { takes: oneOf('BUAARE'), fill: ['town'] },
    { takes: ({ cls }) => INLAND_WATERS.has(cls), fill: ['unsurveyed'] },
    { takes: ({ cls }) => SUBMERGED_DANGERS.has(cls), line: ['ink', 1.1, [1.1, 2.2]] },
    { takes: ({ cls, type }) => cls === 'COALNE' || (cls === 'LNDARE' && type === 'line'), line: ['coast', 0.9] },
    {
      takes: ({ cls }) => STRUCTURES.has(cls) || cls === 'BRIDGE',
      fill: ['town'],
      line: ['coast', zoom < 13 ? 0.7 : 1.1],
    },
    { takes: oneOf('CBLOHD PIPOHD'), line: ['ink', 1, [8, 3, 1, 3]] },
  ];
}

/** Paints in each tile's own units, because Skia has only 32-bit floats. */
function paintPasses(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
  passes: readonly Pass[],
): void {
  const palette = CHART_PALETTES[style.theme];
  for (const { id, data } of tiles) {
    const corner = worldToScreen(view, { x: id.x / 2 ** id.z, y: id.y / 2 ** id.z });
    const dpPerUnit = dpPerWorld(view.zoom - id.z) / data.extent;
    const inUnits = (dp: number): number => Number((dp / dpPerUnit).toPrecision(2));
    const areas = data.features.filter(({ type }) => type === 'area');
    const lines = data.features.filter(({ type }) => type === 'line');
    canvas.save();
    canvas.translate(corner.x, corner.y);
    canvas.rotate(-view.bearingDeg, 0, 0);
    canvas.scale(dpPerUnit, dpPerUnit);
    const square = kit.skia.XYWHRect(0, 0, data.extent, data.extent);
    canvas.clipRect(square, INTERSECT, false);
    for (const { takes, fill, line, isLimit } of passes) {
      const fills = fill ? [kit.fill(palette[fill[0]], fill[1])] : [];
      const strokes = line ? [kit.stroke(palette[line[0]], inUnits(line[1]), line[2]?.map(inUnits))] : [];
      const pathsOf = (features: TileFeature[]): number[][] => features.filter(takes).flatMap(({ paths }) => paths);
      if (isLimit)
        kit.drawPaths(
          canvas,
          areas.filter(takes).flatMap((area) => trueLimits(area, data)),
          false,
          ...strokes,
        );
      else kit.drawPaths(canvas, pathsOf(areas), true, ...fills, ...strokes);
      if (line) kit.drawPaths(canvas, pathsOf(lines), false, ...strokes);
    }
    canvas.restore();
  }
}

/** Blanks what the charts cover, so that the rough world coastline does not show through them. */
export function paintCoverage(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
): void {
  paintPasses(kit, canvas, view, tiles, style, [{ takes: oneOf('M_COVR'), fill: ['unsurveyed'] }]);
}

/** Areas and lines. */
export function paintGround(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
): void {
  paintPasses(kit, canvas, view, tiles, style, groundPasses(style, view.zoom));
}
