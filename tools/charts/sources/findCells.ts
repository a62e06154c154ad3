import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import { InputError } from '../../../src/lib/basics/inputError';

/** Eight characters, which leaves out an exchange set's CATALOG.031. */
const UPDATE_NAME = /^\w{8}\.\d{3}$/;

/** The base cells that a file or folder holds. Their updates lie beside them. */
export function findCellFiles(source: string): string[] {
  const stats = statSync(source, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`${source}: no such file or folder`);
  const paths = stats.isDirectory()
    ? readdirSync(source, { recursive: true, encoding: 'utf8' }).map((name) => join(source, name))
    : [source];
  const cells = paths.filter((path) => path.endsWith('.000')).map((path) => resolve(path));
  if (cells.length === 0) throw new InputError(`${source}: holds no S-57 cell (.000)`);
  const stray = paths.find((path) => UPDATE_NAME.test(basename(path)) && !existsSync(`${path.slice(0, -4)}.000`));
  if (stray) throw new InputError(`${stray}: this update has no base cell (.000) beside it`);
  return cells.sort();
}
