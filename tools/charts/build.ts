import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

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
    mkdirSync(dirname(target), { recursive: true });
    writeFileSync(`${target}.part`, bytes);
    renameSync(`${target}.part`, target);
  });
  report(1, 'done');
}
