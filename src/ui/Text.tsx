import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { TYPE } from '../theme/tokens';

type Props = TextProps & { kind?: keyof typeof TYPE; colour?: keyof Palette; centred?: boolean };

export function Text({ kind = 'body', colour = 'text', centred, style, ...rest }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <NativeText style={[TYPE[kind], { color: colours[colour] }, centred && { textAlign: 'center' }, style]} {...rest} />
  );
}
