import {
  addDraftWaypoint,
  closeDraft,
  dragDraft,
  isUnsaved,
  plannedDraft,
  redoDraft,
  undoDraft,
  viewRoute,
} from '../../src/store/draftStore';
import { saveRoute } from '../../src/store/routeStore';
import { loadSavedStores } from '../../src/store/savedStore';
import { provideDatabase } from '../support/sqlJs';

const at = (lat: number) => ({ name: '', lat, lon: 0 });
const latitudes = () => plannedDraft()?.waypoints.map(({ lat }) => lat);

beforeEach(async () => {
  await provideDatabase();
  await closeDraft();
});

it('saves a drag only at its end, as one step to undo', () => {
  addDraftWaypoint(at(1));
  dragDraft([at(2)], false);
  expect(latitudes()).toEqual([1]);
  dragDraft([at(3)], true);
  undoDraft();
  expect(latitudes()).toEqual([1]);
  redoDraft();
  expect(latitudes()).toEqual([3]);
});

it('forgets what could be redone after a new edit', () => {
  addDraftWaypoint(at(1));
  undoDraft();
  addDraftWaypoint(at(2));
  redoDraft();
  expect(latitudes()).toEqual([2]);
});

it('keeps a viewed route off the chart, also after a restart, and adds no point to it', async () => {
  viewRoute(await saveRoute({ name: 'Out', waypoints: [at(1), at(2)] }));
  await loadSavedStores();
  expect(plannedDraft()).toBeNull();
  addDraftWaypoint(at(3));
  expect(plannedDraft()).toMatchObject({ id: null, waypoints: [at(3)] });
  expect(isUnsaved(plannedDraft())).toBe(true);
});
