import { childTiles, type TileId } from '../../src/lib/chart/tileId';
import { boxesTouch, cutToBox, tileBox } from './geometry';
import type { TileContent, TileMaker } from './model';

export type MadeTile = { kind: string; id: TileId; bytes: Uint8Array; leaf: boolean };

/** Makers see features up to this share of a side past their tile. */
export const CONTENT_MARGIN = 1 / 16;

/** Makes every file at and below a tile, leaving out the tiles that no cell covers. */
export function* makeTiles(tile: TileContent, makers: readonly TileMaker[]): Generator<MadeTile> {
  const box = tileBox(tile.id);
  if (!tile.features.some((feature) => feature.cls === 'M_COVR' && boxesTouch(box, feature.box))) return;
  const unfinished: TileMaker[] = [];
  for (const maker of makers) {
    const { bytes, leaf } = maker.make(tile);
    if (bytes) yield { kind: maker.kind, id: tile.id, bytes, leaf };
    if (!leaf) unfinished.push(maker);
  }
  if (unfinished.length === 0) return;
  for (const id of childTiles(tile.id)) {
    yield* makeTiles({ id, features: cutToBox(tile.features, tileBox(id, CONTENT_MARGIN)) }, unfinished);
  }
}
