import { t } from '../../i18n/text';
import { distanceNm, type LatLon } from '../../lib/geo/sphere';
import type { Route } from '../../lib/routes/route';
import { navigateRoute, waypointName } from '../../store/navigationStore';
import { currentFormatter } from '../../store/settingsStore';
import { Button } from '../../ui/Button';
import { closeSheet, openSheet } from '../../ui/sheets';
import { showBoatOnChart } from '../map/mainMap';

export function offerToJoin(route: Route, index: number, boat: LatLon): void {
  function startAt(activeIndex: number): void {
    closeSheet();
    void navigateRoute(route, activeIndex);
  }
  const name = waypointName(route.waypoints, index);
  const distance = currentFormatter().distance(distanceNm(boat, route.waypoints[index])).text;
  const content = (
    <>
      <Button label={t('navigation.join', { name, distance })} testID="join.accept" onPress={() => startAt(index)} />
      <Button look="outlined" label={t('navigation.fromStart')} testID="join.fromStart" onPress={() => startAt(0)} />
    </>
  );
  showBoatOnChart();
  openSheet({ title: t('navigation.joinTitle'), testID: 'join', content });
}
