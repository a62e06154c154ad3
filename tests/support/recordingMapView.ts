import { toWorld } from '../../src/lib/geo/mercator';
import type { MapHandle, MapListener, MapShape, MapView } from '../../src/map/mapView';
import { cameraForBbox, type View } from '../../src/map/view';

/** A map view that records markers, polylines and region changes. */
export function createRecordingMapView() {
  const shapes = new Map<string, readonly MapShape[]>();
  const handles = new Map<string, readonly MapHandle[]>();
  const listeners = new Set<MapListener>();
  const regions: View[] = [{ x: 0.5, y: 0.5, zoom: 12, bearingDeg: 0, widthDp: 390, heightDp: 600 }];
  const view = () => regions[regions.length - 1];
  function change(part: Partial<View>) {
    regions.push({ ...view(), ...part });
    listeners.forEach((listener) => listener.onRegionChange?.(view()));
  }
  const mapView: MapView = {
    view,
    setShapes: (owner, _level, owned) => void shapes.set(owner, owned),
    setHandles: (owner, owned) => void handles.set(owner, owned),
    listen: (listener) => (listeners.add(listener), () => void listeners.delete(listener)),
    moveTo: ({ at, ...rest }) => change({ ...(at && toWorld(at)), ...rest }),
    fit: (bbox) => change(cameraForBbox(bbox, view())),
  };
  return {
    mapView,
    regions,
    listeners,
    shapes: () => [...shapes.values()].flat(),
    handles: () => [...handles.values()].flat(),
  };
}
