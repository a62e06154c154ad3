import { useMemo, useState, type ReactElement } from 'react';

import { metresPerWorld } from '../../lib/geo/mercator';
import { distanceNm, METRES_PER_NM, type LatLon } from '../../lib/geo/sphere';
import { changeWaypoint, insertWaypoint, legMiddle } from '../../lib/routes/editWaypoints';
import type { Waypoint } from '../../lib/routes/route';
import type { MapHandle, MapShape } from '../../map/mapView';
import { dpPerWorld, project, type View } from '../../map/view';
import { addDraftWaypoint, dragDraft, plannedDraft, useDraft, useDraftEdits, type Draft } from '../../store/draftStore';
import { TAP_PRIORITY, useMapHandles, useMapListener, useMapShapes, useMapView } from '../map/mapHooks';
import { Slot } from '../slots/Slot';
import { openWaypointSheet } from './WaypointSheet';

/** On a shorter leg a thumb could not tell the middle from the ends. */
const MIN_LEG_FOR_INSERT_DP = 72;
const TAP_REACH_DP = 16;
const PLUS_SVG = 'M-6 -1.5H-1.5V-6H1.5V-1.5H6V1.5H1.5V6H-1.5V1.5H-6Z';

/** `index` is the one that a waypoint inserted there gets. */
type Middle = { at: LatLon; index: number };

function legMiddles(waypoints: Waypoint[], zoom: number): Middle[] {
  return waypoints.slice(1).flatMap((to, leg) => {
    const from = waypoints[leg];
    const lengthDp = ((distanceNm(from, to) * METRES_PER_NM) / metresPerWorld(to.lat)) * dpPerWorld(zoom);
    return lengthDp < MIN_LEG_FOR_INSERT_DP ? [] : [{ at: legMiddle(from, to), index: leg + 1 }];
  });
}

function draftShapes(points: Waypoint[], middles: Middle[]): MapShape[] {
  const colour = 'draftRoute';
  return [
    { kind: 'polyline', points, colour, widthDp: 3, dashDp: [9, 5] },
    ...middles.map(({ at }): MapShape => ({ kind: 'marker', at, colour, svg: PLUS_SVG })),
    ...points.map((at, index): MapShape => ({
      kind: 'marker',
      at,
      colour,
      radiusDp: 10,
      badge: String(index + 1),
      label: at.name,
    })),
  ];
}

function draftHandles(waypoints: Waypoint[], middles: Middle[]): MapHandle[] {
  const handle = (at: LatLon, edit: (to: LatLon) => Waypoint[]): MapHandle => ({
    at,
    onDrag: (to, phase) => dragDraft(edit(to), phase === 'end'),
  });
  return [
    ...waypoints.map((at, index) => handle(at, (to) => changeWaypoint(waypoints, index, to))),
    ...middles.map(({ at, index }) => handle(at, (to) => insertWaypoint(waypoints, index, { name: '', ...to }))),
  ];
}

function EditableDraft({ draft }: { draft: Draft }): ReactElement {
  const { waypoints } = draft;
  const mapView = useMapView();
  const [zoom, setZoom] = useState(() => mapView.view().zoom);
  const dragged = useDraftEdits((state) => state.dragged);
  const middles = useMemo(() => legMiddles(waypoints, zoom), [waypoints, zoom]);
  const shapes = useMemo(
    () => (dragged ? draftShapes(dragged, []) : draftShapes(waypoints, middles)),
    [dragged, waypoints, middles],
  );
  const handles = useMemo(() => draftHandles(waypoints, middles), [waypoints, middles]);

  function onTap(at: LatLon, view: View): boolean {
    const finger = project(view, at);
    const distancesDp = waypoints.map((waypoint) => {
      const { x, y } = project(view, waypoint);
      return Math.hypot(x - finger.x, y - finger.y);
    });
    const index = distancesDp.indexOf(Math.min(TAP_REACH_DP, ...distancesDp));
    if (index < 0) addDraftWaypoint(at);
    else openWaypointSheet(waypoints, index);
    return true;
  }

  useMapShapes('route', shapes);
  useMapHandles(handles);
  useMapListener({ priority: TAP_PRIORITY.mode, onTap, onRegionChange: (view) => setZoom(view.zoom) });
  return <Slot slot="draftShapes" {...draft} />;
}

export function DraftOnMap(): ReactElement | null {
  const draft = useDraft(plannedDraft);
  return draft && <EditableDraft draft={draft} />;
}
