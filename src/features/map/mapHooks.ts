import { createContext, useContext, useEffect, useId, useRef } from 'react';

import type { MapHandle, MapListener, MapShape, MapView, ShapeLevel } from '../../map/mapView';

export const MapViewContext = createContext<MapView | null>(null);

/** The map that this component sits in. */
export function useMapView(): MapView {
  const mapView = useContext(MapViewContext);
  if (!mapView) throw new Error('This component belongs inside a ChartCanvas.');
  return mapView;
}

/** Draws shapes while mounted. Memoise them: each new array repaints. */
export function useMapShapes(level: ShapeLevel, shapes: readonly MapShape[]): void {
  const mapView = useMapView();
  const owner = useId();
  useEffect(() => mapView.setShapes(owner, level, shapes), [mapView, owner, level, shapes]);
  useEffect(() => () => mapView.setShapes(owner, level, []), [mapView, owner, level]);
}

export function useMapHandles(handles: readonly MapHandle[]): void {
  const mapView = useMapView();
  const owner = useId();
  useEffect(() => {
    mapView.setHandles(owner, handles);
    return () => mapView.setHandles(owner, []);
  }, [mapView, owner, handles]);
}

/** Tap priorities: a mode that places points beats a shape, which beats the chart's own features. */
export const TAP_PRIORITY = { chart: 0, shape: 1, mode: 2 } as const;

export function useMapListener(listener: MapListener): void {
  const mapView = useMapView();
  const latest = useRef(listener);
  useEffect(() => void (latest.current = listener));
  const { priority } = listener;
  useEffect(
    () =>
      mapView.listen({
        priority,
        onTap: (at, view) => latest.current.onTap?.(at, view) ?? false,
        onLongPress: (at) => latest.current.onLongPress?.(at),
        onPan: () => latest.current.onPan?.(),
        onRegionChange: (view) => latest.current.onRegionChange?.(view),
      }),
    [mapView, priority],
  );
}
