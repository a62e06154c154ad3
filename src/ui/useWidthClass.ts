import { useWindowDimensions } from 'react-native';

import { WIDTH_CLASS_DP } from '../theme/tokens';

export type WidthClass = 'compact' | 'medium' | 'wide';

/** A phone on its side is wide but low, and stays compact. */
export function useWidthClass(): WidthClass {
  const { width, height } = useWindowDimensions();
  if (Math.min(width, height) < WIDTH_CLASS_DP.medium) return 'compact';
  return width >= WIDTH_CLASS_DP.wide ? 'wide' : 'medium';
}
