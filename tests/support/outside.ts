import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIR, TEST_DATA_DIR } from '../../tools/paths';

export const dataPath = (...names: string[]) => join(TEST_DATA_DIR, ...names);
export const ORACLE = dataPath('..', 'tools', 'chart-oracle');

/** Whether the test data and the named judges are here. Without them a test is skipped, which in CI is a failure. */
export function hasOutside(...judges: string[]) {
  const missing = judges.filter((judge) => spawnSync(judge, ['--help'], { stdio: 'ignore' }).error);
  if (!existsSync(TEST_DATA_DIR)) missing.push(TEST_DATA_DIR);
  if (missing.length > 0 && process.env.CI) throw new Error(`CI needs ${missing.join(', ')}`);
  return missing.length === 0;
}

/** Runs the real `marine` command. */
export function marine(args: string[], input: string | Buffer = '') {
  const { status, stdout, stderr } = spawnSync(process.execPath, [join(PROJECT_DIR, 'bin/marine.mjs'), ...args], {
    input,
    encoding: 'utf8',
    maxBuffer: 1 << 28,
  });
  return { status, stdout, stderr };
}

export const jsonLines = (text: string) =>
  text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
export const toJsonLines = (values: unknown[]) => values.map((value) => `${JSON.stringify(value)}\n`).join('');

/** The folder of charts built from sets in the test data, such as 'boston'. It is kept between runs. */
export function builtCharts(...sets: string[]) {
  const script = "require('./tools/cachedCharts.ts').cachedCharts(process.argv.slice(1)).then(console.log)";
  const sources = sets.map((set) => dataPath('charts', set));
  return execFileSync(process.execPath, ['-r', './bin/typescript.cjs', '-e', script, ...sources], {
    cwd: PROJECT_DIR,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}
