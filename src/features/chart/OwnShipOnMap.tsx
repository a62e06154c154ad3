import { useMemo } from 'react';

import { travel } from '../../lib/geo/sphere';
import type { MapShape } from '../../map/mapView';
import { useMapShapes } from '../map/mapHooks';
import { useLiveShip } from '../position/useLiveShip';

const HULL = 'M0 -16C6 -9 8 -2 7 11H-7C-8 -2 -6 -9 0 -16Z';
const COURSE_LINE_HOURS = 0.1;

export function OwnShipOnMap(): null {
  const { last, live } = useLiveShip();
  const shapes = useMemo((): MapShape[] => {
    if (!last) return [];
    if (!live || live.cogDeg === null || live.sogKn === null)
      return [{ kind: 'marker', at: last.fix, colour: live ? 'boat' : 'staleBoat', radiusDp: 9 }];
    const { fix, cogDeg, sogKn } = live;
    return [
      { kind: 'polyline', points: [fix, travel(fix, cogDeg, sogKn * COURSE_LINE_HOURS)], colour: 'ink', widthDp: 1.5 },
      { kind: 'marker', at: fix, colour: 'boat', svg: HULL, headingDeg: cogDeg },
    ];
  }, [last, live]);
  useMapShapes('boat', shapes);
  return null;
}
