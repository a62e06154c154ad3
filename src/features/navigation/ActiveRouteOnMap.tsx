import { useMemo } from 'react';

import type { NavSession } from '../../lib/guidance/session';
import type { MapShape } from '../../map/mapView';
import { activeSession, useNavSession } from '../../store/navigationStore';
import { useMapShapes } from '../map/mapHooks';

function sessionShapes({ kind, waypoints, activeIndex, legStart }: NavSession): MapShape[] {
  const next = waypoints[activeIndex];
  const colour = kind === 'mob' ? 'alarm' : 'boat';
  return [
    { kind: 'polyline', points: waypoints.slice(0, activeIndex), colour: 'passedLeg', widthDp: 3 },
    { kind: 'polyline', points: waypoints.slice(activeIndex), colour: 'laterLeg', widthDp: 4, cased: true },
    { kind: 'polyline', points: [legStart ?? next, next], colour, widthDp: 5, cased: true },
    ...waypoints.map((at, index): MapShape => ({
      kind: 'marker',
      at,
      radiusDp: 10,
      badge: String(index + 1),
      colour: index < activeIndex ? 'passedLeg' : colour,
    })),
  ];
}

export function ActiveRouteOnMap(): null {
  const session = useNavSession(activeSession);
  useMapShapes(
    'route',
    useMemo(() => (session ? sessionShapes(session) : []), [session]),
  );
  return null;
}
