import { test as base, expect, type CDPSession, type Page } from '@playwright/test';
import { join } from 'node:path';

import { CACHE_DIR } from '../../tools/paths';
import { serveFolders } from '../../tools/serve';

type Point = { x: number; y: number };
type FixInput = { lat: number; lon: number; sogKn?: number; cogDeg?: number; accuracyM?: number };

/** The browser build, driven as a user drives it: by touches and GPS fixes. */
export class App {
  constructor(
    readonly page: Page,
    readonly cdp: CDPSession,
    private readonly stops: (() => void)[],
  ) {}

  /** Serves the app, with a chart folder under /charts/ if one is given, and opens it. */
  async open(chartDir?: string) {
    const { server, url } = await serveFolders(
      { ...(chartDir && { '/charts/': chartDir }), '/': join(CACHE_DIR, 'web') },
      0,
    );
    this.stops.push(() => server.close().closeAllConnections());
    await this.page.goto(url);
  }

  /** Goes through first run, as far as the choice of chart. */
  async acceptNotice() {
    await this.tap('firstRun.accept');
    await this.tap('firstRun.allowLocation');
  }

  /** A fresh install, on the chart, with a first fix if one is given. */
  async startOnChart(fix?: FixInput) {
    await this.fix(fix ?? null);
    await this.open();
    await this.acceptNotice();
    await this.tap('firstRun.openChart');
    await expect(this.get('chart.map')).toBeVisible();
  }

  /** A fresh install that has downloaded all of a chart folder. */
  async startWithCharts(chartDir: string, fix?: FixInput) {
    await this.fix(fix ?? null);
    await this.open(chartDir);
    await this.acceptNotice();
    await this.tap('offline.copyAll');
    await expect(this.get('chart.map')).toBeVisible({ timeout: 120_000 });
  }

  /** The visible element with a test ID. Screens that lie under the present one stay mounted. */
  get(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  tap(testId: string) {
    return this.get(testId).last().tap();
  }

  async fix(fix: FixInput | null) {
    const speed = fix?.sogKn === undefined ? undefined : (fix.sogKn * 1852) / 3600;
    await this.cdp.send(
      'Emulation.setGeolocationOverride',
      fix ? { latitude: fix.lat, longitude: fix.lon, accuracy: fix.accuracyM ?? 5, speed, heading: fix.cogDeg } : {},
    );
  }

  /** A point on a map, in dp from its centre. */
  async onMap(x: number, y: number, map = 'chart.map') {
    const box = (await this.get(map).boundingBox())!;
    return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
  }

  private touch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    return this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }

  async tapAt({ x, y }: Point) {
    await this.page.touchscreen.tap(x, y);
  }

  /** Holds a finger down until `opens` shows. */
  async longPress(point: Point, opens = 'point') {
    await this.touch('touchStart', [point]);
    await expect(this.get(opens)).toBeVisible();
    await this.touch('touchEnd', []);
  }

  /** Moves each finger from its first point to its second. */
  async drag(...fingers: [Point, Point][]) {
    const at = (share: number) =>
      fingers.map(([from, to]) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }));
    // Sent together, so that a busy machine cannot turn the start of a drag into a long press.
    await Promise.all([this.touch('touchStart', at(0)), this.touch('touchMove', at(0.25))]);
    for (const share of [0.5, 0.75, 1]) await this.touch('touchMove', at(share));
    await this.touch('touchEnd', []);
  }
}

export const test = base.extend<{ app: App }>({
  app: async ({ page, context }, provide) => {
    const errors: string[] = [];
    const stops: (() => void)[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    // No test reaches past this machine.
    await context.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => route.abort(),
    );
    await provide(new App(page, await context.newCDPSession(page), stops));
    stops.forEach((stop) => stop());
    expect(errors).toEqual([]);
  },
});

export { expect };
