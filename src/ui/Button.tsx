import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../theme/theme';
import { RADIUS, SPACE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  testID: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
};

const LOOKS = {
  filled: { text: 'onAccent', fill: 'accent', outline: 'accent' },
  outlined: { text: 'text', fill: 'card', outline: 'outline' },
  plain: { text: 'accent', fill: null, outline: null },
  red: { text: 'onAccent', fill: 'alarm', outline: 'alarm' },
} as const;

export function Button({ label, look = 'filled', icon, disabled, busy, grow, ...rest }: Props): ReactElement {
  const { colours } = useTheme();
  const { text, fill, outline } = LOOKS[look];
  const paint = fill && { backgroundColor: colours[fill], borderColor: colours[outline], borderWidth: 1 };
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, paint, grow && styles.grow]}
      {...rest}
    >
      {busy ? <ActivityIndicator color={colours[text]} /> : icon && <Icon name={icon} size={20} colour={text} />}
      <Text kind="strong" colour={text} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
