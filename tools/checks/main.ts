import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { generateAssets } from '../assets/generate';
import { PROJECT_DIR } from '../paths';

/** The longest first. `npm test -- lint types` runs only those named. */
const CHECKS: Record<string, string> = {
  browser: 'playwright test',
  jest: 'jest --maxWorkers=2',
  bundles: 'node bin/run.mjs tools/checks/phoneBundles.ts',
  hermes: 'node bin/run.mjs tools/checks/hermes.ts',
  lint: 'eslint . --max-warnings 0 --cache --cache-location .cache/eslint',
  types: 'tsc --noEmit',
  imports: 'depcruise src tools index.ts index.web.ts',
  versions: 'node bin/run.mjs tools/checks/versions.ts',
};

async function passes(name: string): Promise<boolean> {
  const startedMs = Date.now();
  const child = spawn(CHECKS[name], { cwd: PROJECT_DIR, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [status] = await once(child, 'close');
  console.log(
    `── ${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - startedMs) / 1000)} s\n${output}`,
  );
  return status === 0;
}

async function runChecks(names: string[]): Promise<void> {
  const unknown = names.filter((name) => !(name in CHECKS));
  if (unknown.length > 0)
    throw new Error(`No check is called ${unknown}. The checks are ${Object.keys(CHECKS).join(', ')}.`);
  await generateAssets();
  const waiting = [...names];
  const failed: string[] = [];
  async function runRest(): Promise<void> {
    for (let name = waiting.shift(); name; name = waiting.shift()) if (!(await passes(name))) failed.push(name);
  }
  await Promise.all(Array.from({ length: availableParallelism() >= 4 ? 2 : 1 }, runRest));
  if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}`);
  console.log(`Checks: ${names.length - failed.length} passed, ${failed.length} failed`);
  process.exitCode = failed.length > 0 ? 1 : 0;
}

void runChecks(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS));
