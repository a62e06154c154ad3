import { palettesFrom } from './palettes';

export const CHART_PALETTES = palettesFrom({
  background: ['#dde4ea', '#101820', '#080000', '#101010'],
  hatch: ['#b7c2cc', '#26323d', '#2a0a0a', '#4a4a4a'],
  land: ['#f2e3ae', '#3d3a28', '#2c0f08', '#5a5030'],
  town: ['#e8d392', '#48432c', '#36130a', '#6a5e38'],
  coast: ['#4a4630', '#9a9470', '#8a2a1a', '#ffffff'],
  drying: ['#b3cf94', '#27422f', '#28120c', '#1f6b35'],
  veryShallow: ['#8ec5ec', '#1d4468', '#2a0410', '#0a4fb0'],
  shallow: ['#b9def6', '#16344f', '#1d030b', '#083572'],
  middling: ['#dfeffa', '#0f2436', '#110206', '#041a38'],
  deep: ['#ffffff', '#08131e', '#050000', '#000000'],
  unsurveyed: ['#d3d6d8', '#24282c', '#140808', '#2e2e2e'],
  safetyContour: ['#2f5a7c', '#7fa9cc', '#8a2828', '#bfe0ff'],
  contour: ['#7f9db3', '#3c5c76', '#4a1414', '#7fa6cc'],
  ink: ['#1b2733', '#c9d6e2', '#c04848', '#ffffff'],
  quietInk: ['#55697a', '#8499ab', '#983838', '#d0d0d0'],
  halo: ['#ffffff', '#08131e', '#050000', '#000000'],
  magenta: ['#b0288f', '#d072bd', '#a03050', '#ff7fe5'],
  red: ['#dd2222', '#f05252', '#c02020', '#ff4040'],
  green: ['#11994a', '#3fbf74', '#1f6030', '#00ff60'],
  yellow: ['#f2c200', '#e0c040', '#80601a', '#ffff00'],
  white: ['#ffffff', '#dfe6ec', '#a05050', '#ffffff'],
  black: ['#1b1b1b', '#000000', '#000000', '#000000'],
  boat: ['#0073ad', '#4dabf7', '#ff4444', '#ffff00'],
  staleBoat: ['#6b7280', '#6b7280', '#6a3030', '#9a9a9a'],
  laterLeg: ['#7eb8d4', '#3f7fa6', '#a03030', '#00e5ff'],
  passedLeg: ['#64748b', '#64748b', '#5c2020', '#9a9a9a'],
  draftRoute: ['#e65100', '#ff8a3d', '#e05a30', '#ff9500'],
  liveTrack: ['#7b1fa2', '#ba68c8', '#902848', '#e080ff'],
  savedTrack: ['#00838f', '#26c6da', '#904030', '#00e5ff'],
  good: ['#0d7a4a', '#51cf66', '#b05050', '#00ff00'],
  caution: ['#c77700', '#ffb84d', '#c07040', '#ffff00'],
  alarm: ['#ba1b1b', '#ff6b6b', '#ff2222', '#ff4d4d'],
});

export type ChartPalette = (typeof CHART_PALETTES)['light'];
export type ChartColour = keyof ChartPalette;
