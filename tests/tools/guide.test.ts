import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { jsonLines, marine, toJsonLines } from '../support/outside';
import { scratchFolders } from './scratch';

const START_MS = Date.parse('2026-03-29T00:30:00Z');
const newFolder = scratchFolders();
const numbers = (list: string) => list.split(' ').map((item) => item.split(',').map(Number));

function routeFile(route: string) {
  const path = join(newFolder(), 'route.gpx');
  const points = numbers(route).map(([lat, lon]) => `<rtept lat="${lat}" lon="${lon}"/>`);
  writeFileSync(path, `<gpx><rte>\n${points.join('\n')}</rte></gpx>`);
  return path;
}

/** Points are "lat,lon", and fixes "lat,lon,knots", one a second. */
function guide(route: string, fixes: string) {
  const lines = numbers(fixes).map(([lat, lon, sogKn = 5], second) => ({
    t: new Date(START_MS + second * 1000),
    lat,
    lon,
    sogKn,
  }));
  const { status, stdout } = marine(['guide', routeFile(route)], toJsonLines(lines));
  expect(status).toBe(0);
  return jsonLines(stdout);
}

it.each<[string, string, string, object]>([
  ['XTE is positive right of the leg', '0,0 0.1,0', '0,0 0.05,0.002', { offTrackNm: expect.closeTo(0.12) }],
  ['passing abeam advances', '0,0 0.1,0 0.2,0', '0,0 0.1001,0.002', { activeIndex: 2, state: 'active' }],
  ['passing 3 nm off advances once', '0,0 0.1,0 0.1,0.01 0.2,0', '0,0 0.101,0.05', { activeIndex: 2 }],
  [
    'a loop does not arrive at its start',
    '0,0 0.1,0 0.1,0.1 0,0',
    '0,0 0,0',
    { state: 'active', routeLeftNm: expect.closeTo(20.5) },
  ],
  [
    'a repeated point is passed',
    '0,0 0.1,0 0.1,0 0.2,0',
    '0,0 0.1,0 0.1,0 0.2,0',
    { state: 'arrived', activeIndex: 3 },
  ],
  ['a hairpin keeps its leg', '0,0 0.1,0 0,0.002', '0,0 0.05,0.0015', { activeIndex: 1 }],
  [
    'the 180th meridian is crossed the short way',
    '-17,179.9 -17,-179.9',
    '-17,179.9',
    { distanceNm: expect.closeTo(11.48), trueBearingDeg: expect.closeTo(90, 0) },
  ],
  ['an unknown speed gives no ETA', '0,0 0.1,0', '0,0,-1', { eta: null }],
])('%s', (_, route, fixes, expected) => {
  const lines = guide(route, fixes);
  expect(lines[lines.length - 1]).toMatchObject(expected);
  // JSON writes NaN as null.
  for (const line of lines)
    expect([line.distanceNm, line.trueBearingDeg, line.offTrackNm, line.routeLeftNm]).not.toContain(null);
});

it('keeps a bearing just west of north under 360', () => {
  const [{ trueBearingDeg }] = guide('50,0 51,-0.008', '50,0');
  expect(trueBearingDeg).toBeCloseTo(359.71);
});

it('gives no ETA for the jitter of a boat at rest, and one at a steady half knot', () => {
  expect(guide('0,0 0.1,0', '0,0,0.06 0,0,0.5 0,0,0.1').map(({ eta }) => eta)).toEqual([null, null, null]);
  expect(guide('0,0 0.1,0', '0,0,0.5 0,0,0.5')[1].eta).toMatch(/^2026-03-29T12:30/);
});

it('gives the ETA in UTC across a clock change', () => {
  expect(guide('0,0 0.1,0', '0,0,3')[0].eta).toMatch(/^2026-03-29T02:30.*Z$/);
});

it.each(['not json', '{"t":"noon","lat":0,"lon":0}', '{"t":"2026-03-29T00:31Z","lat":95,"lon":0}'])(
  'answers up to the bad line %s, and names it',
  (bad) => {
    const input = `{"t":"2026-03-29T00:30Z","lat":0,"lon":0}\n\n${bad}\n`;
    const { status, stdout, stderr } = marine(['guide', routeFile('0,0 0.1,0')], input);
    expect([status, jsonLines(stdout).length, stderr]).toEqual([2, 1, expect.stringContaining('input line 3')]);
  },
);

it('names the file and the line of a bad point', () => {
  const path = routeFile('0,0 95,0');
  expect(marine(['guide', path])).toMatchObject({ status: 2, stderr: expect.stringContaining(`${path}: line 3`) });
});
