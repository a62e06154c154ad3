import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlertBanners } from '../../features/alerts/AlertBanners';
import { CameraButtons } from '../../features/chart/CameraButtons';
import { ChartNotice } from '../../features/chart/ChartNotice';
import { OwnShipOnMap } from '../../features/chart/OwnShipOnMap';
import { PointMenu } from '../../features/chart/PointMenu';
import { TopBar } from '../../features/chart/TopBar';
import { ChartCanvas } from '../../features/map/ChartCanvas';
import { mainMap } from '../../features/map/mainMap';
import { MapViewContext } from '../../features/map/mapHooks';
import { useBaseView } from '../../features/map/useBaseView';
import { MobButton } from '../../features/navigation/MobButton';
import { Slot } from '../../features/slots/Slot';
import { t } from '../../i18n/text';
import { useTheme } from '../../theme/theme';
import { SPACE } from '../../theme/tokens';
import { Column, Row } from '../../ui/Layout';

export function ChartScreen(): ReactElement {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const base = useBaseView();
  return (
    <MapViewContext value={mainMap()}>
      <View testID="chart.screen" style={styles.fill}>
        <View style={{ backgroundColor: colours.page, padding: SPACE.xs, paddingTop: top + SPACE.xs }}>
          <TopBar />
        </View>
        <ChartCanvas
          controller={mainMap()}
          testID="chart.map"
          label={t('tabs.chart')}
          base={base.element}
          baseShows={base.state === 'loaded'}
        >
          <Slot slot="chartShapes" />
          <OwnShipOnMap />
          <PointMenu />
          <Column gap="xs" style={[styles.floating, styles.top]}>
            <AlertBanners />
            <Slot slot="chartBanners" />
            <ChartNotice baseAbsent={base.state === 'absent'} />
            <Row wrap gap="xs" style={styles.passThrough}>
              <Slot slot="chartPills" />
            </Row>
          </Column>
          <Column style={[styles.floating, styles.lowerLeft]}>
            <CameraButtons />
          </Column>
          <Column style={[styles.floating, styles.lowerRight]}>
            <Slot slot="chartButtons" />
            <MobButton />
          </Column>
        </ChartCanvas>
        <Slot slot="chartDock" />
      </View>
    </MapViewContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  floating: { position: 'absolute', margin: SPACE.sm, pointerEvents: 'box-none' },
  top: { top: 0, left: 0, right: 0 },
  lowerLeft: { bottom: SPACE.xl, left: 0 },
  lowerRight: { bottom: 0, right: 0 },
});
