import type { WorldPoint } from '../geo/mercator';

export type TileId = { z: number; x: number; y: number };

export function tileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

export function tileAt(point: WorldPoint, z: number): TileId {
  const count = 2 ** z;
  return {
    z,
    x: Math.floor((point.x - Math.floor(point.x)) * count),
    y: Math.min(count - 1, Math.floor(point.y * count)),
  };
}

export function ancestorTile(tile: TileId, z: number): TileId {
  return { z, x: tile.x >> (tile.z - z), y: tile.y >> (tile.z - z) };
}

export function childTiles({ z, x, y }: TileId): TileId[] {
  return [0, 1, 2, 3].map((child) => ({ z: z + 1, x: 2 * x + (child & 1), y: 2 * y + (child >> 1) }));
}
