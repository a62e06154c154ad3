import type { ReactElement } from 'react';

import { t } from '../../i18n/text';
import type { Waypoint } from '../../lib/routes/route';
import type { Formatter } from '../../lib/units/formatter';
import { plannedDraft, useDraft, useDraftEdits } from '../../store/draftStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { DockPanel } from '../chart/DockPanel';
import { openPage } from '../routing/pages';
import { Slot } from '../slots/Slot';
import { discardDraft } from './draftActions';
import { legSummary, routeSummary } from './routeSummary';
import { UndoButtons } from './UndoButtons';

/** The legs into and out of the point under the finger. */
function draggedLegs(dragged: Waypoint[], before: Waypoint[], format: Formatter): string {
  const moved = dragged.findIndex((waypoint, index) => waypoint !== before[index]);
  return [moved, moved + 1]
    .filter((end) => end > 0 && end < dragged.length)
    .map((end) => t('routes.draggedLeg', { number: end + 1, leg: legSummary(dragged[end - 1], dragged[end], format) }))
    .join('   ');
}

export function PlanningPanel(): ReactElement | null {
  const format = useFormatter();
  const draft = useDraft(plannedDraft);
  const dragged = useDraftEdits((state) => state.dragged);
  if (!draft) return null;
  const hint = t(draft.waypoints.length < 2 ? 'routes.planHint' : 'routes.dragHint');
  return (
    <DockPanel testID="plan.panel">
      <Column gap="xs">
        <Text kind="strong" testID="plan.total">
          {routeSummary(dragged ?? draft.waypoints, format)}
        </Text>
        {/* One line always: a panel that grew would move the chart under the finger. */}
        <Text kind="caption" colour="quietText" numberOfLines={1} testID="plan.hint">
          {(dragged && draggedLegs(dragged, draft.waypoints, format)) || hint}
        </Text>
      </Column>
      <Row>
        <UndoButtons testID="plan" />
        <Button
          grow
          look="outlined"
          label={t('routes.discard')}
          testID="plan.discard"
          onPress={() => void discardDraft()}
        />
        <Button grow label={t('routes.review')} testID="plan.review" onPress={() => openPage('RouteEditor')} />
      </Row>
      <Slot slot="draftStatus" {...draft} />
    </DockPanel>
  );
}
