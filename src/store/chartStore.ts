import { create } from 'zustand';

import { joinChartSets, openChartPack, type ChartSet } from '../lib/chart/chartSet';
import { bundle } from '../services/bundle/bundle';

const NO_CHARTS = joinChartSets([]);

/** `charts` is all that is held: the downloaded regions and the practice chart. It is replaced whenever that changes. */
export const useCharts = create(() => ({
  charts: NO_CHARTS,
  downloaded: NO_CHARTS,
  practice: NO_CHARTS,
  coastline: NO_CHARTS,
}));

export function setDownloadedCharts(downloaded: ChartSet): void {
  useCharts.setState(({ practice }) => ({ downloaded, charts: joinChartSets([downloaded, practice]) }));
}

export async function loadBundledCharts(): Promise<void> {
  const [practice, coastline] = await Promise.all([
    bundle()('practiceChart').then(openChartPack),
    bundle()('coastline').then(openChartPack),
  ]);
  useCharts.setState(({ downloaded }) => ({ practice, coastline, charts: joinChartSets([downloaded, practice]) }));
}
