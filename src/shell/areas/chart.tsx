import { MeasureAction, MeasureBanner } from '../../features/chart/Measure';
import { LayersPill } from '../../features/layers/LayersPill';
import { loadBundledCharts } from '../../store/chartStore';
import type { Area } from '../area';

export const chart: Area = {
  start: loadBundledCharts,
  slots: { pointActions: MeasureAction, chartBanners: MeasureBanner, chartPills: LayersPill },
};
