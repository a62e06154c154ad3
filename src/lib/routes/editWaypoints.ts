import { bearingDeg, distanceNm, travel, type LatLon } from '../geo/sphere';
import type { Waypoint } from './route';

type Waypoints = readonly Waypoint[];

export function insertWaypoint(waypoints: Waypoints, index: number, waypoint: Waypoint): Waypoint[] {
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)];
}

export function changeWaypoint(waypoints: Waypoints, index: number, change: Partial<Waypoint>): Waypoint[] {
  return waypoints.map((waypoint, other) => (other === index ? { ...waypoint, ...change } : waypoint));
}

export function removeWaypoint(waypoints: Waypoints, index: number): Waypoint[] {
  return waypoints.filter((_, other) => other !== index);
}

export function reorderWaypoint(waypoints: Waypoints, fromIndex: number, toIndex: number): Waypoint[] {
  return insertWaypoint(removeWaypoint(waypoints, fromIndex), toIndex, waypoints[fromIndex]);
}

export function sameWaypoints(some: Waypoints, others: Waypoints): boolean {
  return (
    some.length === others.length &&
    some.every(({ name, lat, lon }, index) => {
      const other = others[index];
      return name === other.name && lat === other.lat && lon === other.lon;
    })
  );
}

/** Halfway along the great circle, which is where the leg is drawn. */
export function legMiddle(from: LatLon, to: LatLon): LatLon {
  return travel(from, bearingDeg(from, to), distanceNm(from, to) / 2);
}
