import type { ReactElement } from 'react';

import { CopyChartsButton } from '../../features/offline/CopyChartsButton';
import { t } from '../../i18n/text';
import { useRegions } from '../../store/regionStore';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

export function OfflineScreen(): ReactElement {
  const count = useRegions((state) => state.fileCount);
  return (
    <Page testID="offline.screen" title={t('tabs.offline')}>
      <Text>{t('offline.held', { count })}</Text>
      <CopyChartsButton />
    </Page>
  );
}
