import type { SkCanvas } from '@shopify/react-native-skia';

import { BEACONS, BUOYS, SUBMERGED_DANGERS } from '../lib/chart/classes';
import type { TileFeature } from '../lib/chart/vectorTile';
import { chartedDepth } from '../lib/units/units';
import { CHART_PALETTES, type ChartColour } from '../theme/chartPalettes';
import type { ChartStyle } from './chartStyle';
import type { FontStyle, PaintKit } from './paintKit';
import type { SceneTile } from './scene';
import { worldToScreen, type ScreenPoint, type View } from './view';

type Mark = ScreenPoint & { feature: TileFeature };

const S57_COLOURS: Record<string, ChartColour> = { 1: 'white', 2: 'black', 3: 'red', 4: 'green', 6: 'yellow' };
const SYMBOLS = {
  cone: 'M-5 0L1 -13L5 0Z',
  can: 'M-5 0L-3 -10H6L4 0Z',
  pillar: 'M-5 0L-1 -5L1 -14H4L3 -5L5 0Z',
  beacon: 'M-2 0V-13H2V0Z',
  flare: 'M0 0L12 7A3.6 3.6 0 1 1 7 12Z',
  rock: 'M-3.5 0H3.5M0 -3.5V3.5',
  wreck: 'M-6 0H6M0 -4V4M-3.5 -2.5V2.5M3.5 -2.5V2.5',
  islet: 'M-2 0A2 2 0 1 0 2 0A2 2 0 1 0 -2 0Z',
};

function marksInView(view: View, tiles: readonly SceneTile[]): Mark[] {
  return tiles.flatMap(({ id, data: { features, extent } }) =>
    features.flatMap((feature) => {
      const [unitX, unitY] = feature.paths[0];
      if (feature.type !== 'point' || unitX < 0 || unitY < 0 || unitX >= extent || unitY >= extent) return [];
      const { x, y } = worldToScreen(view, {
        x: (id.x + unitX / extent) / 2 ** id.z,
        y: (id.y + unitY / extent) / 2 ** id.z,
      });
      return x > -20 && y > -20 && x < view.widthDp + 20 && y < view.heightDp + 20 ? [{ x, y, feature }] : [];
    }),
  );
}

/** Symbols and text, which stay upright and of one size. */
export function paintMarks(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
): void {
  const palette = CHART_PALETTES[style.theme];
  const taken: number[][] = [];
  function symbol({ x, y }: Mark, svg: string, fill?: ChartColour): void {
    canvas.save();
    canvas.translate(x, y);
    if (fill) canvas.drawPath(kit.svgPath(svg), kit.fill(palette[fill]));
    canvas.drawPath(kit.svgPath(svg), kit.stroke(palette.ink, 0.9));
    canvas.restore();
    taken.push([x - 5, y - 10, x + 5, y + 3]);
  }
  function label({ x, y }: Mark, text: string, font: FontStyle, colour: ChartColour, roomDp: number): void {
    const half = kit.textWidth(text, font, 12) / 2;
    const box = [x - half - roomDp, y - 6 - roomDp, x + half + roomDp, y + 6 + roomDp];
    if (taken.some((other) => box[0] < other[2] && other[0] < box[2] && box[1] < other[3] && other[1] < box[3])) return;
    taken.push(box);
    canvas.drawText(text, x - half, y + 4, kit.fill(palette[colour]), kit.font(font, 12));
  }

  if (
    tiles.some(({ data }) =>
      data.features.some(({ cls, attributes }) => cls === 'M_COVR' && attributes.source === 'Practice chart'),
    )
  ) {
    const text = 'PRACTICE CHART · INVENTED';
    const x = (view.widthDp - kit.textWidth(text, 'bold', 22)) / 2;
    for (let y = 120; y < view.heightDp; y += 320)
      canvas.drawText(text, x, y, kit.fill(palette.magenta, 0.2), kit.font('bold', 22));
  }
  const marks = view.zoom < 10 ? [] : marksInView(view, tiles);
  for (const mark of marks) {
    const { cls, attributes } = mark.feature;
    const colour = S57_COLOURS[String(attributes.COLOUR).split(',')[0]] ?? 'white';
    if (cls === 'LNDARE') symbol(mark, SYMBOLS.islet, 'land');
    else if (SUBMERGED_DANGERS.has(cls) && view.zoom >= 12)
      symbol(mark, cls === 'WRECKS' ? SYMBOLS.wreck : SYMBOLS.rock);
    else if (!style.layers.navAids) continue;
    else if (cls === 'LIGHTS') symbol(mark, SYMBOLS.flare, colour === 'white' ? 'yellow' : colour);
    else if (BEACONS.has(cls)) symbol(mark, SYMBOLS.beacon, colour);
    else if (BUOYS.has(cls))
      symbol(
        mark,
        attributes.BOYSHP === 1 ? SYMBOLS.cone : attributes.BOYSHP === 2 ? SYMBOLS.can : SYMBOLS.pillar,
        colour,
      );
  }
  for (const mark of marks) {
    const { cls, attributes } = mark.feature;
    if ((cls === 'LNDRGN' || cls === 'SEAARE') && attributes.OBJNAM)
      label(mark, String(attributes.OBJNAM), 'bold', 'ink', 2);
  }
  const depthOf = ({ feature }: Mark): number => Number(feature.attributes.DEPTH);
  const soundings = style.layers.soundings ? marks.filter(({ feature }) => feature.cls === 'SOUNDG') : [];
  for (const mark of soundings.sort((a, b) => depthOf(a) - depthOf(b))) {
    label(mark, String(chartedDepth(depthOf(mark), style.depthUnit)), 'italic', 'quietInk', 7);
  }
}
