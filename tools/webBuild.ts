import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateAssets } from './assets/generate';
import { runExpo } from './expo';
import { CACHE_DIR } from './paths';
import { makeWhenChanged } from './stamp';

export const WEB_BUILD_DIR = join(CACHE_DIR, 'web');

const INPUTS = ['src', 'assets', 'index.web.ts', 'app.config.ts', 'package-lock.json'];

export async function buildWebApp(): Promise<void> {
  await generateAssets();
  const settings = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('MARINE_') && name !== 'MARINE_TEST_DATA'),
  );
  const make = async (): Promise<void> => {
    console.error('Building the app for the browser…');
    await runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIR]);
    copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), join(WEB_BUILD_DIR, 'canvaskit.wasm'));
  };
  await makeWhenChanged(WEB_BUILD_DIR, INPUTS, make, settings);
}
