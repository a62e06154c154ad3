import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Text } from './Text';
import { toneStyle, type Tone } from './tone';

type StackProps = ViewProps & { gap?: keyof typeof SPACE; grow?: boolean };

export function Column({ gap = 'sm', grow, style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Card({ tone = 'plain', style, ...rest }: StackProps & { tone?: Tone }): ReactElement {
  return <Column gap="md" style={[styles.card, toneStyle(useTheme().colours, tone), style]} {...rest} />;
}

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <Row>
      <View style={[styles.accentBar, { backgroundColor: useTheme().colours.accent }]} />
      <Text kind="section" role="heading" style={styles.grow}>
        {title}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  card: { borderRadius: RADIUS.card, padding: SPACE.lg },
  accentBar: { width: 4, height: 22, borderRadius: 2 },
});
