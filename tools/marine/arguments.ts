import { InvalidArgumentError } from 'commander';

import { isValidPosition, type LatLon } from '../../src/lib/geo/sphere';

export function numberBetween(low: number, high: number): (text: string) => number {
  return (text) => {
    const value = text.trim() === '' ? NaN : Number(text);
    if (!(value >= low && value <= high)) throw new InvalidArgumentError(`Give a number from ${low} to ${high}.`);
    return value;
  };
}

export const portArgument = numberBetween(0, 65535);

export function positionArgument(text: string): LatLon {
  const parts = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const position = { lat: parts[0], lon: parts[1] };
  if (parts.length !== 2 || !isValidPosition(position))
    throw new InvalidArgumentError('Give LAT,LON in decimal degrees, such as 42.35,-70.95.');
  return position;
}

/** Milliseconds since 1970. A time without an offset is UTC. */
export function timeArgument(text: string): number {
  const match = /^\d{4}-\d\d-\d\d(T\d\d:\d\d(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/.exec(text);
  const timeMs = match ? Date.parse(match[1] && !match[2] ? `${text}Z` : text) : NaN;
  if (Number.isNaN(timeMs)) throw new InvalidArgumentError('Give an ISO 8601 time, such as 2027-06-01T12:00Z.');
  return timeMs;
}
