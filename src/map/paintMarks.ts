import type { SkCanvas } from '@shopify/react-native-skia';

import { chartedDepth } from '../lib/units/units';
import { CHART_PALETTES, type ChartPalette } from '../theme/chartPalettes';
import type { ChartStyle } from './chartStyle';
import { createMarkPen, type MarkPen } from './markPen';
import { marksInView, type Mark } from './marks';
import { aidsAmong, labelAids, paintAids, paintSectors } from './paintAids';
import { paintDangers } from './paintDangers';
import type { PaintKit } from './paintKit';
import { paintNames, paintNotes } from './paintNotes';
import type { SceneTile } from './scene';
import type { View } from './view';

const LEAST_MARK_ZOOM = 7;
const LEAST_SOUNDING_ZOOM = 10;
const SOUNDING_SPACING_DP = 32;

const depthOf = ({ feature }: Mark): number => Number(feature.attributes.DEPTH);

/** Shoalest first. One that finds no room still keeps its deeper neighbours off, so none stands in for it. */
function spacedSoundings(marks: readonly Mark[]): Mark[] {
  const kept: Mark[] = [];
  for (const mark of marks.filter(({ feature }) => feature.cls === 'SOUNDG').sort((a, b) => depthOf(a) - depthOf(b)))
    if (!kept.some(({ x, y }) => (x - mark.x) ** 2 + (y - mark.y) ** 2 < SOUNDING_SPACING_DP ** 2)) kept.push(mark);
  return kept.filter((mark) => !mark.touchesLand(6));
}

function paintSoundings(pen: MarkPen, soundings: readonly Mark[], style: ChartStyle, colour: 'ink' | 'quietInk'): void {
  for (const mark of soundings)
    pen.text(mark, String(chartedDepth(depthOf(mark), style.depthUnit)), { font: 'italic', size: 11, colour });
}

function paintWatermark(kit: PaintKit, canvas: SkCanvas, view: View, palette: ChartPalette): void {
  const text = 'PRACTICE CHART · INVENTED';
  const x = (view.widthDp - kit.textWidth(text, 'bold', 22)) / 2;
  for (let y = 120; y < view.heightDp; y += 320)
    canvas.drawText(text, x, y, kit.fill(palette.magenta, 0.2), kit.font('bold', 22));
}

const isPractice = ({ data }: SceneTile): boolean =>
  data.features.some(({ cls, attributes }) => cls === 'M_COVR' && attributes.source === 'Practice chart');

/** Symbols and text, which stay upright and of one size. What matters most takes its room first. */
export function paintMarks(
  kit: PaintKit,
  canvas: SkCanvas,
  view: View,
  tiles: readonly SceneTile[],
  style: ChartStyle,
): void {
  const palette = CHART_PALETTES[style.theme];
  const { zoom } = view;
  if (tiles.some(isPractice)) paintWatermark(kit, canvas, view, palette);
  if (zoom < LEAST_MARK_ZOOM) return;

  const pen = createMarkPen(kit, canvas, palette);
  const marks = marksInView(view, tiles);
  const aids = aidsAmong(marks, zoom);
  const shownAids = style.layers.navAids ? aids : [];
  const soundings = style.layers.soundings && zoom >= LEAST_SOUNDING_ZOOM ? spacedSoundings(marks) : [];
  const isShoal = (mark: Mark): boolean => depthOf(mark) < (style.neededDepthM ?? 0);

  if (style.layers.lightSectors && zoom >= 10) paintSectors(kit, canvas, view, aids, palette);
  paintAids(pen, shownAids, zoom);
  paintDangers(pen, marks, zoom, style);
  paintSoundings(pen, soundings.filter(isShoal), style, 'ink');
  labelAids(pen, shownAids, zoom);
  paintNotes(pen, marks, view, style.depthUnit);
  paintNames(pen, marks, zoom);
  paintSoundings(
    pen,
    soundings.filter((mark) => !isShoal(mark)),
    style,
    'quietInk',
  );
}
