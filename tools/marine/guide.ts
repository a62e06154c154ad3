import { z } from 'zod';

import { etaMs } from '../../src/lib/guidance/eta';
import { readGuidance } from '../../src/lib/guidance/readout';
import { beginSession, stepSession } from '../../src/lib/guidance/session';
import { addFix, type OwnShip } from '../../src/lib/position/ownShip';
import { timeArgument } from './arguments';
import { positionLineSchema, printJson, readJsonLines } from './io';
import { readRouteFile } from './routeFile';

const measurement = z
  .number()
  .nullish()
  .transform((value) => (typeof value === 'number' && value >= 0 ? value : null));
const fixLineSchema = positionLineSchema.extend({
  t: z.string().transform(timeArgument),
  sogKn: measurement,
  cogDeg: measurement,
  accuracyM: measurement,
});

export async function guide(file: string): Promise<void> {
  const { name, points } = await readRouteFile(file);
  let session = beginSession(
    { id: 'guide', kind: 'route', routeId: null, name, waypoints: points, startedAtMs: 0 },
    null,
  );
  let ownShip: OwnShip | null = null;
  for await (const { t, ...measured } of readJsonLines(fixLineSchema)) {
    const fix = { ...measured, timeMs: t, simulated: false };
    ownShip = addFix(ownShip, fix);
    session = stepSession(session, fix).session;
    const guidance = readGuidance(session, fix);
    const arrivalMs = session.state === 'active' ? etaMs(t, guidance.distanceNm, ownShip.sogKn) : null;
    printJson({
      state: session.state,
      activeIndex: session.activeIndex,
      distanceNm: guidance.distanceNm,
      trueBearingDeg: guidance.trueBearingDeg,
      offTrackNm: guidance.offTrackNm,
      routeLeftNm: guidance.routeLeftNm,
      eta: arrivalMs === null ? null : new Date(arrivalMs).toISOString(),
      nmea: [],
    });
  }
}
