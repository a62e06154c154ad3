import type { Attributes } from './vectorTile';

// prettier-ignore
const RHYTHMS: Record<string, string> = {
  1: 'F', 2: 'Fl', 3: 'LFl', 4: 'Q', 5: 'VQ', 6: 'UQ', 7: 'Iso', 8: 'Oc', 9: 'IQ', 10: 'IVQ', 11: 'IUQ', 12: 'Mo',
  13: 'FFl', 14: 'Fl+LFl', 15: 'OcFl', 16: 'FLFl', 17: 'Al.Oc', 18: 'Al.LFl', 19: 'Al.Fl', 20: 'Al', 25: 'Q+LFl',
  26: 'VQ+LFl', 27: 'UQ+LFl', 28: 'Al', 29: 'Al.FFl',
};
const COLOUR_LETTERS: Record<string, string> = { 1: 'W', 3: 'R', 4: 'G', 5: 'Bu', 6: 'Y', 9: 'Am', 10: 'Vi', 11: 'Or' };

function rhythmOf({ LITCHR, SIGGRP }: Attributes): string {
  const groups = String(SIGGRP ?? '').match(/\([^)]*\)/g) ?? [];
  const shown = (group = '()'): string => (group === '()' || group === '(1)' ? '' : group);
  return (RHYTHMS[String(LITCHR)] ?? '')
    .split('+')
    .map((part, index) => part + shown(groups[index]))
    .join('+');
}

const rangeNm = ({ VALNMR }: Attributes): number => Number(VALNMR ?? 0);

/**
 * The character of the LIGHTS at one point, as in `Fl(2) W 10s 31m 15M`. The one seen farthest gives the rhythm, and
 * the sectors that share its rhythm add their colours and ranges. `brief` leaves out height and range.
 */
export function lightCharacter(lights: readonly Attributes[], brief = false): string {
  const [main] = [...lights].sort((a, b) => rangeNm(b) - rangeNm(a));
  const sectors = lights.filter((light) => rhythmOf(light) === rhythmOf(main));
  const codes = new Set(sectors.flatMap(({ COLOUR }) => String(COLOUR).split(',')));
  const colours = Object.keys(COLOUR_LETTERS)
    .filter((code) => codes.has(code))
    .map((code) => COLOUR_LETTERS[code]);
  const ranges = [...new Set(sectors.map(rangeNm))].filter(Boolean).sort((a, b) => b - a);
  return [
    rhythmOf(main),
    colours.join(''),
    main.SIGPER && `${main.SIGPER}s`,
    !brief && main.HEIGHT && `${Math.round(Number(main.HEIGHT))}m`,
    !brief && ranges.length > 0 && `${ranges.join('/')}M`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** A sector as seen from the light, clockwise from true north. The chart gives its limits from seaward. */
export function lightSector({ SECTR1, SECTR2 }: Attributes): { fromDeg: number; sweepDeg: number } | null {
  if (typeof SECTR1 !== 'number' || typeof SECTR2 !== 'number') return null;
  const sweepDeg = (SECTR2 - SECTR1 + 360) % 360;
  return sweepDeg === 0 ? null : { fromDeg: (SECTR1 + 180) % 360, sweepDeg };
}
