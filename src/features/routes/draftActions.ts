import { t } from '../../i18n/text';
import { bboxOfPath } from '../../lib/geo/bbox';
import { MAX_ROUTE_NAME_LENGTH, type Route } from '../../lib/routes/route';
import { reportSaveFailure } from '../../store/alertStore';
import {
  closeDraft,
  isUnsaved,
  openDraft,
  planDraftOnChart,
  plannedDraft,
  viewRoute,
  type Draft,
} from '../../store/draftStore';
import { deleteRoute, putRoute, saveRoute } from '../../store/routeStore';
import { confirm } from '../../ui/sheets';
import { showToast } from '../../ui/Toast';
import { showOnChart } from '../map/mainMap';
import { openPage, openTab } from '../routing/pages';

/** Asks only when work would be lost. */
export async function mayDropDraft(): Promise<boolean> {
  const draft = plannedDraft();
  if (!draft || !isUnsaved(draft)) return true;
  return confirm({
    title: t('routes.discardTitle', { name: draft.name }),
    body: t('routes.discardBody'),
    action: t('routes.discard'),
    destructive: true,
  });
}

export async function discardDraft(): Promise<void> {
  if (await mayDropDraft()) await closeDraft();
}

export async function planNewRoute(): Promise<void> {
  if (!(await mayDropDraft())) return;
  openDraft();
  openTab('Chart');
}

/** A route that is being edited opens with its changes. */
export async function openRoute(route: Route): Promise<void> {
  if (plannedDraft()?.id !== route.id) {
    if (!(await mayDropDraft())) return;
    viewRoute(route);
  }
  openPage('RouteEditor');
}

export function editOnChart({ waypoints }: Draft): void {
  planDraftOnChart();
  if (waypoints.length === 0) openTab('Chart');
  else showOnChart(waypoints.length === 1 ? waypoints[0] : bboxOfPath(waypoints));
}

/** The copy takes what the editor shows, and the original stays as it was saved. */
export async function duplicateDraft({ name, waypoints }: Draft): Promise<void> {
  const room = MAX_ROUTE_NAME_LENGTH - t('routes.copyName', { name: '' }).length;
  const copyName = t('routes.copyName', { name: [...name.trim()].slice(0, room).join('') });
  viewRoute(await saveRoute({ name: copyName, waypoints }));
  showToast({ message: t('routes.duplicated', { name: copyName }) });
}

export async function deleteWithUndo(route: Route): Promise<void> {
  const { name } = route;
  if (!(await confirm({ title: t('routes.deleteTitle', { name }), action: t('common.delete'), destructive: true })))
    return;
  await deleteRoute(route.id);
  await closeDraft();
  openTab('Routes');
  showToast({
    message: t('routes.deleted', { name }),
    action: { label: t('common.undo'), run: () => void putRoute(route).catch(reportSaveFailure) },
  });
}
