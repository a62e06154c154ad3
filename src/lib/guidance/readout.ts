import { bearingDeg, distanceNm, offsetFromLeg, pathLengthNm, type LatLon } from '../geo/sphere';
import type { NavSession } from './session';

export type Guidance = {
  /** To the active waypoint. */
  distanceNm: number;
  trueBearingDeg: number;
  /** XTE: positive right of the leg, so the boat must steer left. */
  offTrackNm: number;
  routeLeftNm: number;
};

export function readGuidance({ waypoints, activeIndex, legStart }: NavSession, boat: LatLon): Guidance {
  const waypoint = waypoints[activeIndex];
  const toWaypointNm = distanceNm(boat, waypoint);
  return {
    distanceNm: toWaypointNm,
    trueBearingDeg: bearingDeg(boat, waypoint),
    offTrackNm: offsetFromLeg(legStart ?? boat, waypoint, boat).acrossNm,
    routeLeftNm: toWaypointNm + pathLengthNm(waypoints.slice(activeIndex)),
  };
}
