import type { DepthUnit } from '../lib/units/units';
import type { ThemeName } from '../theme/palettes';

export type ChartLayers = { soundings: boolean; contours: boolean; navAids: boolean; lightSectors: boolean };

export type ChartStyle = {
  theme: ThemeName;
  depthUnit: DepthUnit;
  /** Draft plus margin, or null while the draft is not known. */
  neededDepthM: number | null;
  layers: ChartLayers;
  /** Water whose charted range meets this one is tinted. */
  highlightDepthsM: [shallowest: number, deepest: number] | null;
  /** Google's view shows through where no chart is held, in place of the world coastline. */
  hasBaseView: boolean;
};

export const DEFAULT_CHART_STYLE: ChartStyle = {
  theme: 'light',
  depthUnit: 'metres',
  neededDepthM: null,
  layers: { soundings: true, contours: true, navAids: true, lightSectors: true },
  highlightDepthsM: null,
  hasBaseView: false,
};
