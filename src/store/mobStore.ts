import { z } from 'zod';

import { t } from '../i18n/text';
import type { Fix } from '../lib/position/fix';
import type { OwnShip } from '../lib/position/ownShip';
import { nowMs } from '../services/clock';
import { clearAlert, raiseAlert, reportSaveFailure } from './alertStore';
import { startNavigation } from './navigationStore';
import { savePlace } from './placeStore';
import { lastFix } from './positionStore';
import { createSavedStore } from './savedStore';
import { currentFormatter } from './settingsStore';

/** Set while a tap waits for the first fix. */
export const useMob = createSavedStore('mob', z.object({ waitingSinceMs: z.number().nullable().default(null) }));

async function mark({ lat, lon }: Fix, tappedAtMs: number): Promise<void> {
  const name = t('mob.name', { time: currentFormatter().clock(tappedAtMs, tappedAtMs).text });
  await Promise.all([
    startNavigation({ kind: 'mob', routeId: null, name, waypoints: [{ name, lat, lon }] }),
    savePlace({ name, lat, lon, category: 'mob', createdAtMs: tappedAtMs }).catch(reportSaveFailure),
  ]);
}

export function manOverboard(): Promise<void> {
  const fix = lastFix();
  if (fix) return mark(fix, nowMs());
  raiseAlert({ id: 'mobWaiting', level: 'warning', message: t('mob.waiting') });
  return useMob.save({ waitingSinceMs: nowMs() });
}

export async function markWaitingMob({ fix }: OwnShip): Promise<void> {
  const { waitingSinceMs } = useMob.getState();
  if (waitingSinceMs === null) return;
  clearAlert('mobWaiting');
  await Promise.all([useMob.save({ waitingSinceMs: null }), mark(fix, waitingSinceMs)]);
}
