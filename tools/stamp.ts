import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { withFolderLock } from './folderLock';
import { PROJECT_DIR } from './paths';

function filesOf(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats?.isDirectory())
    return readdirSync(path)
      .sort()
      .flatMap((name) => filesOf(join(path, name)));
  return stats ? [path] : [];
}

/** Runs `make` unless `outDir` was made from the same inputs. Inputs are files or folders, relative to the project. */
export async function makeWhenChanged(
  outDir: string,
  inputs: readonly string[],
  make: () => Promise<void>,
  settings = '',
): Promise<void> {
  const hash = createHash('sha256').update(inputs.join()).update(settings);
  for (const file of inputs.flatMap((input) => filesOf(resolve(PROJECT_DIR, input)))) hash.update(readFileSync(file));
  const stamp = hash.digest('hex');
  const stampPath = join(outDir, '.stamp');
  await withFolderLock(outDir, async () => {
    if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === stamp) return;
    rmSync(stampPath, { force: true });
    mkdirSync(outDir, { recursive: true });
    await make();
    writeFileSync(stampPath, stamp);
  });
}

/** The code that decides what built charts hold. */
export const CHART_BUILDER_INPUTS = ['tools/charts', 'src/lib/chart'];
