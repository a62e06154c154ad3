import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';

export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  const { colours } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={[styles.bar, { borderColor: colours.accent }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colours.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: 5, borderWidth: 1, overflow: 'hidden' } });
