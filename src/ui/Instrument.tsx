import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Text } from './Text';
import { TONES, toneStyle, type Tone } from './tone';
import { useWidthClass } from './useWidthClass';

type Props = { label: string; reading: { value: string; unit: string }; testID: string; tone?: Tone; sizeDp?: number };

const DIGIT_SIZE = { compact: 28, medium: 32, wide: 36 };
const FULL_SIZE_CHARACTERS = 5;

/** A tile with one number. Its label, value and unit are spoken together. */
export function Instrument({ label, reading: { value, unit }, testID, tone = 'plain', sizeDp }: Props): ReactElement {
  const { colours } = useTheme();
  const usualSize = DIGIT_SIZE[useWidthClass()];
  const fullSize = sizeDp ?? usualSize;
  const fontSize = fullSize * Math.min(1, FULL_SIZE_CHARACTERS / value.length);
  return (
    <View
      accessible
      aria-label={`${label} ${value} ${unit}`.trim()}
      testID={testID}
      style={[styles.tile, toneStyle(colours, tone)]}
    >
      <View style={styles.caption}>
        <Text kind="label" colour="quietText" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
          {label}
        </Text>
        <Text kind="tab" colour="quietText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {unit}
        </Text>
      </View>
      <Text
        kind="instrument"
        colour={TONES[tone].text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        testID={`${testID}.value`}
        style={{ fontSize, lineHeight: fullSize * 1.15 }}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: RADIUS.tile, paddingHorizontal: 10, paddingTop: 5, paddingBottom: 2 },
  caption: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline', gap: SPACE.xs },
  label: { flexShrink: 1, letterSpacing: 0 },
});
