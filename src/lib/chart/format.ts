import { gunzipSync, strFromU8 } from 'fflate';
import { z } from 'zod';

import { InputError } from '../basics/inputError';

// The static files of a chart host. docs/chart-format.md describes them.
export const CHART_FORMAT_VERSION = 1;
export const CATALOG_PATH = 'catalog.json';

/** Tiles of this zoom and deeper are indexed by their ancestor of this zoom; shallower ones by tile 0/0/0. */
export const BLOCK_ZOOM = 8;
/** Detail tiles share one grid of 2^28 units round the world: 15 cm at the equator, finer elsewhere. */
export const GRID_BITS = 28;
export const MAX_DETAIL_ZOOM = 16;

const hashSchema = z.string().regex(/^[0-9a-f]{32}$/);
const tileKeySchema = z.string().regex(/^\d{1,2}\/\d{1,7}\/\d{1,7}$/);
const sizeSchema = z.number().int().nonnegative();

const catalogSchema = z.object({
  format: z.literal(CHART_FORMAT_VERSION),
  sources: z.array(z.object({ id: z.string(), name: z.string(), notice: z.string(), hasDepths: z.boolean() })),
  /** Where the most detailed chart is, to open the map on. */
  home: z.object({ lat: z.number(), lon: z.number() }),
  blocks: z.array(z.object({ tile: tileKeySchema, hash: hashSchema, bytes: sizeSchema })),
});

const tileFileSchema = z.object({
  /** `display` for drawing, `detail` for exact questions. A reader ignores kinds that it does not know. */
  kind: z.string(),
  tile: tileKeySchema,
  hash: hashSchema,
  bytes: sizeSchema,
  /** No deeper tile of this kind exists here, so this one serves every deeper zoom. */
  leaf: z.boolean(),
});

const blockIndexSchema = z.object({ files: z.array(tileFileSchema) });

export type Catalog = z.infer<typeof catalogSchema>;
export type ChartSource = Catalog['sources'][number];
export type TileFile = z.infer<typeof tileFileSchema>;
export type BlockIndex = z.infer<typeof blockIndexSchema>;

/** A file is named by the first half of its SHA-256, so equal files are stored once and any file can be verified. */
export function filePath(hash: string): string {
  return `files/${hash.slice(0, 2)}/${hash}.bin`;
}

export function parseCatalog(bytes: Uint8Array): Catalog {
  const json = JSON.parse(strFromU8(bytes));
  if (json?.format > CHART_FORMAT_VERSION)
    throw new InputError('These charts are in a newer format. Update the app to use them.');
  return catalogSchema.parse(json);
}

export function parseBlockIndex(bytes: Uint8Array): BlockIndex {
  return blockIndexSchema.parse(JSON.parse(strFromU8(gunzipSync(bytes))));
}
