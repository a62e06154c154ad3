import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useSettings } from '../store/settingsStore';
import { PALETTES } from '../theme/palettes';
import { ThemeContext } from '../theme/theme';
import { TOUCH_DP } from '../theme/tokens';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const chosen = useSettings((state) => state.theme);
  const gloves = useSettings((state) => state.gloves);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = chosen === 'system' ? system : chosen;
  const theme = useMemo(
    () => ({ name, colours: PALETTES[name], touchDp: gloves ? TOUCH_DP.gloved : TOUCH_DP.bare }),
    [name, gloves],
  );
  return (
    <ThemeContext value={theme}>
      <StatusBar style={name === 'light' ? 'dark' : 'light'} hidden={name === 'night'} />
      <View style={{ flex: 1, backgroundColor: theme.colours.page }}>{children}</View>
    </ThemeContext>
  );
}
