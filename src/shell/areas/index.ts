import type { Area } from '../area';
import { chart } from './chart';
import { offline } from './offline';
import { position } from './position';
import { routes } from './routes';
import { settings } from './settings';

/** In the order in which they fill a slot. */
export const AREAS: readonly Area[] = [routes, chart, offline, settings, position];
