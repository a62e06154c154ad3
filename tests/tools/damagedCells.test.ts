import { readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkCellFiles } from '../../tools/charts/sources/cellFiles';
import { dataPath, hasOutside, marine } from '../support/outside';
import { scratchFolders } from './scratch';

const CELL = 'US5BOSCD';
const newFolder = scratchFolders();

const contentsOf = (dir: string) =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(dir, name)).isFile())
    .map((name) => [name, readFileSync(join(dir, name), 'base64')]);

const rewrite = (change: (bytes: Buffer) => Buffer) => (path: string) =>
  writeFileSync(path, change(readFileSync(path)));
const cutInHalf = rewrite((bytes) => bytes.subarray(0, bytes.length >> 1));
const dropLastRecord = rewrite((bytes) => {
  let last = 0;
  for (let start = 0; start < bytes.length; start += Number(bytes.toString('latin1', start, start + 5))) last = start;
  return bytes.subarray(0, last);
});

(hasOutside() ? describe : describe.skip)('charts build', () => {
  let out: string;
  let earlier: string[][];
  beforeAll(() => {
    out = newFolder();
    expect(marine(['charts', 'build', dataPath('charts/savannah/ENC_ROOT/US5SAVCJ'), '--out', out]).status).toBe(0);
    earlier = contentsOf(out);
  });

  function expectRefusal(source: string, named: string) {
    expect(marine(['charts', 'build', source, '--out', out])).toMatchObject({
      status: 2,
      stderr: expect.stringContaining(named),
    });
    expect(contentsOf(out)).toEqual(earlier);
  }

  it.each<[string, string, (path: string) => void]>([
    ['a truncated base cell', '000', cutInHalf],
    ['a base cell cut between records', '000', dropLastRecord],
    ['garbage', '000', rewrite(() => Buffer.from('<html>Not found</html>'))],
    ['a truncated update', '002', cutInHalf],
    ['an update cut between records', '005', dropLastRecord],
    ['an empty update', '005', rewrite(() => Buffer.alloc(0))],
    ['an update missing in sequence', '003', (path) => rmSync(path)],
    ['an update under the wrong number', '004', (path) => renameSync(path.replace(/4$/, '5'), path)],
  ])('names %s and leaves earlier output whole', (_, extension, damage) => {
    const [original, copy] = [dataPath('charts/boston/ENC_ROOT', CELL), newFolder()];
    for (const name of readdirSync(original)) writeFileSync(join(copy, name), readFileSync(join(original, name)));
    damage(join(copy, `${CELL}.${extension}`));
    expectRefusal(copy, `${CELL}.${extension}`);
  });

  it('names a wrong path', () => expectRefusal(join(newFolder(), 'bostn'), 'bostn'));

  it('accepts every sound cell, up to the update that its producer lists', () => {
    const [, ...rows] = readFileSync(dataPath('charts/cells.csv'), 'utf8').trim().split('\n');
    for (const [set, cell, , update] of rows.map((row) => row.split(',')))
      expect([cell, checkCellFiles(dataPath('charts', set, 'ENC_ROOT', cell, `${cell}.000`))]).toEqual([cell, +update]);
  });
});
