import { z } from 'zod';

import { bearingDeg, distanceNm, type LatLon } from '../geo/sphere';
import { latLonSchema } from '../position/fix';

export const MAX_ROUTE_NAME_LENGTH = 60;

/** A waypoint without a name is called by its number. */
export const waypointSchema = latLonSchema.extend({ name: z.string() });
export type Waypoint = z.infer<typeof waypointSchema>;

export type Route = {
  id: string;
  name: string;
  createdAtMs: number;
  updatedAtMs: number;
  totalNm: number;
  waypoints: Waypoint[];
};
export type Leg = { distanceNm: number; trueBearingDeg: number };

export function legBetween(from: LatLon, to: LatLon): Leg {
  return { distanceNm: distanceNm(from, to), trueBearingDeg: bearingDeg(from, to) };
}

export function isValidRouteName(name: string): boolean {
  const length = [...name.trim()].length;
  return length >= 1 && length <= MAX_ROUTE_NAME_LENGTH;
}
