import { deviceGps } from '../../services/gps/deviceGps';
import { gps } from '../../services/gps/gps';
import { refreshGps, stopGps } from '../../store/gpsStore';
import type { Area } from '../area';

export const position: Area = {
  provideServices: () => gps.provide(deviceGps),
  async start() {
    await refreshGps();
    return stopGps;
  },
};
