import { METRES_PER_NM } from '../geo/sphere';
import type { Fix } from './fix';

/** A position as expo-location and browsers give it. */
export type PhonePosition = {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    speed: number | null;
    heading: number | null;
    accuracy: number | null;
  };
};

const KNOTS_PER_METRE_PER_SECOND = 3600 / METRES_PER_NM;
const known = (value: number | null): number | null => (value !== null && value >= 0 ? value : null);

/** Unknown speed and course are negative on iOS and null in a browser. Android gives 0, which shows no course. */
export function toFix({ timestamp, coords }: PhonePosition): Fix {
  const metresPerSecond = known(coords.speed);
  return {
    timeMs: timestamp,
    lat: coords.latitude,
    lon: coords.longitude,
    sogKn: metresPerSecond === null ? null : metresPerSecond * KNOTS_PER_METRE_PER_SECOND,
    cogDeg: known(coords.heading),
    accuracyM: known(coords.accuracy),
    simulated: false,
  };
}
