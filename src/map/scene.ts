import { findServingTile, readVectorTile, type ChartSet } from '../lib/chart/chartSet';
import { ancestorTile, tileKey, type TileId } from '../lib/chart/tileId';
import type { VectorTile } from '../lib/chart/vectorTile';
import { tilesInView, type View } from './view';

/** `id.x` is not wrapped round the world. */
export type SceneTile = { id: TileId; data: VectorTile };
export type Scene = { chart: SceneTile[]; coastline: SceneTile[] };

/** A light this far off the screen can still show its sectors on it. */
export const SECTOR_REACH_DP = 130;

async function loadTiles(charts: ChartSet, view: View): Promise<SceneTile[]> {
  const z = Math.max(0, Math.floor(view.zoom));
  const loading = new Map<string, Promise<SceneTile>>();
  for (const wanted of tilesInView(view, z)) {
    const held = findServingTile(charts, 'display', { ...wanted, x: wanted.x & (2 ** z - 1) });
    if (!held) continue;
    const id = ancestorTile(wanted, held.id.z);
    if (!loading.has(tileKey(id)))
      loading.set(
        tileKey(id),
        readVectorTile(charts, held.file).then((data) => ({ id, data })),
      );
  }
  // A tile that cannot be read stays hatched, like any water without a chart.
  const results = await Promise.allSettled(loading.values());
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

export async function loadScene(charts: ChartSet, coastline: ChartSet, view: View): Promise<Scene> {
  const wider = { ...view, widthDp: view.widthDp + 2 * SECTOR_REACH_DP, heightDp: view.heightDp + 2 * SECTOR_REACH_DP };
  return { chart: await loadTiles(charts, wider), coastline: await loadTiles(coastline, view) };
}
