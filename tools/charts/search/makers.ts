import type { TileMaker } from '../model';

export const searchMakers: TileMaker[] = [];
