import { expect, test } from './support/app';

test('settings and places are kept over a restart', async ({ app, page }) => {
  await app.startOnChart({ lat: 42.35, lon: -71, sogKn: 5, cogDeg: 90 });
  await app.longPress(await app.onMap(-60, -60));
  await app.tap('point.savePlace');
  await app.tap('chart.layers');
  await app.tap('layers.soundings');
  await app.tap('sheet.close');

  await app.tap('tab.more');
  await app.tap('more.settings');
  await app.tap('settings.display');
  await app.tap('display.theme.night');
  await app.tap('page.back');
  await app.tap('settings.units');
  await app.tap('units.position.seconds');
  await app.tap('units.north.magnetic');
  await app.tap('page.back');
  await app.tap('settings.boat');
  await app.get('boat.draftM').fill('1,8');
  await app.get('boat.draftM').blur();
  await app.get('boat.draftM').clear();
  await app.get('boat.draftM').pressSequentially('30');
  await expect(app.get('boat.draftM.note')).toContainText('Not saved');
  await app.tap('page.back');
  await expect(app.get('settings.boat')).toContainText('Draft 1.8 m');
  await app.tap('settings.notice');
  await expect(app.get('notice.accepted')).toBeVisible();

  await page.reload();
  await expect(app.get('chart.layers')).toContainText('1 off');
  await app.tap('tab.more');
  await app.tap('more.places');
  await expect(app.get('places.row')).toContainText('″N');
  await app.tap('places.row');
  await app.tap('place.navigate');
  await expect(app.get('nav.leg')).toContainText('Place 1');

  await app.tap('tab.more');
  await app.tap('more.places');
  await app.tap('places.row');
  await app.tap('place.delete');
  await app.tap('confirm.accept');
  await expect(app.get('places.openChart')).toBeVisible();
});
