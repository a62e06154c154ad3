import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../lib/basics/numbers';
import type { MapHandle } from '../../map/mapView';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  nearestOnScreen,
  screenToWorld,
  unproject,
  type ScreenPoint,
  type View,
} from '../../map/view';
import type { MapController } from './mapController';

const HANDLE_REACH_DP = 26;
const NO_HANDLE = -1;

/** The view after the world point under `from` has moved to `to`, at a new zoom. */
export function movedView(view: View, from: ScreenPoint, to: ScreenPoint, zoom: number): View {
  'worklet';
  const zoomed = { ...view, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) };
  const held = screenToWorld(view, from);
  const reached = screenToWorld(zoomed, to);
  const x = view.x + held.x - reached.x;
  return { ...zoomed, x: x - Math.floor(x), y: clamp(view.y + held.y - reached.y, 0, 1) };
}

/** The camera moves on the UI thread. Only taps, drags and the end of a move cross to JavaScript. */
export function createMapGestures(controller: MapController): ComposedGesture {
  const { liveView, handlePoints, report } = controller;
  const grabbedIndex = makeMutable(NO_HANDLE);
  let grabbed: MapHandle | undefined;

  function drag(index: number, point: ScreenPoint, phase: 'start' | 'move' | 'end'): void {
    if (phase === 'start') grabbed = controller.handles()[index];
    grabbed?.onDrag(unproject(liveView.get(), point), phase);
  }
  const panned = (): void => controller.listeners().forEach((listener) => listener.onPan?.());
  const tapped = (point: ScreenPoint, view: View): void =>
    void controller.listeners().some((listener) => listener.onTap?.(unproject(view, point), view));
  const held = (point: ScreenPoint, view: View): void =>
    controller.listeners().forEach((listener) => listener.onLongPress?.(unproject(view, point)));

  const pan = Gesture.Pan()
    .minDistance(6)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const distancesDp = handlePoints.get().map((point) => {
        const onScreen = nearestOnScreen(liveView.get(), point);
        return Math.hypot(onScreen.x - x, onScreen.y - y);
      });
      grabbedIndex.set(distancesDp.indexOf(Math.min(HANDLE_REACH_DP, ...distancesDp)));
    })
    .onStart(({ x, y, numberOfPointers }) => {
      if (numberOfPointers > 1) grabbedIndex.set(NO_HANDLE);
      if (grabbedIndex.get() === NO_HANDLE) scheduleOnRN(panned);
      else scheduleOnRN(drag, grabbedIndex.get(), { x, y }, 'start');
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const view = liveView.get();
      if (grabbedIndex.get() === NO_HANDLE)
        liveView.set(movedView(view, { x: x - changeX, y: y - changeY }, { x, y }, view.zoom));
      else scheduleOnRN(drag, grabbedIndex.get(), { x, y }, 'move');
    })
    .onEnd(({ x, y }) => {
      if (grabbedIndex.get() === NO_HANDLE) scheduleOnRN(report, liveView.get());
      else scheduleOnRN(drag, grabbedIndex.get(), { x, y }, 'end');
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX: x, focalY: y, scaleChange }) => {
      const view = liveView.get();
      if (scaleChange > 0) liveView.set(movedView(view, { x, y }, { x, y }, view.zoom + Math.log2(scaleChange)));
    })
    .onEnd(() => scheduleOnRN(report, liveView.get()));

  const longPress = Gesture.LongPress()
    .minDuration(450)
    .onStart(({ x, y }) => scheduleOnRN(held, { x, y }, liveView.get()));
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onStart(({ x, y }) => scheduleOnRN(tapped, { x, y }, liveView.get()));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, tap);
}
