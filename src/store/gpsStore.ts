import { create } from 'zustand';

import { gps, type LocationPermission } from '../services/gps/gps';
import { handleFix } from './positionStore';

type GpsState = {
  permission: LocationPermission;
  /** What needs fixes with the screen off. */
  holders: string[];
};

export const useGps = create<GpsState>(() => ({ permission: 'unasked', holders: [] }));

let watching: Promise<() => void> | null = null;

async function applyPermission(permission: LocationPermission): Promise<void> {
  useGps.setState({ permission });
  if (permission !== 'granted') return stopGps();
  await (watching ??= gps().watch((fix) => void handleFix(fix)));
}

export async function refreshGps(): Promise<void> {
  await applyPermission(await gps().permission());
}

export async function askForLocation(): Promise<void> {
  await applyPermission(await gps().askPermission());
}

export async function stopGps(): Promise<void> {
  const stopping = watching;
  watching = null;
  (await stopping)?.();
}

/** Fixes keep coming with the screen off while anything holds the GPS. */
export function holdGps(holder: string, held: boolean): void {
  const { holders } = useGps.getState();
  if (holders.includes(holder) !== held)
    useGps.setState({ holders: held ? [...holders, holder] : holders.filter((name) => name !== holder) });
}
