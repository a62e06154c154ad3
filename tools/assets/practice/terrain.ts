import { createNoise2D } from 'simplex-noise';

import type { Spot } from './sketch';

type Ellipse = [eastNm: number, northNm: number, halfWidthNm: number, halfHeightNm: number];

const ISLANDS: Ellipse[] = [
  [-2.2, 2.3, 3, 1.7],
  [1.85, 2.5, 0.85, 1.2],
  [3.2, -1.2, 1.4, 0.9],
  [-3.6, -1.5, 0.32, 0.2],
  [4.6, 1.4, 0.4, 0.28],
];
const BAYS: Ellipse[] = [
  [-1.6, 0.8, 0.6, 0.62],
  [1.95, -1.05, 0.55, 0.34],
  [-4.6, 3.1, 0.7, 0.35],
  [0.9, 2.4, 0.14, 1.3],
];
/** Each with the height of its top over chart datum. */
const BANKS: [Ellipse, topM: number][] = [
  [[0.1, 0.15, 0.9, 0.28], 1.2],
  [[-4.8, -2.6, 0.8, 0.45], -6],
];

/** A Lehmer generator: the same chart on every machine. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const noise = createNoise2D(seededRandom(1852));

function roughness(east: number, north: number): number {
  return [1, 2.3, 5.1, 11].reduce((sum, frequency) => sum + noise(east * frequency, north * frequency) / frequency, 0);
}

/** Roughly the distance outside an ellipse, negative inside. */
function outsideNm([east, north]: Spot, [centreEast, centreNorth, halfWidth, halfHeight]: Ellipse): number {
  const reach = Math.hypot((east - centreEast) / halfWidth, (north - centreNorth) / halfHeight);
  return reach === 0 ? -halfHeight : Math.hypot(east - centreEast, north - centreNorth) * (1 - 1 / reach);
}

/** Land lies above this height over chart datum. */
export const HIGH_WATER_M = 2;

/** The ground's height over chart datum, so a depth is negative. */
export function groundHeightM(spot: Spot): number {
  const wobble = roughness(...spot);
  const offIslandsNm = Math.min(...ISLANDS.map((island) => outsideNm(spot, island))) + 0.1 * wobble;
  const inBayNm = Math.max(...BAYS.map((bay) => -outsideNm(spot, bay))) + 0.03 * wobble;
  const offshoreNm = Math.max(offIslandsNm, inBayNm);
  const slopeM =
    6 * Math.tanh(offshoreNm / 0.1) +
    48 * Math.tanh(offshoreNm / 3.4) * (1 + 0.16 * roughness(spot[0] / 2, spot[1] / 2));
  const banksM = BANKS.map(([bank, topM]) => {
    const offNm = Math.max(0, outsideNm(spot, bank) + 0.2 + 0.05 * wobble);
    return topM - 14 * offNm - 16 * offNm * offNm;
  });
  return Math.max(HIGH_WATER_M - slopeM, ...banksM);
}
