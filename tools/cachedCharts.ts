import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { CACHE_DIR } from './paths';
import { withProgressBar } from './progressBar';
import { CHART_BUILDER_INPUTS, makeWhenChanged } from './stamp';

/** The folder of charts built from `sources`. They are built again only when the sources or the builder changed. */
export async function cachedCharts(sources: readonly string[]): Promise<string> {
  const inputs = sources.map((source) => (existsSync(source) ? resolve(source) : source));
  const dir = join(CACHE_DIR, 'charts', createHash('sha256').update(inputs.join()).digest('hex').slice(0, 12));
  await makeWhenChanged(dir, [...inputs, ...CHART_BUILDER_INPUTS], async () => {
    const { buildCharts } = await import('./charts/build');
    await withProgressBar('Charts', (report) => buildCharts(inputs, dir, report));
  });
  return dir;
}
