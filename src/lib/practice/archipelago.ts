import { RADIANS_PER_DEGREE, type LatLon } from '../geo/sphere';
import type { Waypoint } from '../routes/route';

/** The invented Tern Islands lie in open ocean, far from any real chart. */
export const PRACTICE_CENTRE: LatLon = { lat: 38, lon: -40 };
export const PRACTICE_HALF_WIDTH_NM = 7;
export const PRACTICE_HALF_HEIGHT_NM = 6;

/** A position by its miles east and north of the archipelago's centre. */
export function practicePosition(eastNm: number, northNm: number): LatLon {
  const { lat, lon } = PRACTICE_CENTRE;
  return { lat: lat + northNm / 60, lon: lon + eastNm / 60 / Math.cos(lat * RADIANS_PER_DEGREE) };
}

/** Down the buoyed channel from Port Tern, and across to Petrel Cove. */
export const PRACTICE_PASSAGE: Waypoint[] = [
  { name: 'Port Tern', ...practicePosition(-1.6, 0.95) },
  { name: 'Fairway', ...practicePosition(-1.6, -0.6) },
  { name: 'Off the bar', ...practicePosition(0.9, -0.75) },
  { name: 'Petrel Cove', ...practicePosition(2.1, -1.05) },
];
