import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, tile: 14, card: 16, sheet: 20, round: 999 } as const;
export const TOUCH_DP = { bare: 48, gloved: 56 } as const;
export const WIDTH_CLASS_DP = { medium: 600, wide: 840 } as const;
export const MAX_CONTENT_DP = 960;

export const TYPE = {
  pageTitle: { fontSize: 28, fontWeight: '700' },
  sheetTitle: { fontSize: 22, fontWeight: '800' },
  section: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  caption: { fontSize: 13 },
  label: { fontSize: 12, fontWeight: '700', textTransform: 'uppercase', letterSpacing: 0.4 },
  tab: { fontSize: 11, fontWeight: '700' },
  instrument: { fontSize: 28, fontWeight: '800', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
