import { z } from 'zod';

export const BOAT_LIMITS_M = { draftM: 25, marginM: 10, airDraftM: 100 } as const;

/** Null is "not told yet": a draft is never assumed. */
export const boatProfileSchema = z.object({
  draftM: z.number().positive().max(BOAT_LIMITS_M.draftM).nullable().default(null),
  marginM: z.number().min(0).max(BOAT_LIMITS_M.marginM).default(0.5),
  airDraftM: z.number().positive().max(BOAT_LIMITS_M.airDraftM).nullable().default(null),
});

export type BoatProfile = z.infer<typeof boatProfileSchema>;

/** The water that the boat needs at chart datum. */
export function neededDepthM({ draftM, marginM }: BoatProfile): number | null {
  return draftM === null ? null : Math.round((draftM + marginM) * 1000) / 1000;
}
