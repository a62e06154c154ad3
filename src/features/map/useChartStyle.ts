import { useMemo } from 'react';

import { neededDepthM as depthNeededBy } from '../../lib/boat/boatProfile';
import type { ChartStyle } from '../../map/chartStyle';
import { useBoat } from '../../store/boatStore';
import { useChartView } from '../../store/chartViewStore';
import { useUnits } from '../../store/settingsStore';
import { useTheme } from '../../theme/theme';

export function useChartStyle(hasBaseView: boolean): ChartStyle {
  const theme = useTheme().name;
  const depthUnit = useUnits((units) => units.depth);
  const neededDepthM = useBoat(depthNeededBy);
  const layers = useChartView((state) => state.layers);
  const highlightDepthsM = useChartView((state) => state.highlightDepthsM);
  return useMemo(
    () => ({ theme, depthUnit, neededDepthM, layers, highlightDepthsM, hasBaseView }),
    [theme, depthUnit, neededDepthM, layers, highlightDepthsM, hasBaseView],
  );
}
