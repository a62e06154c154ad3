import { z } from 'zod';

import { t } from '../i18n/text';
import type { LatLon } from '../lib/geo/sphere';
import {
  beginSession,
  headFor,
  navSessionSchema,
  stepSession,
  WIDE_PASS_NM,
  type GuidanceEvent,
  type NavSession,
  type NavTarget,
} from '../lib/guidance/session';
import { fixQuality } from '../lib/position/fix';
import type { OwnShip } from '../lib/position/ownShip';
import type { Route, Waypoint } from '../lib/routes/route';
import { nowMs } from '../services/clock';
import { newId } from '../services/ids';
import { raiseAlert } from './alertStore';
import { lastFix } from './positionStore';
import { createSavedStore } from './savedStore';
import { currentFormatter } from './settingsStore';

export const useNavSession = createSavedStore(
  'navigation',
  z.object({
    session: navSessionSchema.nullable().default(null),
    /** An autopilot must not follow until the skipper agrees: NMEA status is V meanwhile. */
    steeringHeld: z.boolean().default(false),
  }),
);

export function activeSession({ session } = useNavSession.getState()): NavSession | null {
  return session?.state === 'active' ? session : null;
}

export function waypointName(waypoints: readonly Waypoint[], index: number): string {
  return waypoints[index].name || t('routes.waypoint', { number: index + 1 });
}

/** A leg never starts from a stale position: it waits for the next fix. */
function boatNow(): LatLon | null {
  const fix = lastFix();
  return fixQuality(fix, nowMs()) === 'stale' ? null : fix;
}

export function startNavigation(target: Omit<NavTarget, 'id' | 'startedAtMs'>, activeIndex = 0): Promise<void> {
  const session = beginSession({ ...target, id: newId(), startedAtMs: nowMs() }, boatNow(), activeIndex);
  return useNavSession.save({ session, steeringHeld: target.kind === 'mob' });
}

export function navigateRoute({ id, name, waypoints }: Route, activeIndex = 0): Promise<void> {
  return startNavigation({ kind: 'route', routeId: id, name, waypoints }, activeIndex);
}

export function navigateToPoint({ lat, lon }: LatLon, name: string): Promise<void> {
  return startNavigation({ kind: 'point', routeId: null, name, waypoints: [{ name, lat, lon }] });
}

export async function skipWaypoint(): Promise<void> {
  const session = activeSession();
  if (!session || session.activeIndex === session.waypoints.length - 1) return;
  await useNavSession.save({ session: headFor(session, session.activeIndex + 1, boatNow()) });
}

export async function stopNavigation(): Promise<void> {
  const { session } = useNavSession.getState();
  if (session) await useNavSession.save({ session: { ...session, state: 'stopped' }, steeringHeld: false });
}

function announce({ type, index, missedByNm }: GuidanceEvent, { waypoints }: NavSession): void {
  const name = waypointName(waypoints, index);
  if (missedByNm > WIDE_PASS_NM) {
    const message = t('navigation.passedWide', { name, distance: currentFormatter().distance(missedByNm).text });
    raiseAlert({ id: 'passedWide', level: 'warning', message });
  } else
    raiseAlert({
      id: 'waypoint',
      level: type === 'arrived' ? 'warning' : 'notice',
      message: t(`navigation.${type}`, { name }),
    });
}

export async function guideByFix({ fix }: OwnShip): Promise<void> {
  const before = activeSession();
  if (!before) return;
  const { session, events } = stepSession(before, fix);
  for (const event of events) announce(event, session);
  if (session !== before) await useNavSession.save({ session });
}
