import type { Area } from '../area';

export const weather: Area = {};
