import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { manOverboard } from '../../store/mobStore';
import { IconButton } from '../../ui/IconButton';
import { closeAllSheets } from '../../ui/sheets';
import { showBoatOnChart } from '../map/mainMap';

export function MobButton(): ReactElement {
  function press(): void {
    void manOverboard();
    closeAllSheets();
    showBoatOnChart();
  }
  return (
    <IconButton
      tone="alarm"
      icon="support"
      caption={t('mob.button')}
      label={t('mob.label')}
      testID="chart.mob"
      onPress={press}
    />
  );
}
