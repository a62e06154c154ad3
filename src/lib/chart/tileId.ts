import { bboxWidthDeg, type Bbox } from '../geo/bbox';
import { fromWorld, toWorld, type WorldPoint } from '../geo/mercator';

export type TileId = { z: number; x: number; y: number };

export function tileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

export function parseTileKey(key: string): TileId {
  const [z, x, y] = key.split('/').map(Number);
  return { z, x, y };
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

export function tileBbox({ z, x, y }: TileId): Bbox {
  const count = 2 ** z;
  const latAt = (row: number): number => fromWorld({ x: 0, y: row / count }).lat;
  return [(x / count) * 360 - 180, latAt(y + 1), ((x + 1) / count) * 360 - 180, latAt(y)];
}

/** Every tile of a zoom that a box touches, also across 180°. */
export function tilesInBbox(bbox: Bbox, z: number): TileId[] {
  const count = 2 ** z;
  const northWest = toWorld({ lat: bbox[3], lon: bbox[0] });
  const firstColumn = Math.floor(northWest.x * count);
  const lastColumn = Math.min(firstColumn + count - 1, Math.floor((northWest.x + bboxWidthDeg(bbox) / 360) * count));
  const lastRow = tileAt(toWorld({ lat: bbox[1], lon: 0 }), z).y;
  const tiles: TileId[] = [];
  for (let y = Math.max(0, tileAt(northWest, z).y); y <= lastRow; y++) {
    for (let column = firstColumn; column <= lastColumn; column++) tiles.push({ z, x: column % count, y });
  }
  return tiles;
}
