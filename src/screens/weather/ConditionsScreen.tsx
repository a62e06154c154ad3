import type { ReactElement } from 'react';

import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import { fromWorld } from '../../lib/geo/mercator';
import { useChartView } from '../../store/chartViewStore';
import { Page } from '../../ui/Page';

export function ConditionsScreen(): ReactElement {
  const camera = useChartView((state) => state.camera);
  return (
    <Page testID="conditions.screen" title={t('tabs.conditions')}>
      <Slot slot="conditionsCards" at={fromWorld(camera)} />
    </Page>
  );
}
