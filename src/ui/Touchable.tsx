import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';

type Props = Omit<PressableProps, 'style'> & { label: string; testID: string; style?: StyleProp<ViewStyle> };

/** The base of every control: labelled, thumb-sized, and visibly pressed. */
export function Touchable({ label, style, disabled, ...rest }: Props): ReactElement {
  const { touchDp } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        {
          minHeight: touchDp,
          minWidth: touchDp,
          justifyContent: 'center',
          opacity: disabled ? 0.45 : pressed ? 0.7 : 1,
        },
        style,
      ]}
      {...rest}
    />
  );
}
