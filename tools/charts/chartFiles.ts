import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import {
  BLOCK_ZOOM,
  CATALOG_PATH,
  CHART_FORMAT_VERSION,
  filePath,
  type Catalog,
  type TileFile,
} from '../../src/lib/chart/format';
import { ancestorTile, tileKey } from '../../src/lib/chart/tileId';
import { fromWorld } from '../../src/lib/geo/mercator';
import { boxOf, GRID_SIZE } from './geometry';
import { byPrecedence, coverageOf, mergeCells } from './merge';
import type { Cell, TileMaker } from './model';
import { makeTiles } from './tileTree';

export type WriteFile = (path: string, bytes: Uint8Array) => void;

function store(bytes: Uint8Array, write: WriteFile): { hash: string; bytes: number } {
  const packed = gzipSync(bytes, { level: 9 });
  const hash = createHash('sha256').update(packed).digest('hex').slice(0, 32);
  write(filePath(hash), packed);
  return { hash, bytes: packed.length };
}

/** Writes a whole chart. The catalog comes last, so that an earlier chart in the same place stays whole until then. */
export function writeChartFiles(cells: readonly Cell[], makers: readonly TileMaker[], write: WriteFile): void {
  const blocks = new Map<string, TileFile[]>();
  for (const { kind, id, bytes, leaf } of makeTiles(
    { id: { z: 0, x: 0, y: 0 }, features: mergeCells(cells) },
    makers,
  )) {
    const block = tileKey(ancestorTile(id, id.z < BLOCK_ZOOM ? 0 : BLOCK_ZOOM));
    if (!blocks.has(block)) blocks.set(block, []);
    blocks.get(block)?.push({ kind, tile: tileKey(id), ...store(bytes, write), leaf });
  }
  const [best] = [...cells].sort(
    (a, b) => a.scale - b.scale || b.features.length - a.features.length || byPrecedence(a, b),
  );
  const { left, top, right, bottom } = boxOf(coverageOf(best));
  const catalog: Catalog = {
    format: CHART_FORMAT_VERSION,
    sources: [...new Map(cells.map(({ source }) => [source.id, source])).values()],
    home: fromWorld({ x: (left + right) / 2 / GRID_SIZE, y: (top + bottom) / 2 / GRID_SIZE }),
    blocks: [...blocks].map(([tile, files]) => ({ tile, ...store(Buffer.from(JSON.stringify({ files })), write) })),
  };
  write(CATALOG_PATH, Buffer.from(JSON.stringify(catalog)));
}
