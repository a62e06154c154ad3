import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { clamp } from '../../lib/basics/numbers';
import type { Bbox } from '../../lib/geo/bbox';
import { toWorld, type WorldPoint } from '../../lib/geo/mercator';
import {
  SHAPE_LEVELS,
  type MapHandle,
  type MapListener,
  type MapShape,
  type MapView,
  type ShapeLevel,
} from '../../map/mapView';
import { cameraForBbox, MAX_ZOOM, MIN_ZOOM, type Camera, type Size, type View } from '../../map/view';

/** A map view, with what its canvas and gestures need. It outlives the canvas, so it can be moved from any screen. */
export type MapController = MapView & {
  /** Gestures write here on the UI thread. */
  liveView: SharedValue<View>;
  handlePoints: SharedValue<WorldPoint[]>;
  handles: () => MapHandle[];
  shapes: () => MapShape[];
  /** Highest priority first. */
  listeners: () => MapListener[];
  onShapesChange: (listener: () => void) => () => void;
  resize: (size: Size) => void;
  /** Tells the canvas and the listeners where a gesture has taken the camera. */
  report: (view: View) => void;
};

export function createMapController(camera: Camera): MapController {
  let view: View = { ...camera, widthDp: 0, heightDp: 0 };
  let awaitedFit: Bbox | null = null;
  const liveView = makeMutable(view);
  const handlePoints = makeMutable<WorldPoint[]>([]);
  const shapesByOwner = new Map<string, { level: ShapeLevel; shapes: readonly MapShape[] }>();
  const handlesByOwner = new Map<string, readonly MapHandle[]>();
  const listeners = new Set<MapListener>();
  const shapeListeners = new Set<() => void>();
  const handles = (): MapHandle[] => [...handlesByOwner.values()].flat();

  function report(next: View): void {
    view = next;
    if (view.widthDp > 0) for (const listener of listeners) listener.onRegionChange?.(view);
  }
  function change(part: Partial<View>): void {
    const next = { ...view, ...part };
    liveView.set(next);
    report(next);
  }
  function fit(bbox: Bbox): void {
    awaitedFit = view.widthDp > 0 ? null : bbox;
    if (!awaitedFit) change(cameraForBbox(bbox, view));
  }

  return {
    liveView,
    handlePoints,
    handles,
    report,
    fit,
    view: () => view,
    shapes: () =>
      SHAPE_LEVELS.flatMap((level) =>
        [...shapesByOwner.values()].flatMap((owned) => (owned.level === level ? owned.shapes : [])),
      ),
    listeners: () => [...listeners].sort((a, b) => (b.priority ?? 0) - (a.priority ?? 0)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onShapesChange(listener) {
      shapeListeners.add(listener);
      return () => void shapeListeners.delete(listener);
    },
    setShapes(owner, level, shapes) {
      if (shapes.length > 0) shapesByOwner.set(owner, { level, shapes });
      else if (!shapesByOwner.delete(owner)) return;
      for (const listener of shapeListeners) listener();
    },
    setHandles(owner, owned) {
      if (owned.length > 0) handlesByOwner.set(owner, owned);
      else handlesByOwner.delete(owner);
      handlePoints.set(handles().map(({ at }) => toWorld(at)));
    },
    moveTo({ at, zoom = view.zoom, bearingDeg = view.bearingDeg }) {
      awaitedFit = null;
      change({ ...(at && toWorld(at)), zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM), bearingDeg });
    },
    resize(size) {
      // A hidden screen measures nothing.
      if (size.widthDp === 0 || size.heightDp === 0) return;
      change(size);
      if (awaitedFit) fit(awaitedFit);
    },
  };
}
