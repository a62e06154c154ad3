import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { InputError, messageOf } from '../../src/lib/basics/inputError';
import { writeChartFiles } from './chartFiles';
import { TILE_MAKERS } from './makers';
import type { Cell } from './model';
import { findCellFiles } from './sources/findCells';
import { readS57Cell } from './sources/s57';

export type ReportProgress = (share: number, step: string) => void;

/** Every cell is read before anything is written, so a bad one leaves earlier output whole. */
export async function buildCharts(sources: readonly string[], outDir: string, report: ReportProgress): Promise<void> {
  const paths = sources.flatMap(findCellFiles);
  const cells: Cell[] = [];
  for (const path of paths) {
    cells.push(await readS57Cell(path));
    report(cells.length / paths.length / 2, `read ${cells[cells.length - 1].name}`);
  }
  report(0.5, 'making tiles');
  writeChartFiles(cells, TILE_MAKERS, (path, bytes) => {
    const target = join(outDir, path);
    const partial = `${target}.${process.pid}.part`;
    try {
      mkdirSync(dirname(target), { recursive: true });
      writeFileSync(partial, bytes);
      renameSync(partial, target);
    } catch (error) {
      throw new InputError(`cannot write to ${outDir}: ${messageOf(error)}`);
    }
  });
  report(1, 'done');
}
