import { z } from 'zod';
import { create } from 'zustand';

import { t } from '../i18n/text';
import type { LatLon } from '../lib/geo/sphere';
import { sameWaypoints } from '../lib/routes/editWaypoints';
import { waypointSchema, type Route, type Waypoint } from '../lib/routes/route';
import { findRoute, saveRoute, useRoutes, type RouteInput } from './routeStore';
import { createSavedStore } from './savedStore';

const MAX_UNDO_STEPS = 100;

const draftSchema = z.object({ id: z.string().nullable(), name: z.string(), waypoints: z.array(waypointSchema) });
export type Draft = z.infer<typeof draftSchema>;

/** The route in the editor. `id` is null until its first save. One that is `onlyViewed` stays off the chart. */
export const useDraft = createSavedStore(
  'draft',
  z.object({ draft: draftSchema.nullable().default(null), onlyViewed: z.boolean().default(false) }),
);

/** What is not saved: the steps to undo and redo, and the waypoints while a finger drags one. */
type DraftEdits = { past: Waypoint[][]; future: Waypoint[][]; dragged: Waypoint[] | null };
const NO_EDITS: DraftEdits = { past: [], future: [], dragged: null };
export const useDraftEdits = create<DraftEdits>(() => NO_EDITS);

/** The draft that the chart is planning, if any. */
export function plannedDraft({ draft, onlyViewed } = useDraft.getState()): Draft | null {
  return onlyViewed ? null : draft;
}

export function isUnsaved(draft: Draft | null): boolean {
  if (!draft) return false;
  const saved = findRoute(draft.id);
  if (!saved) return draft.waypoints.length > 0;
  return saved.name !== draft.name.trim() || !sameWaypoints(saved.waypoints, draft.waypoints);
}

function replaceDraft(draft: Draft | null, onlyViewed = false): Promise<void> {
  useDraftEdits.setState(NO_EDITS);
  return useDraft.save({ draft, onlyViewed });
}

/** Replaces the draft without asking. Screens ask first, through `mayDropDraft`. */
export function openDraft(route?: Partial<RouteInput>): Draft {
  const name = route?.name ?? t('routes.defaultName', { number: useRoutes.getState().routes.length + 1 });
  const draft = { id: route?.id ?? null, name, waypoints: route?.waypoints ?? [] };
  void replaceDraft(draft);
  return draft;
}

export function viewRoute({ id, name, waypoints }: Route): void {
  void replaceDraft({ id, name, waypoints }, true);
}

export function planDraftOnChart(): void {
  void useDraft.save({ onlyViewed: false });
}

/** Each change of the waypoints is one step to undo. */
export function changeDraft(change: Partial<Draft>): void {
  const draft = useDraft.getState().draft ?? openDraft();
  if (change.waypoints && !sameWaypoints(change.waypoints, draft.waypoints))
    useDraftEdits.setState(({ past }) => ({ past: [...past, draft.waypoints].slice(-MAX_UNDO_STEPS), future: [] }));
  void useDraft.save({ draft: { ...draft, ...change }, onlyViewed: false });
}

export function editDraftWaypoints(edit: (waypoints: Waypoint[]) => Waypoint[]): void {
  changeDraft({ waypoints: edit(useDraft.getState().draft?.waypoints ?? []) });
}

/** Adds to the route on the chart, or starts one: never to a route that was only looked at. */
export function addDraftWaypoint({ lat, lon }: LatLon, name = ''): void {
  if (!plannedDraft()) openDraft();
  editDraftWaypoints((waypoints) => [...waypoints, { name, lat, lon }]);
}

/** A drag shows at once, and is saved as one step when it ends. */
export function dragDraft(waypoints: Waypoint[], ended: boolean): void {
  if (ended) changeDraft({ waypoints });
  useDraftEdits.setState({ dragged: ended ? null : waypoints });
}

function stepThroughEdits(from: 'past' | 'future', to: 'past' | 'future'): void {
  const { draft } = useDraft.getState();
  const edits = useDraftEdits.getState();
  const [waypoints] = edits[from].slice(-1);
  if (!draft || !waypoints) return;
  useDraftEdits.setState({ [from]: edits[from].slice(0, -1), [to]: [...edits[to], draft.waypoints] });
  void useDraft.save({ draft: { ...draft, waypoints } });
}

export const undoDraft = (): void => stepThroughEdits('past', 'future');
export const redoDraft = (): void => stepThroughEdits('future', 'past');

export function closeDraft(): Promise<void> {
  return replaceDraft(null);
}

export async function saveDraft(draft: Draft): Promise<Route> {
  const route = await saveRoute(draft);
  await closeDraft();
  return route;
}
