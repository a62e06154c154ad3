import type { TileMaker } from '../model';

export const planningMakers: TileMaker[] = [];
