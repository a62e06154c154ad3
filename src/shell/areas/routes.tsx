import { ActiveRouteOnMap } from '../../features/navigation/ActiveRouteOnMap';
import { GuidanceTiles } from '../../features/navigation/GuidanceTiles';
import { NavigationPanel } from '../../features/navigation/NavigationPanel';
import { PracticeBanner, PracticeRow } from '../../features/practice/Practice';
import { DraftOnMap } from '../../features/routes/DraftOnMap';
import { PlanningPanel } from '../../features/routes/PlanningPanel';
import { RoutePointActions } from '../../features/routes/RoutePointActions';
import { RouteEditorScreen } from '../../screens/routes/RouteEditorScreen';
import { keepScreenAwake } from '../../services/screenAwake';
import { holdGps } from '../../store/gpsStore';
import { markWaitingMob } from '../../store/mobStore';
import { activeSession, guideByFix, useNavSession } from '../../store/navigationStore';
import { onFix } from '../../store/positionStore';
import { loadRoutes } from '../../store/routeStore';
import type { Area } from '../area';

function holdWhileNavigating(): void {
  const navigating = activeSession() !== null;
  holdGps('navigation', navigating);
  keepScreenAwake('navigation', navigating);
}

export const routes: Area = {
  async start() {
    const stops = [onFix(markWaitingMob), onFix(guideByFix), useNavSession.subscribe(holdWhileNavigating)];
    holdWhileNavigating();
    await loadRoutes();
    return () => stops.forEach((stop) => stop());
  },
  pages: { RouteEditor: { title: 'routes.editorTitle', component: RouteEditorScreen } },
  slots: {
    topBar: GuidanceTiles,
    chartBanners: PracticeBanner,
    pointActions: RoutePointActions,
    moreRows: PracticeRow,
    chartShapes: () => (
      <>
        <ActiveRouteOnMap />
        <DraftOnMap />
      </>
    ),
    chartDock: () => (
      <>
        <PlanningPanel />
        <NavigationPanel />
      </>
    ),
  },
};
