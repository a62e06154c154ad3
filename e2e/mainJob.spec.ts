import { builtCharts, hasOutside } from '../tests/support/outside';
import { expect, test, type App } from './support/app';

const PRACTICE_ROADS = { lat: 37.98, lon: -40.02 };
const PRESIDENT_ROADS = { lat: 42.3365, lon: -70.985 };

/** The positions that the editor lists, in degrees and minutes. */
async function listedPositions(app: App) {
  const rows = await app.get('editor.waypoint').allInnerTexts();
  return rows.map((row) => {
    const [, latDeg, latMin, lonDeg, lonMin] = /(\d+)°([\d.]+)′N (\d+)°([\d.]+)′W/.exec(row)!.map(Number);
    return { lat: latDeg + latMin / 60, lon: -(lonDeg + lonMin / 60) };
  });
}

async function drawThreePoints(app: App) {
  await app.longPress(await app.onMap(-90, 0));
  await app.tap('point.addWaypoint');
  await expect(app.get('plan.panel')).toBeVisible();
  await app.tapAt(await app.onMap(0, 30));
  await expect(app.get('plan.total')).toContainText('1 leg');
  await app.tapAt(await app.onMap(90, 10));
  await expect(app.get('plan.total')).toContainText('2 legs');
  await app.tap('plan.review');
  await app.get('editor.name').fill('Harbour hop');
  const points = await listedPositions(app);
  await app.tap('editor.save');
  await expect(app.get('routes.card')).toBeVisible();
  return points;
}

async function planAndSail(app: App) {
  const points = await drawThreePoints(app);
  await app.page.reload();
  await app.tap('tab.routes');
  await app.tap('routes.card');
  await app.tap('editor.start');
  await expect(app.get('join').or(app.get('nav.leg'))).toBeVisible();
  if (await app.get('join').isVisible()) await app.tap('join.fromStart');
  await expect(app.get('nav.leg')).toContainText('1 of 3');
  for (const [index, point] of points.entries()) {
    await app.fix({ ...point, sogKn: 5, cogDeg: 90 });
    await expect(app.get('nav.leg')).toContainText(index < 2 ? `${index + 2} of 3` : 'Arrived');
  }
  await expect(app.get('nav.panel.arrived')).toBeVisible();
}

test('a route is drawn, saved, reopened and sailed to its end in Boston Harbor', async ({ app }) => {
  test.skip(!hasOutside());
  await app.startWithCharts(builtCharts('boston'), PRESIDENT_ROADS);
  await planAndSail(app);
});

test('a route is drawn, saved, reopened and sailed to its end on the practice chart', async ({ app }) => {
  await app.startOnChart(PRACTICE_ROADS);
  await planAndSail(app);
});

test('acceptance check 2: a saved route of three waypoints is listed with its total distance', async ({ app }) => {
  await app.startOnChart(PRACTICE_ROADS);
  const points = await drawThreePoints(app);
  // Plane sailing, which is exact enough over a mile.
  const legNm = (index: number) =>
    60.04 *
    Math.hypot(
      points[index + 1].lat - points[index].lat,
      (points[index + 1].lon - points[index].lon) * Math.cos((37.98 * Math.PI) / 180),
    );
  const listedNm = Number(/2 legs · ([\d.]+) NM/.exec(await app.get('routes.card').innerText())![1]);
  expect(Math.abs(listedNm - legNm(0) - legNm(1))).toBeLessThan(0.008);
});

test('acceptance check 3: at 5 kn with 2.5 nm to go, the ETA is 30 minutes from now', async ({ app, page }) => {
  await app.startOnChart(PRACTICE_ROADS);
  const [first] = await drawThreePoints(app);
  const southOfFirst = { lat: first.lat - 2.5 / 60.04, lon: first.lon, sogKn: 5, cogDeg: 0 };
  await app.fix(southOfFirst);
  await app.tap('routes.card');
  await app.tap('editor.start');
  await app.fix(southOfFirst);
  await expect(app.get('nav.distance.value')).toHaveText('2.50');
  await expect(app.get('chart.sog.value')).toHaveText('5.0');
  const [hours, minutes] = (await app.get('nav.eta.value').innerText()).split(':').map(Number);
  const nowMinutes = await page.evaluate(
    () => new Date().getHours() * 60 + new Date().getMinutes() + new Date().getSeconds() / 60,
  );
  expect(Math.abs(((hours * 60 + minutes - nowMinutes + 1440) % 1440) - 30)).toBeLessThan(0.8);
});

