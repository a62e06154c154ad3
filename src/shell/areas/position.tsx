import { AppState } from 'react-native';

import { deviceGps } from '../../services/gps/deviceGps';
import { gps } from '../../services/gps/gps';
import { refreshGps } from '../../store/gpsStore';
import type { Area } from '../area';

export const position: Area = {
  provideServices: () => gps.provide(deviceGps),
  async start() {
    await refreshGps();
    // The permission may have been changed in the system's settings meanwhile.
    AppState.addEventListener('change', (state) => state === 'active' && void refreshGps());
  },
};
