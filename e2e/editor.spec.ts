import { expect, test, type App } from './support/app';

test.use({ viewport: { width: 360, height: 640 } });

type Point = [x: number, y: number];

/** Checks the live total, and rests before lifting: Chromium drops the tap that follows a fling. */
async function dragHandle(app: App, from: Point, to: Point) {
  const before = await app.get('plan.total').innerText();
  const [start, end] = [await app.onMap(...from), await app.onMap(...to)];
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    app.cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
  await Promise.all([
    touch('touchStart', start),
    touch('touchMove', { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }),
  ]);
  await touch('touchMove', end);
  await expect(app.get('plan.total')).not.toHaveText(before);
  await expect(app.get('plan.hint')).toContainText('To 2:');
  await app.page.waitForTimeout(200);
  await touch('touchEnd');
  await expect(app.get('plan.hint')).toContainText('Tap to add');
}

test('a point is dragged, a leg is split, and both are undone', async ({ app, page }) => {
  await app.startOnChart({ lat: 37.98, lon: -40.02 });
  await app.tap('tab.routes');
  await app.tap('routes.new');
  const total = app.get('plan.total');
  await expect(total).toBeVisible();
  await app.tapAt(await app.onMap(-90, 0));
  await expect(app.get('plan.undo')).toBeEnabled();
  await app.tapAt(await app.onMap(10, 0));
  await expect(total).toContainText('1 leg');
  const drawn = await total.innerText();

  await dragHandle(app, [10, 0], [70, 0]);
  await dragHandle(app, [-10, 0], [-10, 50]);
  await expect(total).toContainText('2 legs');
  await app.tap('plan.undo');
  await expect(total).toContainText('1 leg');
  await app.tap('plan.undo');
  await expect(total).toHaveText(drawn);

  await app.tap('plan.discard');
  await app.tap('confirm.cancel');
  // A draft is saved just after it shows, and nothing on the screen says when.
  await page.waitForTimeout(2000);
  await page.reload();
  await expect(total).toHaveText(drawn);
});

test('a typed route is reversed, guarded while unsaved, deleted and brought back', async ({ app }) => {
  await app.startOnChart();
  await app.tap('tab.routes');
  await app.tap('routes.new');
  await app.tap('plan.review');
  for (const position of ['38 N 40 W', '38 6 n 40 0 w']) {
    await app.tap('editor.add');
    await app.get('waypoint.position').fill(position);
    await app.tap('waypoint.save');
  }
  await expect(app.get('editor.total')).toHaveText('1 leg · 6.00 NM');
  await app.tap('editor.reverse');
  await expect(app.get('editor.waypoint').last()).toContainText('180°T');
  await app.tap('editor.onChart');
  await app.tap('tab.routes');
  await app.tap('routes.new');
  await app.tap('confirm.cancel');
  await app.tap('routes.draft');
  await app.tap('editor.save');

  await app.tap('routes.card');
  await app.tap('editor.duplicate');
  await expect(app.get('editor.name')).toHaveValue('Route 1 copy');
  await app.tap('editor.delete');
  await app.tap('confirm.accept');
  await expect(app.get('routes.card')).toHaveCount(1);
  await app.get('toast').getByText('Undo').tap();
  await expect(app.get('routes.card')).toHaveCount(2);
});
