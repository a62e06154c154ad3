import { z } from 'zod';

import { t } from '../i18n/text';
import type { LatLon } from '../lib/geo/sphere';
import { waypointSchema, type Route } from '../lib/routes/route';
import { saveRoute, useRoutes, type RouteInput } from './routeStore';
import { createSavedStore } from './savedStore';

const draftSchema = z.object({ id: z.string().nullable(), name: z.string(), waypoints: z.array(waypointSchema) });
export type Draft = z.infer<typeof draftSchema>;

/** The route being edited. `id` is null until its first save. */
export const useDraft = createSavedStore('draft', z.object({ draft: draftSchema.nullable().default(null) }));

export function openDraft(route?: Partial<RouteInput>): Draft {
  const name = route?.name ?? t('routes.defaultName', { number: useRoutes.getState().routes.length + 1 });
  const draft = { id: route?.id ?? null, name, waypoints: route?.waypoints ?? [] };
  void useDraft.save({ draft });
  return draft;
}

export function changeDraft(change: Partial<Draft>): void {
  void useDraft.save({ draft: { ...(useDraft.getState().draft ?? openDraft()), ...change } });
}

export function addDraftWaypoint({ lat, lon }: LatLon): void {
  changeDraft({ waypoints: [...(useDraft.getState().draft?.waypoints ?? []), { name: '', lat, lon }] });
}

export function closeDraft(): Promise<void> {
  return useDraft.save({ draft: null });
}

export async function saveDraft(draft: Draft): Promise<Route> {
  const route = await saveRoute(draft);
  await closeDraft();
  return route;
}
