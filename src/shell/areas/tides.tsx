import type { Area } from '../area';

export const tides: Area = {};
