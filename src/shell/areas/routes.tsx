import { ActiveRouteOnMap } from '../../features/navigation/ActiveRouteOnMap';
import { GuidanceTiles } from '../../features/navigation/GuidanceTiles';
import { MobPanel } from '../../features/navigation/MobPanel';
import { NavigationPanel } from '../../features/navigation/NavigationPanel';
import { PracticeBanner, PracticeRow } from '../../features/practice/Practice';
import { DraftOnMap } from '../../features/routes/DraftOnMap';
import { PlanningPanel } from '../../features/routes/PlanningPanel';
import { RoutePointActions } from '../../features/routes/RoutePointActions';
import { RouteEditorScreen } from '../../screens/routes/RouteEditorScreen';
import { keepScreenAwake } from '../../services/screenAwake';
import { deviceSounder } from '../../services/sound/deviceSounder';
import { sounder } from '../../services/sound/sounder';
import { soundAlerts } from '../../store/alertSounds';
import { markWaitingMob } from '../../store/mobStore';
import { activeSession, guideByFix, useNavSession, watchForLostFix } from '../../store/navigationStore';
import { onFix } from '../../store/positionStore';
import { endPractice, usePractice } from '../../store/practiceStore';
import { loadRoutes } from '../../store/routeStore';
import type { Area } from '../area';

const stayAwakeWhileNavigating = (): void => keepScreenAwake('navigation', activeSession() !== null);

export const routes: Area = {
  provideServices: () => sounder.provide(deviceSounder),
  async start() {
    if (usePractice.getState().running) await endPractice();
    onFix(markWaitingMob);
    onFix(guideByFix);
    watchForLostFix();
    soundAlerts();
    useNavSession.subscribe(stayAwakeWhileNavigating);
    stayAwakeWhileNavigating();
    await loadRoutes();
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
        <MobPanel />
      </>
    ),
  },
};
