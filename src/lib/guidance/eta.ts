import { HOUR_MS } from '../basics/numbers';
import { UNDER_WAY_KN } from '../position/ownShip';

export function etaMs(nowMs: number, distanceNm: number, sogKn: number | null): number | null {
  return sogKn === null || sogKn < UNDER_WAY_KN ? null : nowMs + Math.round((distanceNm / sogKn) * HOUR_MS);
}
