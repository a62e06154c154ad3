import { Skia, type SkCanvas, type SkPicture, type SkSurface } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import type { ChartSet } from '../../lib/chart/chartSet';
import type { ChartStyle } from '../../map/chartStyle';
import { paintChart } from '../../map/paintChart';
import { createPaintKit, type PaintKit } from '../../map/paintKit';
import { paintShapes } from '../../map/paintShapes';
import { loadScene } from '../../map/scene';
import { nearestOnScreen, type View } from '../../map/view';
import { bundle } from '../../services/bundle/bundle';
import { CHART_PALETTES } from '../../theme/chartPalettes';
import type { MapController } from './mapController';

/** A picture with the view that it was painted for. Until the next one, the UI thread moves it with the camera. */
export type Layer = { picture: SkPicture; view: View };
export type ChartInputs = { charts: ChartSet; coastline: ChartSet; style: ChartStyle };
export type ChartRenderer = {
  chart: SharedValue<Layer>;
  shapes: SharedValue<Layer>;
  show: (inputs: ChartInputs) => () => void;
};

/** Painted past each side of the screen, so that a pan starts over chart. */
const MARGIN_DP = 128;
const MAX_PIXEL_RATIO = 2;
/** The UI thread may still be drawing a picture that was just replaced. */
const RELEASE_AFTER_MS = 500;

let paintKit: Promise<PaintKit> | undefined;

async function loadPaintKit(): Promise<PaintKit> {
  const [regular, italic, bold] = await Promise.all([
    bundle()('regularFont'),
    bundle()('italicFont'),
    bundle()('boldFont'),
  ]);
  return createPaintKit(Skia, { regular, italic, bold });
}

function record(paint: (canvas: SkCanvas) => void): SkPicture {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording());
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function replace(layer: SharedValue<Layer>, view: View, paint: (canvas: SkCanvas) => void): void {
  const old = layer.get().picture;
  layer.set({ picture: record(paint), view });
  setTimeout(() => old.dispose(), RELEASE_AFTER_MS);
}

export function hasOutgrown(painted: View, view: View): boolean {
  'worklet';
  const centre = nearestOnScreen(view, painted);
  const driftDp = Math.hypot(centre.x - view.widthDp / 2, centre.y - view.heightDp / 2);
  return driftDp > MARGIN_DP * 0.7 || Math.abs(view.zoom - painted.zoom) > 0.6;
}

const withMargin = (view: View): View => ({
  ...view,
  widthDp: view.widthDp + 2 * MARGIN_DP,
  heightDp: view.heightDp + 2 * MARGIN_DP,
});

/** Runs `work` on the next frame, one run at a time, and once more if it was asked for meanwhile. */
function coalesced(work: () => Promise<void>): () => void {
  let state: 'idle' | 'running' | 'again' = 'idle';
  function request(): void {
    if (state !== 'idle') return void (state = 'again');
    state = 'running';
    requestAnimationFrame(() => {
      state = 'running';
      void work().finally(() => {
        const again = state === 'again';
        state = 'idle';
        if (again) request();
      });
    });
  }
  return request;
}

export function createChartRenderer(controller: MapController): ChartRenderer {
  const blank = (): SharedValue<Layer> => makeMutable({ picture: record(() => undefined), view: controller.view() });
  const chart = blank();
  const shapes = blank();

  function show({ charts, coastline, style }: ChartInputs): () => void {
    let shown = true;
    let painted: View | null = null;

    const paintChartLayer = coalesced(async () => {
      const view = withMargin(controller.view());
      const isSame =
        painted &&
        painted.zoom === view.zoom &&
        painted.bearingDeg === view.bearingDeg &&
        painted.widthDp === view.widthDp &&
        painted.heightDp >= view.heightDp;
      if (controller.view().widthDp === 0 || (painted && isSame && !hasOutgrown(painted, view))) return;
      const [kit, scene] = await Promise.all([(paintKit ??= loadPaintKit()), loadScene(charts, coastline, view)]);
      if (!shown) return;
      // Pixels, not paths: a frame then costs the same however dense the chart is.
      const ratio = Math.min(PixelRatio.get(), MAX_PIXEL_RATIO);
      const surface = Skia.Surface.Make(Math.ceil(view.widthDp * ratio), Math.ceil(view.heightDp * ratio)) as SkSurface;
      surface.getCanvas().clear(Skia.Color('transparent'));
      surface.getCanvas().scale(ratio, ratio);
      paintChart(kit, surface.getCanvas(), view, scene, style);
      const image = surface.makeImageSnapshot();
      replace(chart, view, (canvas) => {
        canvas.scale(1 / ratio, 1 / ratio);
        canvas.drawImageOptions(image, 0, 0, 1, 0);
      });
      image.dispose();
      surface.dispose();
      painted = view;
    });

    const paintShapeLayer = coalesced(async () => {
      const kit = await (paintKit ??= loadPaintKit());
      const view = withMargin(controller.view());
      if (shown)
        replace(shapes, view, (canvas) =>
          paintShapes(kit, canvas, view, controller.shapes(), CHART_PALETTES[style.theme]),
        );
    });

    function paintAll(): void {
      paintChartLayer();
      paintShapeLayer();
    }
    paintAll();
    const stops = [controller.listen({ onRegionChange: paintAll }), controller.onShapesChange(paintShapeLayer)];
    return () => {
      shown = false;
      stops.forEach((stop) => stop());
    };
  }
  return { chart, shapes, show };
}
