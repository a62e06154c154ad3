import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRACTICE_PACK } from '../assets/generate';
import { runExpo } from '../expo';
import { CACHE_DIR } from '../paths';

type Metadata = { fileMetadata: Record<string, { assets: { path: string }[] }> };

// Exports both phone bundles, which catches imports that only a browser accepts.
async function exportPhoneBundles(): Promise<void> {
  const dir = join(CACHE_DIR, 'phone');
  const bytecode = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
  await runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', dir, ...bytecode]);
  const { fileMetadata }: Metadata = JSON.parse(readFileSync(join(dir, 'metadata.json'), 'utf8'));
  const practiceChart = readFileSync(PRACTICE_PACK);
  for (const platform of ['android', 'ios']) {
    assert(
      fileMetadata[platform].assets.some(({ path }) => readFileSync(join(dir, path)).equals(practiceChart)),
      `The ${platform} export lacks the practice chart.`,
    );
  }
  console.log('Both phone bundles export, with the practice chart.');
}

void exportPhoneBundles();
