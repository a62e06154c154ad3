import type { Fix } from '../../lib/position/fix';
import { createPort } from '../port';

export type LocationPermission = 'granted' | 'denied' | 'unasked';

export type Gps = {
  permission: () => Promise<LocationPermission>;
  askPermission: () => Promise<LocationPermission>;
  /** Delivers fixes until the returned function is called. */
  watch: (onFix: (fix: Fix) => void) => Promise<() => void>;
};

export const gps = createPort<Gps>('GPS');
