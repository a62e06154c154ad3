import { create } from 'zustand';

import { t } from '../i18n/text';
import { messageOf } from '../lib/basics/inputError';
import type { Fix } from '../lib/position/fix';
import { addFix, type OwnShip } from '../lib/position/ownShip';
import { raiseAlert } from './alertStore';

type PositionState = {
  /** The boat that the app navigates: the simulated one during practice. */
  ownShip: OwnShip | null;
  /** The newest fix from the real GPS, during practice too. */
  realFix: Fix | null;
  simulating: boolean;
};

export type FixStep = (ownShip: OwnShip) => void | Promise<void>;

export const usePosition = create<PositionState>(() => ({ ownShip: null, realFix: null, simulating: false }));

const steps = new Set<FixStep>();

/** Adds a step that gets every fix once, with or without a screen. */
export function onFix(step: FixStep): () => void {
  steps.add(step);
  return () => void steps.delete(step);
}

async function runStep(step: FixStep, ownShip: OwnShip): Promise<void> {
  try {
    await step(ownShip);
  } catch (error) {
    raiseAlert({ id: 'fixStepFailed', level: 'fault', message: t('startUp.partFailed', { cause: messageOf(error) }) });
  }
}

/** The one way in for fixes: foreground, background and practice. A step that fails does not stop the others. */
export async function handleFix(fix: Fix): Promise<void> {
  const { ownShip: previous, realFix, simulating } = usePosition.getState();
  if (!fix.simulated) {
    if (realFix && fix.timeMs <= realFix.timeMs) return;
    usePosition.setState({ realFix: fix });
  }
  if (fix.simulated !== simulating) return;
  const ownShip = addFix(previous, fix);
  usePosition.setState({ ownShip });
  await Promise.all([...steps].map((step) => runStep(step, ownShip)));
}

export function setSimulating(simulating: boolean): void {
  const { realFix } = usePosition.getState();
  usePosition.setState({ simulating, ownShip: !simulating && realFix ? addFix(null, realFix) : null });
}

export function lastFix(): Fix | null {
  return usePosition.getState().ownShip?.fix ?? null;
}
