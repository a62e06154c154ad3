import { distanceNm, offsetFromLeg, type LatLon } from '../geo/sphere';
import { ARRIVAL_RADIUS_NM } from './session';

const BESIDE_NM = 1;

/** The waypoint that ends the leg beside the boat, or null when the route is best begun at its start. */
export function joinIndex(waypoints: readonly LatLon[], boat: LatLon): number | null {
  // The margin keeps a boat at the start of a loop from being offered its last leg.
  let nearestNm = Math.min(BESIDE_NM, distanceNm(boat, waypoints[0]) - ARRIVAL_RADIUS_NM);
  let found: number | null = null;
  for (let index = 1; index < waypoints.length; index++) {
    const { alongNm, acrossNm } = offsetFromLeg(waypoints[index - 1], waypoints[index], boat);
    if (
      alongNm <= 0 ||
      alongNm >= distanceNm(waypoints[index - 1], waypoints[index]) ||
      Math.abs(acrossNm) >= nearestNm
    )
      continue;
    nearestNm = Math.abs(acrossNm);
    found = index;
  }
  return found;
}
