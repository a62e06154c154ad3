import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIANS_PER_DEGREE } from '../../lib/geo/sphere';
import { nearestOnScreen, type View as MapRegion } from '../../map/view';
import { useCharts } from '../../store/chartStore';
import { CHART_PALETTES } from '../../theme/chartPalettes';
import { createChartRenderer, hasOutgrown, type Layer } from './chartRenderer';
import type { MapController } from './mapController';
import { createMapGestures } from './mapGestures';
import { MapViewContext } from './mapHooks';
import { useChartStyle } from './useChartStyle';

type Props = {
  controller: MapController;
  testID: string;
  /** What a screen reader says for the chart. */
  label: string;
  /** Lies under the canvas, and shows through where no chart is held while `baseShows`. */
  base?: ReactNode;
  baseShows?: boolean;
  /** Components that draw on this map, and controls that float over it. */
  children?: ReactNode;
};

function MovingLayer({
  layer,
  liveView,
}: {
  layer: SharedValue<Layer>;
  liveView: SharedValue<MapRegion>;
}): ReactElement {
  const picture = useDerivedValue(() => layer.get().picture);
  const transform = useDerivedValue(() => {
    const live = liveView.get();
    const { view } = layer.get();
    const centre = nearestOnScreen(live, view);
    return [
      { translateX: centre.x },
      { translateY: centre.y },
      { rotate: (view.bearingDeg - live.bearingDeg) * RADIANS_PER_DEGREE },
      { scale: 2 ** (live.zoom - view.zoom) },
      { translateX: -view.widthDp / 2 },
      { translateY: -view.heightDp / 2 },
    ];
  });
  return (
    <Group transform={transform}>
      <Picture picture={picture} />
    </Group>
  );
}

/** A browser follows a touch with a click, which would land on the sheet that the touch opened. */
const preventClick = (event: GestureResponderEvent): void => event.preventDefault();

/** The chart, filling its parent. */
export function ChartCanvas({ controller, testID, label, base, baseShows = false, children }: Props): ReactElement {
  const { liveView, report } = controller;
  const [renderer] = useState(() => createChartRenderer(controller));
  const gestures = useMemo(() => createMapGestures(controller), [controller]);
  const charts = useCharts((state) => state.charts);
  const coastline = useCharts((state) => state.coastline);
  const style = useChartStyle(baseShows);
  useEffect(() => renderer.show({ charts, coastline, style }), [renderer, charts, coastline, style]);

  const reported = useSharedValue(controller.view());
  useAnimatedReaction(
    () => liveView.get(),
    (view) => {
      if (!hasOutgrown(reported.get(), view)) return;
      reported.set(view);
      scheduleOnRN(report, view);
    },
  );

  return (
    <View
      style={[styles.frame, { backgroundColor: CHART_PALETTES[style.theme].background }]}
      onLayout={({ nativeEvent: { layout } }) => controller.resize({ widthDp: layout.width, heightDp: layout.height })}
    >
      <MapViewContext value={controller}>
        {base}
        <GestureDetector gesture={gestures}>
          <View
            testID={testID}
            accessible
            role="img"
            aria-label={label}
            collapsable={false}
            onTouchEnd={preventClick}
            style={StyleSheet.absoluteFill}
          >
            <Canvas style={styles.canvas}>
              <MovingLayer layer={renderer.chart} liveView={liveView} />
              <MovingLayer layer={renderer.shapes} liveView={liveView} />
            </Canvas>
          </View>
        </GestureDetector>
        {children}
      </MapViewContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, canvas: { flex: 1 } });
