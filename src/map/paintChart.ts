import type { SkCanvas } from '@shopify/react-native-skia';

import { CHART_PALETTES } from '../theme/chartPalettes';
import type { ChartStyle } from './chartStyle';
import { paintCoverage, paintGround } from './paintGround';
import type { PaintKit } from './paintKit';
import { paintMarks } from './paintMarks';
import type { Scene } from './scene';
import type { View } from './view';

const HATCH_SPACING_DP = 14;

/** The one painter of the phone, the browser and `marine charts render`. It draws in dp. */
export function paintChart(kit: PaintKit, canvas: SkCanvas, view: View, scene: Scene, style: ChartStyle): void {
  const palette = CHART_PALETTES[style.theme];
  if (!style.hasBaseView) {
    canvas.drawPaint(kit.fill(palette.background));
    paintGround(kit, canvas, view, scene.coastline, style);
  }
  // The hatching stays in sight wherever no land or charted depth is painted over it.
  paintCoverage(kit, canvas, view, scene.chart, style);
  const hatching: number[][] = [];
  for (let x = 0; x < view.widthDp + view.heightDp; x += HATCH_SPACING_DP)
    hatching.push([x, 0, x - view.heightDp, view.heightDp]);
  kit.drawPaths(canvas, hatching, false, kit.stroke(palette.hatch, 0.6));
  paintGround(kit, canvas, view, scene.chart, style);
  paintMarks(kit, canvas, view, scene.chart, style);
}
