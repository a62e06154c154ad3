import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listChartFiles } from '../../src/lib/chart/chartSet';
import { PROJECT_DIR } from '../../tools/paths';
import { builtCharts, dataPath, hasOutside, jsonLines, marine, ORACLE } from '../support/outside';
import { scratchFolders } from './scratch';

const newFolder = scratchFolders();
const answer = ({ kind, minDepthM }: { kind: string; minDepthM: number | null }) => [kind, minDepthM?.toFixed(2)];

(hasOutside(ORACLE) ? describe : describe.skip)('the built Boston charts', () => {
  let dir: string;
  beforeAll(() => void (dir = builtCharts('boston')), 600000);

  it('agree with the raw cells at 500 points', () => {
    const probes = execFileSync(ORACLE, ['probe', dataPath('charts', 'boston'), '--count', '500'], {
      encoding: 'utf8',
    });
    const found = jsonLines(marine(['charts', 'inspect', dir], probes).stdout);
    expect(found).toHaveLength(500);
    expect(found.map(answer)).toEqual(jsonLines(probes).map(answer));
  });

  it('call mid-ocean uncharted, and stop at a bad line', () => {
    const { status, stdout, stderr } = marine(['charts', 'inspect', dir], '{"lat":30,"lon":-40}\n{"lat":91,"lon":0}\n');
    expect(jsonLines(stdout)).toEqual([{ kind: 'uncharted', minDepthM: null, features: [] }]);
    expect([status, stderr]).toEqual([2, expect.stringContaining('input line 2: lat')]);
  });

  it('are served on loopback as they lie on disk', async () => {
    const host = spawn(process.execPath, [join(PROJECT_DIR, 'bin/marine.mjs'), 'charts', 'serve', dir, '--port', '0']);
    try {
      const url = String(await once(host.stdout, 'data')).trim();
      expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/$/);
      const served = await listChartFiles(
        async (path) => new Uint8Array(await (await fetch(url + path)).arrayBuffer()),
      );
      expect(served).toEqual(await listChartFiles(async (path) => readFileSync(join(dir, path))));
      expect((await fetch(`${url}files/none.bin`)).status).toBe(404);
    } finally {
      host.kill();
    }
  });

  it('render to a PNG of the asked size, with far more in it than empty ocean', () => {
    const [harbour, ocean] = ['42.34,-70.98', '30,-40'].map((at) => {
      const out = join(newFolder(), 'chart.png');
      const options = ['--at', at, '--zoom', '12', '--width', '400', '--height', '300', '--out', out];
      expect(marine(['charts', 'render', dir, ...options]).status).toBe(0);
      return readFileSync(out);
    });
    expect([harbour.toString('latin1', 1, 4), harbour.readUInt32BE(16), harbour.readUInt32BE(20)]).toEqual([
      'PNG',
      400,
      300,
    ]);
    expect(harbour.length).toBeGreaterThan(2 * ocean.length);
  });
});

it.each(['inspect', 'serve'])('charts %s names a folder that holds no charts', (verb) => {
  const dir = newFolder();
  expect(marine(['charts', verb, dir])).toMatchObject({ status: 2, stderr: expect.stringContaining(dir) });
});
