import { zipSync, type Zippable } from 'fflate';

import { writeChartFiles } from '../charts/chartFiles';
import { TILE_MAKERS } from '../charts/makers';
import type { Cell, TileMaker } from '../charts/model';
import { coastlineCell, coastlineTiles } from './coastline';
import { practiceCell } from './practice/cell';

function pack(cell: Cell, makers: readonly TileMaker[]): Uint8Array {
  const files: Zippable = {};
  writeChartFiles([cell], makers, (path, bytes) => (files[path] = bytes));
  // The files are compressed already, and a fixed date gives the same bytes each time.
  return zipSync(files, { level: 0, mtime: new Date(2000, 0, 1) });
}

export const practicePack = (): Uint8Array => pack(practiceCell(), TILE_MAKERS);
export const coastlinePack = (): Uint8Array => pack(coastlineCell(), [coastlineTiles]);
