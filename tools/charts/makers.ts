import { detailTiles } from './detailTiles';
import { displayTiles } from './display/displayTiles';
import type { TileMaker } from './model';

/** Every kind of file that a chart has. */
export const TILE_MAKERS: readonly TileMaker[] = [displayTiles, detailTiles];
