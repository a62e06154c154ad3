import { Accuracy, watchPositionAsync } from 'expo-location';

import { toFix } from '../../lib/position/phoneFix';
import type { Gps } from './gps';
import { locationPermission } from './locationPermission';

export const deviceGps: Gps = {
  ...locationPermission,
  async watch(onFix) {
    const options = { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 };
    const subscription = await watchPositionAsync(options, (position) => onFix(toFix(position)));
    return () => subscription.remove();
  },
};
