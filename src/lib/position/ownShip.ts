import { SECOND_MS } from '../basics/numbers';
import type { Fix } from './fix';

export type OwnShip = {
  fix: Fix;
  /** The mean of the last five seconds, as shown and as used for ETA. */
  sogKn: number | null;
  /** Null when too slow for a course to mean anything. */
  cogDeg: number | null;
  recentFixes: Fix[];
};

/** Below this speed there is no course and no ETA. */
export const UNDER_WAY_KN = 0.5;
const SPEED_WINDOW_MS = 5 * SECOND_MS;

export function addFix(previous: OwnShip | null, fix: Fix): OwnShip {
  const recentFixes = [
    ...(previous?.recentFixes ?? []).filter(({ timeMs }) => fix.timeMs - timeMs < SPEED_WINDOW_MS),
    fix,
  ];
  const speedsKn = recentFixes.flatMap(({ sogKn }) => sogKn ?? []);
  const sogKn = fix.sogKn === null ? null : speedsKn.reduce((sum, speedKn) => sum + speedKn) / speedsKn.length;
  return { fix, sogKn, cogDeg: sogKn !== null && sogKn < UNDER_WAY_KN ? null : fix.cogDeg, recentFixes };
}
