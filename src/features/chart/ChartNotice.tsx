import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { t } from '../../i18n/text';
import { useChartView } from '../../store/chartViewStore';
import { askForLocation, useGps } from '../../store/gpsStore';
import { usePosition } from '../../store/positionStore';
import { Banner } from '../../ui/Banner';

/** At most one of the chart's standing notices. */
export function ChartNotice({ baseAbsent }: { baseAbsent: boolean }): ReactElement | null {
  const permission = useGps((state) => state.permission);
  const simulating = usePosition((state) => state.simulating);
  const dismissed = useChartView((state) => state.baseNoticeDismissed);
  if (simulating) return null;
  if (permission !== 'granted') {
    const run = (): void =>
      void (permission === 'denied' && Platform.OS !== 'web' ? Linking.openSettings() : askForLocation());
    return (
      <Banner
        testID="chart.locationOff"
        tone="caution"
        icon="location-off"
        message={t('chart.locationOff')}
        action={{ label: t('chart.locationSettings'), run }}
      />
    );
  }
  if (!baseAbsent || dismissed) return null;
  return (
    <Banner
      testID="chart.noBase"
      message={t('chart.noBaseView')}
      onDismiss={() => void useChartView.save({ baseNoticeDismissed: true })}
    />
  );
}
