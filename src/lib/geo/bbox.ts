import { wrapSignedDeg, type LatLon } from './sphere';

/** West is greater than east where the box crosses 180°. */
export type Bbox = [west: number, south: number, east: number, north: number];

export function bboxWidthDeg([west, , east]: Bbox): number {
  return east >= west ? east - west : east - west + 360;
}

/** The box around a path of at least one point, each leg taken the short way round the world. */
export function bboxOfPath(points: readonly LatLon[]): Bbox {
  let lon = points[0].lon;
  let [west, south, east, north] = [lon, 90, lon, -90];
  for (const point of points) {
    lon += wrapSignedDeg(point.lon - lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  return east - west >= 360 ? [-180, south, 180, north] : [wrapSignedDeg(west), south, wrapSignedDeg(east), north];
}
