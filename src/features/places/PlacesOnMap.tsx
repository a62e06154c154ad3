import { useMemo } from 'react';

import type { MapShape } from '../../map/mapView';
import { usePlaces } from '../../store/placeStore';
import { useMapShapes } from '../map/mapHooks';

/** A flag on its staff, so that a place is not taken for a buoy or a waypoint. */
const FLAG_SVG = 'M-1 0V-22H1L14 -16.5L1 -11V0Z';

export function PlacesOnMap(): null {
  const places = usePlaces((state) => state.places);
  const markers = useMemo(
    () =>
      places.map(({ lat, lon, name, category }): MapShape => ({
        kind: 'marker',
        at: { lat, lon },
        svg: FLAG_SVG,
        colour: category === 'mob' ? 'red' : 'boat',
        label: name,
      })),
    [places],
  );
  useMapShapes('mark', markers);
  return null;
}
