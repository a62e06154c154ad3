import type { Area } from '../area';

export const sailing: Area = {};
