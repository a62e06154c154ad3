import type { Area } from '../area';

export const fishing: Area = {};
