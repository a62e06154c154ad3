import { z } from 'zod';

/** Null is "not told yet": a draft is never assumed. */
export const boatProfileSchema = z.object({
  draftM: z.number().positive().max(25).nullable().default(null),
  marginM: z.number().min(0).max(10).default(0.5),
  airDraftM: z.number().positive().max(100).nullable().default(null),
  propulsion: z.enum(['power', 'sail']).default('power'),
  /** Under engine. */
  cruiseKn: z.number().min(0.5).max(80).default(6),
  fuelLitresPerHour: z.number().positive().max(2000).nullable().default(null),
  tankLitres: z.number().positive().max(100000).nullable().default(null),
  reservePercent: z.number().min(0).max(90).default(25),
});

export type BoatProfile = z.infer<typeof boatProfileSchema>;

/** The water that the boat needs at chart datum. */
export function neededDepthM({ draftM, marginM }: BoatProfile): number | null {
  return draftM === null ? null : Math.round((draftM + marginM) * 1000) / 1000;
}
