import { clamp } from '../basics/numbers';

export type LatLon = { lat: number; lon: number };

export const EARTH_RADIUS_NM = 3440.065;
export const METRES_PER_NM = 1852;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** From 0 up to, but not including, 360. */
export function wrapBearingDeg(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** From -180 up to, but not including, 180: a longitude, or a turn that is positive to starboard. */
export function wrapSignedDeg(degrees: number): number {
  'worklet';
  return degrees >= -180 && degrees < 180 ? degrees : wrapBearingDeg(degrees + 180) - 180;
}

export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Haversine distance. */
export function distanceNm(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosines * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Initial great-circle bearing, true. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return wrapBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Where a great circle that leaves `from` on a course is after a run. */
export function travel(from: LatLon, courseDeg: number, runNm: number): LatLon {
  const lat = from.lat * RADIANS_PER_DEGREE;
  const course = courseDeg * RADIANS_PER_DEGREE;
  const arc = runNm / EARTH_RADIUS_NM;
  const sinLat = clamp(Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(course), -1, 1);
  const deltaLon = Math.atan2(Math.sin(course) * Math.sin(arc) * Math.cos(lat), Math.cos(arc) - Math.sin(lat) * sinLat);
  return { lat: Math.asin(sinLat) / RADIANS_PER_DEGREE, lon: wrapSignedDeg(from.lon + deltaLon / RADIANS_PER_DEGREE) };
}

/** `alongNm` counts from the leg's start; `acrossNm` is positive right of the leg. */
export type LegOffset = { alongNm: number; acrossNm: number };

export function offsetFromLeg(start: LatLon, end: LatLon, position: LatLon): LegOffset {
  const arc = distanceNm(start, position) / EARTH_RADIUS_NM;
  const angle = (bearingDeg(start, position) - bearingDeg(start, end)) * RADIANS_PER_DEGREE;
  return {
    alongNm: Math.atan2(Math.sin(arc) * Math.cos(angle), Math.cos(arc)) * EARTH_RADIUS_NM,
    acrossNm: Math.asin(Math.sin(arc) * Math.sin(angle)) * EARTH_RADIUS_NM,
  };
}

/** The leg's great circle as points at most `stepNm` apart, both ends included. */
export function greatCirclePoints(start: LatLon, end: LatLon, stepNm: number): LatLon[] {
  const lengthNm = distanceNm(start, end);
  const steps = Math.ceil(lengthNm / stepNm);
  const courseDeg = bearingDeg(start, end);
  const points = [start];
  for (let step = 1; step < steps; step++) points.push(travel(start, courseDeg, (lengthNm * step) / steps));
  points.push(end);
  return points;
}

export function pathLengthNm(points: readonly LatLon[]): number {
  let totalNm = 0;
  for (let index = 1; index < points.length; index++) totalNm += distanceNm(points[index - 1], points[index]);
  return totalNm;
}
