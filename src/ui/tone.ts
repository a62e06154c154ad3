import type { Palette } from '../theme/palettes';

export type Tone = 'plain' | 'accent' | 'good' | 'caution' | 'alarm';

export const TONES: Record<Tone, Record<'text' | 'fill' | 'outline', keyof Palette>> = {
  plain: { text: 'text', fill: 'card', outline: 'outline' },
  accent: { text: 'onAccent', fill: 'accent', outline: 'accent' },
  good: { text: 'good', fill: 'goodFill', outline: 'good' },
  caution: { text: 'caution', fill: 'cautionFill', outline: 'cautionOutline' },
  alarm: { text: 'alarm', fill: 'alarmFill', outline: 'alarmOutline' },
};

export function toneStyle(
  colours: Palette,
  tone: Tone,
): { backgroundColor: string; borderColor: string; borderWidth: number } {
  return { backgroundColor: colours[TONES[tone].fill], borderColor: colours[TONES[tone].outline], borderWidth: 1 };
}
