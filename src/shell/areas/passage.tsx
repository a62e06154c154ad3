import type { Area } from '../area';

export const passage: Area = {};
