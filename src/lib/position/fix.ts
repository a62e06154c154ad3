import { z } from 'zod';

import { SECOND_MS } from '../basics/numbers';

export const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

/** Null is unknown. */
export const fixSchema = latLonSchema.extend({
  timeMs: z.number(),
  sogKn: z.number().nullable(),
  cogDeg: z.number().nullable(),
  accuracyM: z.number().nullable(),
  /** From the practice boat. */
  simulated: z.boolean(),
});

export type Fix = z.infer<typeof fixSchema>;
export type FixQuality = 'none' | 'fresh' | 'ageing' | 'stale';

export const AGEING_AFTER_MS = 10 * SECOND_MS;
export const STALE_AFTER_MS = 30 * SECOND_MS;

export function fixQuality(fix: Fix | null | undefined, nowMs: number): FixQuality {
  if (!fix) return 'none';
  const ageMs = nowMs - fix.timeMs;
  return ageMs > STALE_AFTER_MS ? 'stale' : ageMs > AGEING_AFTER_MS ? 'ageing' : 'fresh';
}
