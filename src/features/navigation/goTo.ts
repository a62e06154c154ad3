import { t } from '../../i18n/text';
import type { LatLon } from '../../lib/geo/sphere';
import type { Route } from '../../lib/routes/route';
import { navigateRoute, navigateToPoint } from '../../store/navigationStore';
import { closeSheet } from '../../ui/sheets';
import { showBoatOnChart } from '../map/mainMap';

/** Every "navigate here" in the app comes through this. */
export async function goToPoint(at: LatLon, name = t('navigation.point')): Promise<void> {
  closeSheet();
  await navigateToPoint(at, name);
  showBoatOnChart();
}

/** Every "start navigation" in the app comes through this. */
export async function goAlongRoute(route: Route): Promise<void> {
  await navigateRoute(route);
  showBoatOnChart();
}
