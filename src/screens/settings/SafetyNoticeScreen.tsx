import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { useFormatter, useSettings } from '../../store/settingsStore';
import { Card, SectionHeader } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

export function SafetyNoticeScreen(): ReactElement {
  const format = useFormatter();
  const acceptedAtMs = useSettings((state) => state.safetyAcceptedAtMs);
  return (
    <Page testID="notice.screen">
      <Card>
        <SectionHeader title={t('safety.title')} />
        <Text>{t('safety.body')}</Text>
      </Card>
      {acceptedAtMs !== null && (
        <Text colour="quietText" testID="notice.accepted">
          {t('notice.accepted', { date: format.date(acceptedAtMs) })}
        </Text>
      )}
    </Page>
  );
}
