import { useEffect, useRef, type ReactElement } from 'react';

import { t } from '../../i18n/text';
import { useChartView } from '../../store/chartViewStore';
import { usePosition } from '../../store/positionStore';
import { IconButton } from '../../ui/IconButton';
import { useMapListener, useMapView } from '../map/mapHooks';

const FOLLOW_ZOOM = 13;
const REMEMBER_AFTER_MS = 500;

export function CameraButtons(): ReactElement {
  const mapView = useMapView();
  const following = useChartView((state) => state.following);
  const fix = usePosition((state) => state.ownShip?.fix);
  const hasFix = fix !== undefined;
  const rememberTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (following && hasFix && mapView.view().zoom < FOLLOW_ZOOM - 2) mapView.moveTo({ zoom: FOLLOW_ZOOM });
  }, [mapView, following, hasFix]);
  useEffect(() => {
    if (following && fix) mapView.moveTo({ at: fix });
  }, [mapView, following, fix]);
  useMapListener({
    onPan: () => void useChartView.save({ following: false }),
    onRegionChange({ x, y, zoom, bearingDeg }) {
      clearTimeout(rememberTimer.current);
      rememberTimer.current = setTimeout(
        () => void useChartView.save({ camera: { x, y, zoom, bearingDeg } }),
        REMEMBER_AFTER_MS,
      );
    },
  });

  const zoomBy = (step: number): void => mapView.moveTo({ zoom: mapView.view().zoom + step });
  return (
    <>
      {hasFix && !following && (
        <IconButton
          tone="plain"
          icon="my-location"
          label={t('chart.recentre')}
          testID="chart.recentre"
          onPress={() => void useChartView.save({ following: true })}
        />
      )}
      <IconButton tone="plain" icon="add" label={t('chart.zoomIn')} testID="chart.zoomIn" onPress={() => zoomBy(1)} />
      <IconButton
        tone="plain"
        icon="remove"
        label={t('chart.zoomOut')}
        testID="chart.zoomOut"
        onPress={() => zoomBy(-1)}
      />
    </>
  );
}
