import { common } from './common';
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

export const en = {
  ...common,
  ...chart,
  ...routes,
  ...offline,
  ...weather,
  ...tides,
  ...planning,
  ...passage,
  ...sailing,
  ...fishing,
  ...logbook,
  ...watch,
};
