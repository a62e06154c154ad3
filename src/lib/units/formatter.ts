import { MINUTE_MS } from '../basics/numbers';
import { wrapBearingDeg, type LatLon } from '../geo/sphere';
import { positionText } from './positionText';
import { chartedDepth, DEPTH_SYMBOLS, UNIT_SYSTEMS, type Units } from './units';
import { variationDeg } from './variation';

/** A value ready to show, with its unit apart for instruments and joined in `text`. */
export type Reading = { value: string; unit: string; text: string };

/** Every number that the app shows goes through here. Null is unknown, and shows as dashes. */
export type Formatter = {
  distance: (nm: number | null) => Reading;
  speed: (kn: number | null) => Reading;
  /** `at` is where the bearing is taken, which decides the magnetic variation. Without it, the bearing stays true. */
  bearing: (trueDeg: number | null, at?: LatLon) => Reading;
  /** A charted depth, rounded toward shallow. */
  depth: (metres: number | null) => Reading;
  position: (position: LatLon) => string;
  /** Local 24-hour time, with the day in `unit` when that is not the day of `nowMs`. */
  clock: (timeMs: number | null, nowMs: number) => Reading;
  duration: (ms: number | null) => string;
  date: (timeMs: number) => string;
};

export const UNKNOWN = '--';
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const pad = (value: number, digits: number): string => String(value).padStart(digits, '0');

function reading(value: number | null, unit: string, show: (known: number) => string, joint = ' '): Reading {
  if (value === null) return { value: UNKNOWN, unit: '', text: UNKNOWN };
  return { value: show(value), unit, text: `${show(value)}${joint}${unit}` };
}

function clock(timeMs: number | null, nowMs: number): Reading {
  if (timeMs === null) return reading(null, '', String);
  const time = new Date(Math.round(timeMs / MINUTE_MS) * MINUTE_MS);
  const value = `${pad(time.getHours(), 2)}:${pad(time.getMinutes(), 2)}`;
  if (time.toDateString() === new Date(nowMs).toDateString()) return { value, unit: '', text: value };
  const day = `${WEEKDAYS[time.getDay()]} ${time.getDate()}`;
  return { value, unit: day, text: `${day} ${value}` };
}

function duration(ms: number | null): string {
  if (ms === null) return UNKNOWN;
  if (ms < MINUTE_MS) return `${Math.max(0, Math.floor(ms / 1000))} s`;
  const minutes = Math.round(ms / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${pad(minutes % 60, 2)} min`;
}

function date(timeMs: number): string {
  const time = new Date(timeMs);
  return `${time.getDate()} ${MONTHS[time.getMonth()]} ${time.getFullYear()}`;
}

function bearing(degrees: number | null, north: 'T' | 'M'): Reading {
  return reading(degrees, north, (known) => `${pad(wrapBearingDeg(Math.round(known)), 3)}°`, '');
}

/** `nowMs` dates the magnetic variation, which drifts from year to year. */
export function createFormatter(units: Units, nowMs: () => number): Formatter {
  const { distance, speed, perNm } = UNIT_SYSTEMS[units.system];
  return {
    distance: (nm) => reading(nm, distance, (known) => (known * perNm).toFixed(known * perNm < 100 ? 2 : 1)),
    speed: (kn) => reading(kn, speed, (known) => (known * perNm).toFixed(1)),
    bearing: (trueDeg, at) =>
      units.north === 'magnetic' && at && trueDeg !== null
        ? bearing(trueDeg - variationDeg(at, nowMs()), 'M')
        : bearing(trueDeg, 'T'),
    depth: (metres) => reading(metres, DEPTH_SYMBOLS[units.depth], (known) => String(chartedDepth(known, units.depth))),
    position: (position) => positionText(position, units.position),
    clock,
    duration,
    date,
  };
}
