import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { cachedCharts } from './cachedCharts';
import { TEST_DATA_DIR } from './paths';
import { serveFolders, type Host } from './serve';
import { buildWebApp, WEB_BUILD_DIR } from './webBuild';

const SAMPLE_CHARTS = [join(TEST_DATA_DIR, 'charts', 'boston')];

export async function startApp(
  port: number,
  sources: readonly string[] = SAMPLE_CHARTS.filter(existsSync),
): Promise<Host> {
  const charts: Record<string, string> = sources.length > 0 ? { '/charts/': await cachedCharts(sources) } : {};
  await buildWebApp();
  return serveFolders({ ...charts, '/': WEB_BUILD_DIR }, port);
}
