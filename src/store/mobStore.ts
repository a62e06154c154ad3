import { z } from 'zod';

import { t } from '../i18n/text';
import { AGEING_AFTER_MS, fixQuality, type Fix } from '../lib/position/fix';
import type { OwnShip } from '../lib/position/ownShip';
import { nowMs } from '../services/clock';
import { clearAlert, raiseAlert, reportSaveFailure } from './alertStore';
import { activeSession, startNavigation } from './navigationStore';
import { savePlace } from './placeStore';
import { lastFix, usePosition } from './positionStore';
import { endPractice } from './practiceStore';
import { createSavedStore } from './savedStore';
import { currentFormatter } from './settingsStore';

export const useMob = createSavedStore(
  'mob',
  z.object({
    tappedAtMs: z.number().default(0),
    waitingForFix: z.boolean().default(false),
    /** Why the mark may be off: an old fix, or a late one. */
    caveat: z.string().default(''),
  }),
);

async function mark(fix: Fix, tappedAtMs: number, isLate: boolean): Promise<void> {
  const format = currentFormatter();
  const { lat, lon, timeMs, simulated } = fix;
  const realName = t('mob.name', { time: format.clock(tappedAtMs, tappedAtMs).text });
  const name = simulated ? t('practice.label', { name: realName }) : realName;
  const oldFix =
    tappedAtMs - timeMs > AGEING_AFTER_MS ? t('mob.oldFix', { age: format.duration(tappedAtMs - timeMs) }) : '';
  const caveat = isLate && !oldFix ? t('mob.late', { delay: format.duration(timeMs - tappedAtMs) }) : oldFix;
  // None waits for another: navigation starts even when saving fails.
  await Promise.all([
    startNavigation({ kind: 'mob', routeId: null, name, waypoints: [{ name, lat, lon }] }),
    useMob.save({ tappedAtMs, waitingForFix: false, caveat }),
    savePlace({ name, lat, lon, category: 'mob', note: caveat, createdAtMs: tappedAtMs }).catch(reportSaveFailure),
  ]);
}

function hasRealFixInPractice(): boolean {
  const { simulating, realFix } = usePosition.getState();
  return simulating && realFix !== null && fixQuality(realFix, nowMs()) !== 'stale';
}

export async function manOverboard(): Promise<void> {
  if (hasRealFixInPractice()) void endPractice();
  const fix = lastFix();
  if (fix) return mark(fix, nowMs(), false);
  raiseAlert({ id: 'mobWaiting', level: 'warning', message: t('mob.waiting') });
  if (!useMob.getState().waitingForFix) await useMob.save({ tappedAtMs: nowMs(), waitingForFix: true });
}

export async function markWaitingMob({ fix }: OwnShip): Promise<void> {
  const { waitingForFix, tappedAtMs } = useMob.getState();
  if (!waitingForFix) return;
  clearAlert('mobWaiting');
  await mark(fix, tappedAtMs, true);
}

export function isRealMobRunning(): boolean {
  return !usePosition.getState().simulating && (activeSession()?.kind === 'mob' || useMob.getState().waitingForFix);
}
