import { z } from 'zod';

import { createFormatter, type Formatter } from '../lib/units/formatter';
import { unitsSchema } from '../lib/units/units';
import { nowMs } from '../services/clock';
import { THEME_NAMES } from '../theme/palettes';
import { createSavedStore } from './savedStore';

export const useSettings = createSavedStore(
  'settings',
  z.object({
    theme: z.enum(['system', ...THEME_NAMES]).default('system'),
    gloves: z.boolean().default(false),
    safetyAcceptedAtMs: z.number().nullable().default(null),
    firstRunDone: z.boolean().default(false),
  }),
);

export const useUnits = createSavedStore('units', unitsSchema);

const formatters = new WeakMap<object, Formatter>();

function formatterFor(units: z.infer<typeof unitsSchema>): Formatter {
  return formatters.get(units) ?? (formatters.set(units, createFormatter(units, nowMs)).get(units) as Formatter);
}

export const currentFormatter = (): Formatter => formatterFor(useUnits.getState());
export const useFormatter = (): Formatter => useUnits(formatterFor);
