import type { ReactElement } from 'react';

import { openRoute, planNewRoute } from '../../features/routes/draftActions';
import { routeSummary } from '../../features/routes/routeSummary';
import { openPage } from '../../features/routing/pages';
import { t } from '../../i18n/text';
import { isUnsaved, plannedDraft, useDraft } from '../../store/draftStore';
import { activeSession, useNavSession } from '../../store/navigationStore';
import { useRoutes } from '../../store/routeStore';
import { useFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { Badge } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Page } from '../../ui/Page';

export function RoutesScreen(): ReactElement {
  const format = useFormatter();
  const routes = useRoutes((state) => state.routes);
  const activeId = useNavSession((state) => activeSession(state)?.routeId);
  const draft = useDraft(plannedDraft);
  const unsaved = isUnsaved(draft) ? draft : null;
  return (
    <Page
      testID="routes.screen"
      title={t('tabs.routes')}
      footer={<Button icon="add" label={t('routes.new')} testID="routes.new" onPress={() => void planNewRoute()} />}
    >
      {unsaved && (
        <ListRow
          testID="routes.draft"
          icon="edit"
          title={unsaved.name}
          summary={`${t('routes.unsaved')} · ${routeSummary(unsaved.waypoints, format)}`}
          onPress={() => openPage('RouteEditor')}
        />
      )}
      {routes.length === 0 && !unsaved && (
        <EmptyState icon="route" title={t('routes.emptyTitle')} body={t('routes.emptyBody')} />
      )}
      {routes.map((route) => (
        <ListRow
          key={route.id}
          testID="routes.card"
          title={route.name}
          summary={routeSummary(route.waypoints, format)}
          trailing={route.id === activeId ? <Badge tone="good" label={t('routes.active')} /> : undefined}
          onPress={() => void openRoute(route)}
        />
      ))}
    </Page>
  );
}
