export const THEME_NAMES = ['light', 'dark', 'night', 'contrast'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

type Swatches = readonly [light: string, dark: string, night: string, contrast: string];

/** Turns a table with a row for each role into a palette for each theme. */
export function palettesFrom<Role extends string>(
  table: Record<Role, Swatches>,
): Record<ThemeName, Record<Role, string>> {
  const rows = Object.entries<Swatches>(table);
  const palettes = THEME_NAMES.map((name, column) => [
    name,
    Object.fromEntries(rows.map(([role, row]) => [role, row[column]])),
  ]);
  return Object.fromEntries(palettes);
}

// Good and alarm match at night, so neither is ever shown by colour alone.
export const PALETTES = palettesFrom({
  page: ['#f5f7fb', '#0b1622', '#1a0000', '#000000'],
  card: ['#ffffff', '#152536', '#2a0808', '#000000'],
  outline: ['#d9e2ec', '#2d3f52', '#5c2020', '#ffffff'],
  text: ['#102a43', '#f0f4f8', '#ff9999', '#ffffff'],
  quietText: ['#486581', '#bcccdc', '#cc6666', '#f2f2f2'],
  accent: ['#0073ad', '#4dabf7', '#ff4444', '#ffff00'],
  onAccent: ['#ffffff', '#0b1622', '#1a0000', '#000000'],
  good: ['#0d7a4a', '#51cf66', '#ff6666', '#00ff00'],
  goodFill: ['#e6f4ed', '#1a3d24', '#2a1010', '#001a00'],
  caution: ['#8a4b08', '#ffe8cc', '#ffaaaa', '#ffff00'],
  cautionFill: ['#fff4e6', '#3d2e14', '#2a1010', '#000000'],
  cautionOutline: ['#f0c987', '#8a4b08', '#aa4444', '#ffff00'],
  alarm: ['#ba1b1b', '#ff6b6b', '#ff6666', '#ff4d4d'],
  alarmFill: ['#fde8e8', '#3d1515', '#3a0000', '#1a0000'],
  alarmOutline: ['#f5c2c2', '#7a2e2e', '#ff2222', '#ff0000'],
});

export type Palette = (typeof PALETTES)[ThemeName];
