import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { Card, SectionHeader } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';

const SOURCES = ['noaa', 'naturalEarth', 'firaSans'] as const;

export function CreditsScreen(): ReactElement {
  return (
    <Page testID="credits.screen">
      {SOURCES.map((source) => (
        <Card key={source}>
          <SectionHeader title={t(`credits.${source}.name`)} />
          <Text>{t(`credits.${source}.body`)}</Text>
        </Card>
      ))}
    </Page>
  );
}
