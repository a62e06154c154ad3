import { t } from '../../i18n/text';
import type { LatLon } from '../../lib/geo/sphere';
import { joinIndex } from '../../lib/guidance/join';
import type { Route } from '../../lib/routes/route';
import { boatNow, navigateRoute, navigateToPoint } from '../../store/navigationStore';
import { closeSheet } from '../../ui/sheets';
import { showBoatOnChart } from '../map/mainMap';
import { offerToJoin } from './joinOffer';
import { mayLeaveMob } from './MobPanel';

/** Every "navigate here" in the app comes through this. */
export async function goToPoint(at: LatLon, name = t('navigation.point')): Promise<void> {
  closeSheet();
  if (!(await mayLeaveMob())) return;
  await navigateToPoint(at, name);
  showBoatOnChart();
}

/** Every "start navigation" in the app comes through this. */
export async function goAlongRoute(route: Route): Promise<void> {
  if (!(await mayLeaveMob())) return;
  const boat = boatNow();
  const index = boat && joinIndex(route.waypoints, boat);
  if (boat && index !== null) return offerToJoin(route, index, boat);
  await navigateRoute(route);
  showBoatOnChart();
}
