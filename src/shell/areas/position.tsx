import { AppState } from 'react-native';

import { deviceGps } from '../../services/gps/deviceGps';
import { gps } from '../../services/gps/gps';
import { refreshGps, stopGps } from '../../store/gpsStore';
import type { Area } from '../area';

export const position: Area = {
  provideServices: () => gps.provide(deviceGps),
  async start() {
    await refreshGps();
    // The permission may have been changed in the system's settings meanwhile.
    const returning = AppState.addEventListener('change', (state) => state === 'active' && void refreshGps());
    return () => {
      returning.remove();
      return stopGps();
    };
  },
};
