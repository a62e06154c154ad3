import { toFix } from '../../lib/position/phoneFix';
import type { Gps } from './gps';
import { locationPermission } from './locationPermission';

export const deviceGps: Gps = {
  ...locationPermission,
  async watch(onFix) {
    const id = navigator.geolocation.watchPosition((position) => onFix(toFix(position)), null, {
      enableHighAccuracy: true,
    });
    return () => navigator.geolocation.clearWatch(id);
  },
};
