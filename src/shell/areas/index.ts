import type { Area } from '../area';
import { chart } from './chart';
import { routes } from './routes';
import { offline } from './offline';
import { weather } from './weather';
import { tides } from './tides';
import { planning } from './planning';
import { passage } from './passage';
import { sailing } from './sailing';
import { fishing } from './fishing';
import { logbook } from './logbook';
import { watch } from './watch';

/** In the order in which they fill a slot. */
export const AREAS: readonly Area[] = [
  routes,
  planning,
  passage,
  sailing,
  chart,
  offline,
  weather,
  tides,
  fishing,
  logbook,
  watch,
];
