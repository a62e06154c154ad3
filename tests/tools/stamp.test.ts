import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIR } from '../../tools/paths';
import { scratchFolders } from './scratch';

const newFolder = scratchFolders();

function makeInNewProcess(dir: string, ending: string) {
  const script = `const dir = process.argv[1];
    require('./tools/stamp.ts').makeWhenChanged(dir, [], async () => {
      require('fs').appendFileSync(dir + '/log', 'made;');
      ${ending};
    })`;
  return promisify(execFile)(process.execPath, ['-r', './bin/typescript.cjs', '-e', script, dir], { cwd: PROJECT_DIR });
}

it('makes a folder once when two processes want it together', async () => {
  const dir = newFolder();
  await Promise.all([1, 2].map(() => makeInNewProcess(dir, 'await new Promise((done) => setTimeout(done, 1000))')));
  expect(readFileSync(join(dir, 'log'), 'utf8')).toBe('made;');
});

it('makes it again after a process died halfway', async () => {
  const dir = newFolder();
  await makeInNewProcess(dir, 'process.exit()');
  await makeInNewProcess(dir, '');
  expect(readFileSync(join(dir, 'log'), 'utf8')).toBe('made;made;');
});
