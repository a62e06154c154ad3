import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { SkSurface } from '@shopify/react-native-skia';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { readFileSync } from 'node:fs';

import { openChartPack, type ChartSet } from '../../src/lib/chart/chartSet';
import { toWorld } from '../../src/lib/geo/mercator';
import type { LatLon } from '../../src/lib/geo/sphere';
import { DEFAULT_CHART_STYLE } from '../../src/map/chartStyle';
import { paintChart } from '../../src/map/paintChart';
import { createPaintKit, type PaintKit, type SkiaApi } from '../../src/map/paintKit';
import { loadScene } from '../../src/map/scene';
import type { ThemeName } from '../../src/theme/palettes';
import { COASTLINE_PACK, generateAssets } from '../assets/generate';

export type RenderRequest = { at: LatLon; zoom: number; theme: ThemeName; width: number; height: number };

const font = (name: string): Uint8Array =>
  readFileSync(require.resolve(`@expo-google-fonts/fira-sans-condensed/${name}/FiraSansCondensed_${name}.ttf`));

export async function createNodePaintKit(): Promise<PaintKit> {
  const skia = JsiSkApi(await initCanvasKit()) as unknown as SkiaApi;
  return createPaintKit(skia, {
    regular: font('400Regular'),
    italic: font('400Regular_Italic'),
    bold: font('600SemiBold'),
  });
}

export async function renderChartPng(
  charts: ChartSet,
  { at, zoom, theme, width, height }: RenderRequest,
): Promise<Uint8Array> {
  await generateAssets();
  const kit = await createNodePaintKit();
  const view = { ...toWorld(at), zoom, bearingDeg: 0, widthDp: width, heightDp: height };
  const scene = await loadScene(charts, await openChartPack(readFileSync(COASTLINE_PACK)), view);
  const surface = kit.skia.Surface.Make(width, height) as SkSurface;
  paintChart(kit, surface.getCanvas(), view, scene, { ...DEFAULT_CHART_STYLE, theme });
  return surface.makeImageSnapshot().encodeToBytes();
}
