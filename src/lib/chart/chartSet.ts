import { gunzipSync, unzipSync } from 'fflate';

import { createRecentCache } from '../basics/recentCache';
import { CATALOG_PATH, filePath, parseBlockIndex, parseCatalog, type TileFile } from './format';
import { ancestorTile, tileKey, type TileId } from './tileId';
import { decodeVectorTile, type VectorTile } from './vectorTile';

/** The chart files that are held, wherever they are stored. */
export type ChartSet = {
  find: (kind: string, tile: TileId) => TileFile | undefined;
  /** The file as stored, still compressed. */
  read: (file: TileFile) => Promise<Uint8Array>;
};

export type ReadPath = (path: string) => Promise<Uint8Array>;
export type HeldTile = { id: TileId; file: TileFile };

export function createChartSet(files: readonly TileFile[], readPath: ReadPath): ChartSet {
  const byKey = new Map(files.map((file) => [`${file.kind}/${file.tile}`, file]));
  return { find: (kind, tile) => byKey.get(`${kind}/${tileKey(tile)}`), read: (file) => readPath(filePath(file.hash)) };
}

/** Where sets hold the same tile, the earlier one wins. */
export function joinChartSets(sets: readonly ChartSet[]): ChartSet {
  const owners = new WeakMap<TileFile, ChartSet>();
  return {
    find(kind, tile) {
      for (const set of sets) {
        const file = set.find(kind, tile);
        if (!file) continue;
        owners.set(file, set);
        return file;
      }
      return undefined;
    },
    read: (file) => (owners.get(file) as ChartSet).read(file),
  };
}

/** Every file that a built chart folder lists. */
export async function listChartFiles(readPath: ReadPath): Promise<TileFile[]> {
  const { blocks } = parseCatalog(await readPath(CATALOG_PATH));
  const indexes = await Promise.all(blocks.map(async ({ hash }) => parseBlockIndex(await readPath(filePath(hash)))));
  return indexes.flatMap((index) => index.files);
}

/** A pack is a built chart folder in one zip, as the app bundles it. */
export async function openChartPack(pack: Uint8Array): Promise<ChartSet> {
  const entries = unzipSync(pack);
  const readPath: ReadPath = async (path) => entries[path];
  return createChartSet(await listChartFiles(readPath), readPath);
}

/** The held tile that serves `tile`: itself, or a leaf above it. A coarser tile whose children are not held serves nothing. */
export function findServingTile(charts: ChartSet, kind: string, tile: TileId): HeldTile | undefined {
  for (let z = tile.z; z >= 0; z--) {
    const id = ancestorTile(tile, z);
    const file = charts.find(kind, id);
    if (file && (z === tile.z || file.leaf)) return { id, file };
  }
  return undefined;
}

const decodedTiles = createRecentCache<Promise<VectorTile>>(96);

export function readVectorTile(charts: ChartSet, file: TileFile): Promise<VectorTile> {
  return decodedTiles.obtain(file.hash, async () => {
    try {
      return decodeVectorTile(gunzipSync(await charts.read(file)));
    } catch (error) {
      decodedTiles.forget(file.hash);
      throw error;
    }
  });
}
