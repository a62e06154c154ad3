import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { InputError, messageOf } from '../../src/lib/basics/inputError';
import { createChartSet, listChartFiles, type ChartSet, type ReadPath } from '../../src/lib/chart/chartSet';
import { CATALOG_PATH } from '../../src/lib/chart/format';

export function assertChartDir(dir: string): void {
  if (!existsSync(join(dir, CATALOG_PATH)))
    throw new InputError(`${dir}: holds no built charts. Make them with "marine charts build".`);
}

export async function openChartDir(dir: string): Promise<ChartSet> {
  assertChartDir(dir);
  const readPath: ReadPath = (path) => readFile(join(dir, path));
  const files = await listChartFiles(readPath).catch((error: unknown) => {
    throw new InputError(`${dir}: cannot read the charts (${messageOf(error)})`);
  });
  return createChartSet(files, readPath);
}
