import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import { closeDraft, useDraft } from '../../store/draftStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DockPanel } from '../chart/DockPanel';
import { openPage } from '../routing/pages';
import { Slot } from '../slots/Slot';
import { routeSummary } from './routeSummary';

export function PlanningPanel(): ReactElement | null {
  const format = useFormatter();
  const draft = useDraft((state) => state.draft);
  if (!draft) return null;
  return (
    <DockPanel testID="plan.panel">
      <Row>
        <Column gap="xs" grow>
          <Text kind="strong" testID="plan.total">
            {routeSummary(draft.waypoints, format)}
          </Text>
          <Text kind="caption" colour="quietText">
            {t('routes.planHint')}
          </Text>
        </Column>
        <Button look="outlined" label={t('routes.discard')} testID="plan.discard" onPress={() => void closeDraft()} />
        <Button label={t('routes.review')} testID="plan.review" onPress={() => openPage('RouteEditor')} />
      </Row>
      <Slot slot="draftStatus" {...draft} />
    </DockPanel>
  );
}
