import { detailTiles } from './detailTiles';
import { displayTiles } from './display/displayTiles';
import type { TileMaker } from './model';
import { planningMakers } from './planning/makers';
import { searchMakers } from './search/makers';

/** Every kind of file that a chart has. */
export const TILE_MAKERS: readonly TileMaker[] = [displayTiles, detailTiles, ...searchMakers, ...planningMakers];
