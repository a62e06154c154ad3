import type { ReactElement } from 'react';

import { Slot } from '../features/slots/Slot';
import { t } from '../i18n/text';
import { Column } from '../ui/Layout';
import { Page } from '../ui/Page';

export function MoreScreen(): ReactElement {
  return (
    <Page testID="more.screen" title={t('tabs.more')}>
      <Column>
        <Slot slot="moreRows" />
      </Column>
    </Page>
  );
}
