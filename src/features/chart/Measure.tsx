import { useMemo, type ReactElement } from 'react';
import { create } from 'zustand';

import { t } from '../../i18n/text';
import type { LatLon } from '../../lib/geo/sphere';
import { legBetween } from '../../lib/routes/route';
import type { MapShape } from '../../map/mapView';
import { useFormatter } from '../../store/settingsStore';
import { Banner } from '../../ui/Banner';
import { ListRow } from '../../ui/ListRow';
import { closeSheet } from '../../ui/sheets';
import { TAP_PRIORITY, useMapListener, useMapShapes } from '../map/mapHooks';

const useMeasure = create<{ points: LatLon[] }>(() => ({ points: [] }));

export function MeasureAction({ at }: { at: LatLon }): ReactElement {
  return (
    <ListRow
      icon="straighten"
      title={t('chart.measureFromHere')}
      testID="point.measure"
      trailing={null}
      onPress={() => (closeSheet(), useMeasure.setState({ points: [at] }))}
    />
  );
}

export function MeasureBanner(): ReactElement | null {
  const format = useFormatter();
  const points = useMeasure((state) => state.points);
  useMapListener({
    priority: TAP_PRIORITY.mode + 1,
    onTap: (at) => points.length > 0 && (useMeasure.setState({ points: [points[0], at] }), true),
  });
  useMapShapes(
    'mark',
    useMemo(
      (): MapShape[] =>
        points.length === 0
          ? []
          : [
              { kind: 'polyline', points, colour: 'ink', widthDp: 2, dashDp: [6, 4] },
              ...points.map((at): MapShape => ({ kind: 'marker', at, colour: 'ink' })),
            ],
      [points],
    ),
  );
  if (points.length === 0) return null;
  const leg = points.length > 1 ? legBetween(points[0], points[1]) : null;
  const message = leg
    ? `${format.distance(leg.distanceNm).text} · ${format.bearing(leg.trueBearingDeg, points[0]).text}`
    : t('chart.measureHint');
  return (
    <Banner
      testID="measure"
      tone="accent"
      icon="straighten"
      message={message}
      action={{ label: t('chart.measureDone'), run: () => useMeasure.setState({ points: [] }) }}
    />
  );
}
