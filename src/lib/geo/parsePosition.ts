import type { LatLon } from './sphere';

export type PositionProblem =
  | 'unreadable'
  | 'incomplete'
  | 'ambiguous'
  | 'hemispheres'
  | 'signAndHemisphere'
  | 'minutesRange'
  | 'secondsRange'
  | 'latitudeRange'
  | 'longitudeRange';
export type ParsedPosition = { position: LatLon } | { problem: PositionProblem };

type Coordinate = { sign: string; hemispheres: string; parts: number[] };

const TOKEN = /[NSEW,]|[+-]?\d+(?:\.\d+)?[°'"]?/g;
const COORDINATE = /^([NSEW] )?([+-]?)([\d.]+)°?(?: ([\d.]+)'?(?: ([\d.]+)"?)?)?( [NSEW])?$/;

/** Turns what phone keyboards and web pages put in a position into plain signs. */
function plainSigns(typed: string): string {
  const text = typed
    .toUpperCase()
    .replace(/[‐‑‒–—−]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[()]/g, ' ')
    .replace(/[;/]/g, ' , ')
    .replace(/\s+([°'"])/g, '$1')
    .replace(/(^|[\s,])([+-])\s+/g, '$1$2');
  // Notices to mariners write 42-21.5N.
  return /[NSEW]/.test(text) ? text.replace(/(\d)-(?=\d)/g, '$1 ') : text;
}

/** Null where a comma or a dash between digits could be read in two ways. */
function withDecimalPoints(text: string): string | null {
  if (/\d-\d|\d,\d+,\d/.test(text)) return null;
  if (!text.includes('.')) return text.replace(/(\d),(?=\d)/g, '$1.');
  return /(^|[^.\d])\d+,\d/.test(text) ? null : text;
}

function readCoordinate(tokens: string[]): Coordinate | null {
  const match = COORDINATE.exec(tokens.join(' '));
  if (!match) return null;
  const [, before = '', sign, degrees, minutes, seconds, after = ''] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  if ((before && after) || parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  return { sign, hemispheres: (before + after).trim(), parts: parts.map(Number) };
}

/** Every way to cut the tokens into two coordinates that the text gives a reason for. */
function readPairs(tokens: string[]): [Coordinate, Coordinate][] {
  return tokens.flatMap((token, cut): [Coordinate, Coordinate][] => {
    const first = readCoordinate(tokens.slice(0, cut));
    const second = readCoordinate(tokens.slice(token === ',' ? cut + 1 : cut));
    if (!first || !second) return [];
    const marked = /[,°+-]/.test(token) || (first.hemispheres !== '' && second.hemispheres !== '');
    // "10 30" may as well be one coordinate in degrees and minutes.
    const mayBeOne = first.parts.length === 1 && readCoordinate(tokens) !== null;
    return marked || (first.parts.length === second.parts.length && !mayBeOne) ? [[first, second]] : [];
  });
}

function signedDegrees({ sign, hemispheres, parts: [degrees, minutes = 0, seconds = 0] }: Coordinate): number {
  const size = degrees + minutes / 60 + seconds / 3600;
  return size > 0 && (sign === '-' || /[SW]/.test(hemispheres)) ? -size : size;
}

function toPosition(pair: [Coordinate, Coordinate]): ParsedPosition {
  const letters = pair[0].hemispheres + pair[1].hemispheres;
  if (!/^([NS][EW]|[EW][NS])?$/.test(letters)) return { problem: 'hemispheres' };
  if (letters && pair.some(({ sign }) => sign)) return { problem: 'signAndHemisphere' };
  if (pair.some(({ parts }) => parts[1] >= 60)) return { problem: 'minutesRange' };
  if (pair.some(({ parts }) => parts[2] >= 60)) return { problem: 'secondsRange' };
  const [lat, lon] = (/^[EW]/.test(letters) ? [pair[1], pair[0]] : pair).map(signedDegrees);
  if (Math.abs(lat) > 90) return { problem: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { problem: 'longitudeRange' };
  return { position: { lat, lon } };
}

/** Reads a latitude and a longitude as a person types or pastes them. It refuses rather than guesses. */
export function parsePosition(typed: string): ParsedPosition {
  const text = withDecimalPoints(plainSigns(typed));
  if (text === null) return { problem: 'ambiguous' };
  if (text.replace(TOKEN, '').trim() !== '') return { problem: 'unreadable' };
  const tokens = text.match(TOKEN) ?? [];
  const pairs = readPairs(tokens);
  if (pairs.length === 1) return toPosition(pairs[0]);
  const numbers = tokens.filter((token) => /\d/.test(token));
  const isClearlyOne = readCoordinate(tokens) !== null && /[NSEW'"]/.test(text);
  return { problem: numbers.length < 2 || isClearlyOne ? 'incomplete' : 'ambiguous' };
}
