import type { ReactElement } from 'react';

import { routeSummary } from '../../features/routes/routeSummary';
import { openPage, openTab } from '../../features/routing/pages';
import { t } from '../../i18n/text';
import { openDraft } from '../../store/draftStore';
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
  return (
    <Page
      testID="routes.screen"
      title={t('tabs.routes')}
      footer={
        <Button
          icon="add"
          label={t('routes.new')}
          testID="routes.new"
          onPress={() => (openDraft(), openTab('Chart'))}
        />
      }
    >
      {routes.length === 0 && <EmptyState icon="route" title={t('routes.emptyTitle')} body={t('routes.emptyBody')} />}
      {routes.map((route) => (
        <ListRow
          key={route.id}
          testID="routes.card"
          title={route.name}
          summary={routeSummary(route.waypoints, format)}
          trailing={route.id === activeId ? <Badge tone="good" label={t('routes.active')} /> : undefined}
          onPress={() => (openDraft(route), openPage('RouteEditor'))}
        />
      ))}
    </Page>
  );
}
