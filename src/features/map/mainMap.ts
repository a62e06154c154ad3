import type { Bbox } from '../../lib/geo/bbox';
import type { LatLon } from '../../lib/geo/sphere';
import { useChartView } from '../../store/chartViewStore';
import { openTab } from '../routing/pages';
import { createMapController, type MapController } from './mapController';

let controller: MapController | undefined;

/** The Chart tab's map. */
export function mainMap(): MapController {
  return (controller ??= createMapController(useChartView.getState().camera));
}

/** Opens the Chart tab on a position or a box, and stops following the boat. */
export function showOnChart(target: LatLon | Bbox, zoom = 14): void {
  void useChartView.save({ following: false });
  if (Array.isArray(target)) mainMap().fit(target);
  else mainMap().moveTo({ at: target, zoom, bearingDeg: 0 });
  openTab('Chart');
}

/** Opens the Chart tab, following the boat. */
export function showBoatOnChart(): void {
  void useChartView.save({ following: true });
  openTab('Chart');
}
