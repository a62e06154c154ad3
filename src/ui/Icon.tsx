import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { Palette } from '../theme/palettes';
import { useTheme } from '../theme/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export function Icon({
  name,
  size = 24,
  colour = 'text',
}: {
  name: IconName;
  size?: number;
  colour?: keyof Palette;
}): ReactElement {
  return <MaterialIcons name={name} size={size} color={useTheme().colours[colour]} aria-hidden />;
}