test('acceptance check 5: one tap on MOB saves a place and starts navigation to it', async ({ app, page }) => {
  await app.startOnChart(PRACTICE_ROADS);
  await expect(app.get('chart.gps.value')).toHaveText('±5');
  await app.tap('chart.mob');
  await expect(app.get('nav.leg')).toContainText('MOB');
  await app.fix({ lat: PRACTICE_ROADS.lat + 0.001, lon: PRACTICE_ROADS.lon });
  await expect(app.get('nav.bearing.value')).toHaveText('180°');
  await expect(app.get('nav.distance.value')).toHaveText('111');
  // Navigation starts before the mark is saved. A place is listed only once it is stored.
  await app.tap('tab.more');
  await app.tap('more.places');
  await expect(app.get('places.row')).toContainText('MOB');
  await page.reload();
  await expect(app.get('nav.leg')).toContainText('MOB');
  await app.tap('tab.more');
  await app.tap('more.places');
  await expect(app.get('places.row')).toContainText('MOB');
});

test('MOB answers while a sheet is open', async ({ app }) => {
  await app.startOnChart(PRACTICE_ROADS);
  await app.longPress(await app.onMap(0, 0));
  await app.tap('chart.mob');
  await expect(app.get('mob.panel')).toBeVisible();
  await expect(app.get('point')).toBeHidden();
});

test('with location refused, the chart works and a banner says why the boat is missing', async ({ app, context }) => {
  await context.clearPermissions();
  await app.open();
  await app.tap('firstRun.accept');
  await app.tap('firstRun.skipLocation');
  await app.tap('firstRun.openChart');
  await expect(app.get('chart.locationOff')).toBeVisible();
  await app.drag([await app.onMap(-20, 0), await app.onMap(-80, 0)], [await app.onMap(20, 0), await app.onMap(80, 0)]);
  const positionAtCentre = async () => {
    await app.longPress(await app.onMap(0, 0));
    const title = await app.get('point').getAttribute('aria-label');
    await app.tap('sheet.close');
    return title;
  };
  const before = await positionAtCentre();
  await app.drag([await app.onMap(0, 0), await app.onMap(100, 60)]);
  expect(await positionAtCentre()).not.toBe(before);
});

test('the practice boat sails its passage to the end', async ({ app }) => {
  await app.open();
  await app.acceptNotice();
  await app.tap('firstRun.practice');
  await expect(app.get('practice.banner')).toBeVisible();
  await expect(app.get('chart.sog.value')).toHaveText('6.0');
  await expect(app.get('nav.leg')).toHaveText('Arrived at Petrel Cove', { timeout: 150_000 });
});

test('measuring gives distance and bearing, and a pinch changes the scale', async ({ app }) => {
  await app.startOnChart(PRACTICE_ROADS);
  async function measureEastNm() {
    await app.longPress(await app.onMap(-50, 60));
    await app.tap('point.measure');
    await expect(app.get('measure')).toBeVisible();
    await app.tapAt(await app.onMap(50, 60));
    await expect(app.get('measure')).toContainText('090°T');
    const distanceNm = Number(/([\d.]+) NM/.exec(await app.get('measure').innerText())![1]);
    await app.tap('measure.action');
    return distanceNm;
  }
  // 100 dp at zoom 13 and 38°N are 752 m.
  expect(await measureEastNm()).toBe(0.41);
  await app.drag(
    [await app.onMap(-20, 0), await app.onMap(-120, 0)],
    [await app.onMap(20, 0), await app.onMap(120, 0)],
  );
  expect(await measureEastNm()).toBeLessThan(0.3);
});
