import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { InputError } from '../../../src/lib/basics/inputError';

/** The base cells that a file or folder holds. Their updates lie beside them. */
export function findCellFiles(source: string): string[] {
  const stats = statSync(source, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`${source}: no such file or folder`);
  const paths = stats.isDirectory()
    ? readdirSync(source, { recursive: true, encoding: 'utf8' }).map((name) => join(source, name))
    : [source];
  const cells = paths.filter((path) => path.endsWith('.000')).map((path) => resolve(path));
  if (cells.length === 0) throw new InputError(`${source}: holds no S-57 cell (.000)`);
  return cells.sort();
}
