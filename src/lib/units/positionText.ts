import type { LatLon } from '../geo/sphere';
import type { Units } from './units';

const fixed = (value: number, digits: number, decimals = 0): string =>
  value.toFixed(decimals).padStart(digits + (decimals > 0 ? decimals + 1 : 0), '0');

// Each rounds to its last digit before it splits, so that 60 minutes or seconds never show.
const ANGLE_FORMATS: Record<Units['position'], (degrees: number, digits: number) => string> = {
  degrees: (degrees, digits) => `${fixed(degrees, digits, 5)}°`,
  minutes(degrees, digits) {
    const thousandths = Math.round(degrees * 60000);
    return `${fixed(Math.floor(thousandths / 60000), digits)}°${fixed((thousandths % 60000) / 1000, 2, 3)}′`;
  },
  seconds(degrees, digits) {
    const tenths = Math.round(degrees * 36000);
    const minutes = Math.floor(tenths / 600);
    return `${fixed(Math.floor(minutes / 60), digits)}°${fixed(minutes % 60, 2)}′${fixed((tenths % 600) / 10, 2, 1)}″`;
  },
};

export function positionText({ lat, lon }: LatLon, format: Units['position']): string {
  const angle = ANGLE_FORMATS[format];
  return `${angle(Math.abs(lat), 2)}${lat < 0 ? 'S' : 'N'} ${angle(Math.abs(lon), 3)}${lon < 0 ? 'W' : 'E'}`;
}
