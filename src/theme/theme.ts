import { createContext, useContext } from 'react';

import { PALETTES, type Palette, type ThemeName } from './palettes';
import { TOUCH_DP } from './tokens';

export type Theme = { name: ThemeName; colours: Palette; touchDp: number };

export const ThemeContext = createContext<Theme>({ name: 'light', colours: PALETTES.light, touchDp: TOUCH_DP.bare });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
