import { sounder } from '../../src/services/sound/sounder';
import { soundAlerts } from '../../src/store/alertSounds';
import { useAlerts } from '../../src/store/alertStore';
import { isRealMobRunning, manOverboard, markWaitingMob, useMob } from '../../src/store/mobStore';
import {
  activeSession,
  guideByFix,
  navigateRoute,
  resumeInterrupted,
  watchForLostFix,
} from '../../src/store/navigationStore';
import { usePlaces } from '../../src/store/placeStore';
import { handleFix, onFix, usePosition } from '../../src/store/positionStore';
import { endPractice, startPractice } from '../../src/store/practiceStore';
import { provideDatabase } from '../support/sqlJs';

const route = { id: 'r', name: 'North', waypoints: [0, 0.1, 0.2].map((lat) => ({ name: '', lat, lon: 0 })) };
const chime = jest.fn(async () => undefined);
const alerts = () => useAlerts.getState().alerts;
let stops;
let connection;

function fixAt(lat, lon) {
  jest.advanceTimersByTime(1000);
  return handleFix({ lat, lon, timeMs: Date.now(), sogKn: 5, cogDeg: 0, accuracyM: 5, simulated: false });
}

async function underWay() {
  await navigateRoute(route);
  await fixAt(0, 0);
}

beforeEach(async () => {
  jest.useRealTimers();
  ({ connection } = await provideDatabase());
  jest.useFakeTimers();
  for (const store of [usePosition, usePlaces, useAlerts]) store.setState(store.getInitialState());
  sounder.provide({ chime: chime.mockClear() });
  stops = [onFix(markWaitingMob), onFix(guideByFix), watchForLostFix(), soundAlerts()];
});

afterEach(async () => {
  await endPractice();
  stops.forEach((stop) => stop());
});

it('sounds each waypoint and the arrival', async () => {
  await underWay();
  await fixAt(0.1, 0);
  await fixAt(0.2, 0);
  expect(chime).toHaveBeenCalledTimes(3);
  expect(alerts()[0].message).toBe('Arrived at Waypoint 3');
});

it('warns of a wide pass, and its undo holds on the next fix', async () => {
  await underWay();
  await fixAt(0.101, 0.05);
  expect(alerts()[0].message).toBe('Passed Waypoint 2 3.00 NM off');
  alerts()[0].action.run();
  await fixAt(0.101, 0.049);
  expect(activeSession().activeIndex).toBe(1);
});

it('warns when fixes stop', async () => {
  await underWay();
  jest.advanceTimersByTime(30000);
  expect(alerts()[0].id).toBe('fixLost');
});

it('never arrives at a man overboard, adds a mark for each tap, and resumes the route', async () => {
  await underWay();
  await manOverboard();
  await fixAt(0, 0);
  await manOverboard();
  expect(activeSession().kind).toBe('mob');
  expect(isRealMobRunning()).toBe(true);
  expect(connection.exec('SELECT category FROM places')[0].values).toEqual([['mob'], ['mob']]);
  await resumeInterrupted();
  expect(activeSession()).toMatchObject({ routeId: 'r', activeIndex: 1 });
});

it('navigates to a man overboard even when saving fails', async () => {
  await fixAt(1, 1);
  connection.close();
  await manOverboard();
  expect(activeSession().kind).toBe('mob');
  expect(alerts()[0].id).toBe('saveFailed');
});

it('says how old or late the marked fix is', async () => {
  await manOverboard();
  await fixAt(1, 1);
  expect(useMob.getState().caveat).toBe('Marked late, 1 s after the tap.');
  jest.advanceTimersByTime(45000);
  await manOverboard();
  expect(useMob.getState().caveat).toBe('Marked from a fix 45 s old.');
});

it('labels a practice mark, but marks the real position when there is a real fix', async () => {
  await startPractice(null);
  await manOverboard();
  expect(usePlaces.getState().places[0].name).toContain('(practice)');
  await fixAt(1, 1);
  await manOverboard();
  expect(usePosition.getState().simulating).toBe(false);
  expect(activeSession().waypoints[0]).toMatchObject({ lat: 1, lon: 1 });
});
