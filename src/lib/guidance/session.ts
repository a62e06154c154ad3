import { z } from 'zod';

import { distanceNm, offsetFromLeg, type LatLon } from '../geo/sphere';
import { latLonSchema } from '../position/fix';
import { waypointSchema } from '../routes/route';

export const ARRIVAL_RADIUS_NM = 0.05;
/** Passing a waypoint farther off than this still advances, but the skipper is told. */
export const WIDE_PASS_NM = 0.25;
/** A leg shorter than this has no direction. */
const NO_LENGTH_NM = 0.0005;

export const navSessionSchema = z.object({
  id: z.string(),
  kind: z.enum(['route', 'point', 'mob']),
  routeId: z.string().nullable(),
  name: z.string(),
  waypoints: z.array(waypointSchema).min(1),
  startedAtMs: z.number(),
  activeIndex: z.number().int().nonnegative(),
  /** Null until the next fix, when the leg starts at the boat. */
  legStart: latLonSchema.nullable(),
  /** Nobody planned a leg that starts at the boat. */
  legStartsAtBoat: z.boolean(),
  state: z.enum(['active', 'arrived', 'stopped']),
});

export type NavSession = z.infer<typeof navSessionSchema>;
export type NavTarget = Pick<NavSession, 'id' | 'kind' | 'routeId' | 'name' | 'waypoints' | 'startedAtMs'>;
export type GuidanceEvent = { type: 'reached' | 'arrived'; index: number; missedByNm: number };
export type GuidanceStep = { session: NavSession; events: GuidanceEvent[] };

const positionOf = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

export function beginSession(target: NavTarget, boat: LatLon | null, activeIndex = 0): NavSession {
  return { ...target, activeIndex, legStart: boat && positionOf(boat), legStartsAtBoat: true, state: 'active' };
}

/** Heads for a waypoint straight from the boat: a skip, a join, or XTE restarted. */
export function headFor(session: NavSession, index: number, boat: LatLon | null): NavSession {
  return beginSession(session, boat, index);
}

/** Reaches at most one waypoint, and never changes leg because another is nearer. */
export function stepSession(current: NavSession, boat: LatLon): GuidanceStep {
  if (current.state !== 'active') return { session: current, events: [] };
  const legStart = current.legStart ?? positionOf(boat);
  const session = current.legStart ? current : { ...current, legStart };
  // A man overboard is marked where the boat is, so arriving would end the search on its first fix.
  if (session.kind === 'mob') return { session, events: [] };

  const index = session.activeIndex;
  const waypoint = session.waypoints[index];
  const legNm = distanceNm(legStart, waypoint);
  const { alongNm, acrossNm } = offsetFromLeg(legStart, waypoint, boat);
  const isClose = distanceNm(boat, waypoint) <= ARRIVAL_RADIUS_NM || legNm < NO_LENGTH_NM;
  if (!isClose && alongNm < legNm) return { session, events: [] };

  const missedByNm = isClose ? 0 : Math.abs(acrossNm);
  if (index === session.waypoints.length - 1)
    return { session: { ...session, state: 'arrived' }, events: [{ type: 'arrived', index, missedByNm }] };
  return {
    session: { ...session, activeIndex: index + 1, legStart: positionOf(waypoint), legStartsAtBoat: false },
    events: [{ type: 'reached', index, missedByNm }],
  };
}
