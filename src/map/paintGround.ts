import type { SkCanvas } from '@shopify/react-native-skia';

import { DEPTH_AREAS, INLAND_WATERS, STRUCTURES, SUBMERGED_DANGERS } from '../lib/chart/classes';
import type { TileFeature } from '../lib/chart/vectorTile';
import { CHART_PALETTES, type ChartColour } from '../theme/chartPalettes';
import type { ChartStyle } from './chartStyle';
import type { PaintKit } from './paintKit';
import type { SceneTile } from './scene';
import { dpPerWorld, worldToScreen, type View } from './view';

type Pass = {
  takes: (feature: TileFeature) => boolean;
  fill?: ChartColour;
  line?: [colour: ChartColour, widthDp: number, dashDp?: number[]];
};

const INTERSECT = 1;

function depthColour({ attributes: { DRVAL1 } }: TileFeature): ChartColour {
  if (typeof DRVAL1 !== 'number') return 'veryShallow';
  return DRVAL1 < 0
    ? 'drying'
    : DRVAL1 < 1.8
      ? 'veryShallow'
      : DRVAL1 < 5
        ? 'shallow'
        : DRVAL1 < 9
          ? 'middling'
          : 'deep';
}

const isArea = (feature: TileFeature, cls: string): boolean => feature.cls === cls && feature.type === 'area';

function passesFor(style: ChartStyle): Pass[] {
  return [
    { takes: (feature) => isArea(feature, 'M_COVR') && feature.attributes.scale !== undefined, fill: 'shallow' },
    ...(['deep', 'middling', 'shallow', 'veryShallow', 'drying'] as const).map((fill) => ({
      takes: (feature: TileFeature) =>
        DEPTH_AREAS.has(feature.cls) && feature.type === 'area' && depthColour(feature) === fill,
      fill,
    })),
    { takes: ({ cls }) => style.layers.contours && cls === 'DEPCNT', line: ['contour', 0.7] },
    { takes: ({ cls }) => cls === 'DRGARE', line: ['contour', 0.8, [5, 3]] },
    { takes: (feature) => isArea(feature, 'LNDARE'), fill: 'land' },
    { takes: (feature) => isArea(feature, 'BUAARE'), fill: 'town' },
    { takes: ({ cls, type }) => INLAND_WATERS.has(cls) && type === 'area', fill: 'shallow' },
    { takes: ({ cls, type }) => SUBMERGED_DANGERS.has(cls) && type !== 'point', line: ['ink', 1, [1, 2.5]] },
    { takes: ({ cls }) => cls === 'COALNE', line: ['coast', 0.9] },
    { takes: ({ cls, type }) => (STRUCTURES.has(cls) || cls === 'BRIDGE') && type !== 'point', line: ['coast', 1.2] },
  ];
}

/** Areas and lines, in each tile's own units because Skia has only 32-bit floats. */
export function paintGround(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
): void {
  const palette = CHART_PALETTES[style.theme];
  for (const { id, data } of tiles) {
    const corner = worldToScreen(view, { x: id.x / 2 ** id.z, y: id.y / 2 ** id.z });
    const dpPerUnit = dpPerWorld(view.zoom - id.z) / data.extent;
    const inUnits = (dp: number): number => Number((dp / dpPerUnit).toPrecision(2));
    canvas.save();
    canvas.translate(corner.x, corner.y);
    canvas.rotate(-view.bearingDeg, 0, 0);
    canvas.scale(dpPerUnit, dpPerUnit);
    canvas.clipRect(kit.skia.XYWHRect(0, 0, data.extent, data.extent), INTERSECT, false);
    for (const { takes, fill, line } of passesFor(style)) {
      const paint = line
        ? kit.stroke(palette[line[0]], inUnits(line[1]), line[2]?.map(inUnits))
        : kit.fill(palette[fill as ChartColour]);
      for (const type of ['area', 'line']) {
        const paths = data.features
          .filter((feature) => feature.type === type && takes(feature))
          .flatMap((feature) => feature.paths);
        kit.drawPaths(canvas, paths, type === 'area', paint);
      }
    }
    canvas.restore();
  }
}
