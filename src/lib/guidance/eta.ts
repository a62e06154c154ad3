import { HOUR_MS } from '../basics/numbers';
import { wrapSignedDeg } from '../geo/sphere';
import { UNDER_WAY_KN } from '../position/ownShip';

export function etaMs(nowMs: number, distanceNm: number, sogKn: number | null): number | null {
  return sogKn === null || sogKn < UNDER_WAY_KN ? null : nowMs + Math.round((distanceNm / sogKn) * HOUR_MS);
}

export function isMovingAway(cogDeg: number | null, bearingToWaypointDeg: number): boolean {
  return cogDeg !== null && Math.abs(wrapSignedDeg(cogDeg - bearingToWaypointDeg)) > 90;
}
