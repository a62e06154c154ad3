import { create } from 'zustand';

import { t } from '../i18n/text';
import { SECOND_MS } from '../lib/basics/numbers';
import { PRACTICE_PASSAGE } from '../lib/practice/archipelago';
import { restingFix, sailToward } from '../lib/practice/simulatedBoat';
import { nowMs } from '../services/clock';
import { activeSession, startNavigation, stopNavigation } from './navigationStore';
import { handleFix, lastFix, setSimulating } from './positionStore';

export const usePractice = create(() => ({ speedKn: 6, timeFactor: 30 }));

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

export async function startPracticePassage(): Promise<void> {
  clearInterval(ticker);
  setSimulating(true);
  await handleFix(restingFix(PRACTICE_PASSAGE[0], nowMs()));
  await startNavigation({ kind: 'route', routeId: null, name: t('practice.route'), waypoints: PRACTICE_PASSAGE });
  ticker = setInterval(sail, SECOND_MS);
}

export async function endPractice(): Promise<void> {
  clearInterval(ticker);
  setSimulating(false);
  await stopNavigation();
}
