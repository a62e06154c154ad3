import { useMemo, type ReactElement } from 'react';

import type { MapShape } from '../../map/mapView';
import { addDraftWaypoint, useDraft } from '../../store/draftStore';
import { TAP_PRIORITY, useMapListener, useMapShapes } from '../map/mapHooks';
import { Slot } from '../slots/Slot';

export function DraftOnMap(): ReactElement | null {
  const draft = useDraft((state) => state.draft);
  const points = draft?.waypoints;
  const shapes = useMemo(
    (): MapShape[] =>
      points
        ? [
            { kind: 'polyline', points, colour: 'draftRoute', widthDp: 3, dashDp: [9, 5] },
            ...points.map((at, index): MapShape => ({
              kind: 'marker',
              at,
              colour: 'draftRoute',
              radiusDp: 10,
              badge: String(index + 1),
            })),
          ]
        : [],
    [points],
  );
  useMapShapes('route', shapes);
  useMapListener({ priority: TAP_PRIORITY.mode, onTap: (at) => draft !== null && (addDraftWaypoint(at), true) });
  return draft && <Slot slot="draftShapes" {...draft} />;
}
