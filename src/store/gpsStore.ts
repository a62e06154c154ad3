import { create } from 'zustand';

import { gps, type LocationPermission } from '../services/gps/gps';
import { handleFix } from './positionStore';

export const useGps = create<{ permission: LocationPermission }>(() => ({ permission: 'unasked' }));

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

async function stopGps(): Promise<void> {
  const stopping = watching;
  watching = null;
  (await stopping)?.();
}
