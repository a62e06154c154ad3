import { z } from 'zod';

import { toWorld } from '../lib/geo/mercator';
import { PRACTICE_CENTRE } from '../lib/practice/archipelago';
import { createSavedStore } from './savedStore';

const cameraSchema = z.object({ x: z.number(), y: z.number(), zoom: z.number(), bearingDeg: z.number() });
const shown = z.boolean().default(true);

export const useChartView = createSavedStore(
  'chartView',
  z.object({
    camera: cameraSchema.default({ ...toWorld(PRACTICE_CENTRE), zoom: 10.2, bearingDeg: 0 }),
    following: z.boolean().default(true),
    layers: z.object({ soundings: shown, contours: shown, navAids: shown, lightSectors: shown }).prefault({}),
    highlightDepthsM: z.tuple([z.number(), z.number()]).nullable().default(null),
    baseNoticeDismissed: z.boolean().default(false),
  }),
);
