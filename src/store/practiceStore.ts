import { z } from 'zod';

import { t } from '../i18n/text';
import { SECOND_MS } from '../lib/basics/numbers';
import type { NavTarget } from '../lib/guidance/session';
import { PRACTICE_PASSAGE } from '../lib/practice/archipelago';
import { restingFix, sailToward } from '../lib/practice/simulatedBoat';
import { nowMs } from '../services/clock';
import { activeSession, startNavigation, stopNavigation } from './navigationStore';
import { handleFix, lastFix, setSimulating } from './positionStore';
import { createSavedStore } from './savedStore';

export type PracticeRoute = Pick<NavTarget, 'routeId' | 'name' | 'waypoints'>;

export const usePractice = createSavedStore(
  'practice',
  z.object({
    speedKn: z.number().positive().default(6),
    timeFactor: z.number().positive().default(60),
    /** Saved so that a restart ends the practice navigation too, and real fixes never steer it. */
    running: z.boolean().default(false),
  }),
);

let ticker: ReturnType<typeof setInterval> | undefined;

function sail(): void {
  const from = lastFix();
  const session = activeSession();
  const { speedKn, timeFactor } = usePractice.getState();
  if (from)
    void handleFix(
      sailToward(from, session && session.waypoints[session.activeIndex], speedKn, SECOND_MS * timeFactor, nowMs()),
    );
}

/** Sails a route from its first point, or without one the practice chart's own passage. */
export async function startPractice(route: PracticeRoute | null): Promise<void> {
  const { routeId, name, waypoints } = route ?? {
    routeId: null,
    name: t('practice.route'),
    waypoints: PRACTICE_PASSAGE,
  };
  clearInterval(ticker);
  await Promise.all([usePractice.save({ running: true }), stopNavigation()]);
  setSimulating(true);
  await handleFix(restingFix(waypoints[0], nowMs()));
  await startNavigation({ kind: 'route', routeId, name, waypoints });
  ticker = setInterval(sail, SECOND_MS);
}

/** Takes effect before it returns, so a MOB tap can mark the real position at once. */
export async function endPractice(): Promise<void> {
  clearInterval(ticker);
  setSimulating(false);
  await Promise.all([stopNavigation(), usePractice.save({ running: false })]);
}
