import { METRES_PER_FOOT, type DepthUnit } from '../units/units';
import { boatProfileSchema, type BoatProfile } from './boatProfile';

export type BoatLength = keyof BoatProfile;
export type LengthUnit = 'm' | 'ft';

const METRES_PER = { m: 1, ft: METRES_PER_FOOT };

/** Nobody gives a draft in fathoms. */
export const lengthUnitFor = (depth: DepthUnit): LengthUnit => (depth === 'metres' ? 'm' : 'ft');

export function lengthText(metres: number | null, unit: LengthUnit): string {
  return metres === null ? '' : String(Number((metres / METRES_PER[unit]).toFixed(2)));
}

/** Reads a typed length, with a decimal point or comma, as a change to the profile. Null if the profile refuses it. */
export function readBoatLength(field: BoatLength, typed: string, unit: LengthUnit): Partial<BoatProfile> | null {
  const text = typed.trim().replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)?$/.test(text)) return null;
  const metres = text === '' ? null : Number(text) * METRES_PER[unit];
  return boatProfileSchema.shape[field].safeParse(metres).success ? { [field]: metres } : null;
}
