import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { ListRow } from '../../ui/ListRow';
import { openPage } from '../routing/pages';

declare global {
  interface PageParams {
    Places: undefined;
    Settings: undefined;
  }
}

export function MoreRows(): ReactElement {
  return (
    <>
      <ListRow
        icon="flag"
        title={t('places.title')}
        summary={t('places.summary')}
        testID="more.places"
        onPress={() => openPage('Places')}
      />
      <ListRow
        icon="settings"
        title={t('settings.title')}
        summary={t('settings.summary')}
        testID="more.settings"
        onPress={() => openPage('Settings')}
      />
    </>
  );
}
