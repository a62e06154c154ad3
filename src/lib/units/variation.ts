import { magvar } from 'magvar';

import type { LatLon } from '../geo/sphere';

/** Magnetic variation at sea level by WMM2025, east positive. Magnetic is true minus variation. */
export function variationDeg({ lat, lon }: LatLon, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}
