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
import { fixQuality, STALE_AFTER_MS } from '../lib/position/fix';
import type { OwnShip } from '../lib/position/ownShip';
import type { Route, Waypoint } from '../lib/routes/route';
import { nowMs } from '../services/clock';
import { newId } from '../services/ids';
import { clearAlert, raiseAlert } from './alertStore';
import { lastFix, onFix } from './positionStore';
import { createSavedStore } from './savedStore';
import { currentFormatter } from './settingsStore';

export const useNavSession = createSavedStore(
  'navigation',
  z.object({
    session: navSessionSchema.nullable().default(null),
    /** What a man overboard broke off, so that it can be resumed. */
    interrupted: navSessionSchema.nullable().default(null),
  }),
);

export function activeSession({ session } = useNavSession.getState()): NavSession | null {
  return session?.state === 'active' ? session : null;
}

export function waypointName(waypoints: readonly Waypoint[], index: number): string {
  return waypoints[index].name || t('routes.waypoint', { number: index + 1 });
}

/** A leg never starts from a stale position: it waits for the next fix. */
export function boatNow(): LatLon | null {
  const fix = lastFix();
  return fixQuality(fix, nowMs()) === 'stale' ? null : fix;
}

function clearGuidanceAlerts(): void {
  ['waypoint', 'passedWide', 'fixLost'].forEach(clearAlert);
}

export function startNavigation(target: Omit<NavTarget, 'id' | 'startedAtMs'>, activeIndex = 0): Promise<void> {
  const session = beginSession({ ...target, id: newId(), startedAtMs: nowMs() }, boatNow(), activeIndex);
  const before = activeSession();
  const interrupted = before?.kind === 'mob' ? useNavSession.getState().interrupted : before;
  clearGuidanceAlerts();
  return useNavSession.save({ session, interrupted: target.kind === 'mob' ? interrupted : null });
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
  clearGuidanceAlerts();
  if (session) await useNavSession.save({ session: { ...session, state: 'stopped' }, interrupted: null });
}

export async function resumeInterrupted(): Promise<void> {
  const { interrupted } = useNavSession.getState();
  if (interrupted)
    await useNavSession.save({ session: headFor(interrupted, interrupted.activeIndex, boatNow()), interrupted: null });
}

function announce({ type, index, missedByNm }: GuidanceEvent, session: NavSession): void {
  const name = waypointName(session.waypoints, index);
  if (missedByNm <= WIDE_PASS_NM) {
    raiseAlert({
      id: 'waypoint',
      level: type === 'arrived' ? 'warning' : 'notice',
      message: t(`navigation.${type}`, { name }),
    });
    return;
  }
  // From the boat, since on the old leg the next fix would pass the waypoint again.
  function undo(): void {
    clearAlert('passedWide');
    void useNavSession.save({ session: headFor(session, index, boatNow()) });
  }
  const message = t('navigation.passedWide', { name, distance: currentFormatter().distance(missedByNm).text });
  raiseAlert({ id: 'passedWide', level: 'warning', message, action: { label: t('common.undo'), run: undo } });
}

/** Warns once when fixes stop during navigation. Returns what ends the watch. */
export function watchForLostFix(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopListening = onFix(() => {
    clearAlert('fixLost');
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (activeSession()) raiseAlert({ id: 'fixLost', level: 'warning', message: t('navigation.fixLost') });
    }, STALE_AFTER_MS);
  });
  return () => {
    stopListening();
    clearTimeout(timer);
  };
}

export async function guideByFix({ fix }: OwnShip): Promise<void> {
  const before = activeSession();
  if (!before) return;
  const { session, events } = stepSession(before, fix);
  for (const event of events) announce(event, session);
  if (session !== before) await useNavSession.save({ session });
}
