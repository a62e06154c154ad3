import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

import type { Gps, LocationPermission } from './gps';

const read = ({ status }: LocationPermissionResponse): LocationPermission =>
  status === 'granted' ? 'granted' : status === 'denied' ? 'denied' : 'unasked';

export const locationPermission: Pick<Gps, 'permission' | 'askPermission'> = {
  permission: async () => read(await getForegroundPermissionsAsync()),
  askPermission: async () => read(await requestForegroundPermissionsAsync()),
};
