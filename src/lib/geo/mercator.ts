import { clamp } from '../basics/numbers';
import { EARTH_RADIUS_NM, METRES_PER_NM, RADIANS_PER_DEGREE, wrapSignedDeg, type LatLon } from './sphere';

/** Web Mercator on a unit square: x grows east from 180°W, y grows south from 85°N. */
export type WorldPoint = { x: number; y: number };

export const MERCATOR_LIMIT_DEG = 85.0511287798;

export function toWorld({ lat, lon }: LatLon): WorldPoint {
  const sinLat = Math.sin(clamp(lat, -MERCATOR_LIMIT_DEG, MERCATOR_LIMIT_DEG) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.log((1 + sinLat) / (1 - sinLat)) / (4 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapSignedDeg((x - 0.5) * 360),
  };
}

/** The copy of `x`, among those a whole world apart, that lies nearest to `nearX`. */
export function nearestWorldX(x: number, nearX: number): number {
  'worklet';
  return x - Math.round(x - nearX);
}

export function metresPerWorld(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_NM * METRES_PER_NM * Math.cos(lat * RADIANS_PER_DEGREE);
}
