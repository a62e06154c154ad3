import { z } from 'zod';

import { METRES_PER_NM } from '../geo/sphere';

export const unitsSchema = z.object({
  system: z.enum(['nautical', 'metric', 'statute']).default('nautical'),
  depth: z.enum(['metres', 'feet', 'fathoms']).default('metres'),
  position: z.enum(['degrees', 'minutes', 'seconds']).default('minutes'),
  north: z.enum(['true', 'magnetic']).default('true'),
});

export type Units = z.infer<typeof unitsSchema>;
export type DepthUnit = Units['depth'];

export const METRES_PER_FOOT = 0.3048;

export const UNIT_SYSTEMS = {
  nautical: { distance: 'NM', speed: 'kn', perNm: 1 },
  metric: { distance: 'km', speed: 'km/h', perNm: METRES_PER_NM / 1000 },
  statute: { distance: 'mi', speed: 'mph', perNm: METRES_PER_NM / 1609.344 },
} as const;

export const DEPTH_SYMBOLS = { metres: 'm', feet: 'ft', fathoms: 'fm' } as const;

/** A charted depth in a unit, rounded toward shallow. NOAA stores 6 ft as 1.8 m, cut to the decimetre. */
export function chartedDepth(depthM: number, unit: DepthUnit): number {
  if (unit === 'metres') return Math.floor(depthM * 10 + 1e-6) / 10;
  const feet = Math.floor((depthM + 0.0999) / METRES_PER_FOOT);
  return unit === 'feet' ? feet : Math.floor((feet / 6) * 10 + 1e-6) / 10;
}
