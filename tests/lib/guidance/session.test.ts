import { readGuidance } from '../../../src/lib/guidance/readout';
import { beginSession, stepSession } from '../../../src/lib/guidance/session';

const at = (lat, lon) => ({ name: '', lat, lon });

function started(...waypoints) {
  const session = beginSession({ id: 's', kind: 'route', routeId: null, name: 'r', waypoints, startedAtMs: 0 }, null);
  return stepSession(session, waypoints[0]).session;
}

describe('guidance', () => {
  it('gives XTE 0.12 nm right of a northbound leg', () => {
    expect(readGuidance(started(at(0, 0), at(0.1, 0)), at(0.05, 0.002)).offTrackNm).toBeCloseTo(0.12, 2);
  });

  it('does not end a loop at its start', () => {
    const session = started(at(0, 0), at(0.1, 0), at(0.1, 0.1), at(0, 0));
    expect(session.state).toBe('active');
    expect(readGuidance(session, at(0, 0)).routeLeftNm).toBeCloseTo(20.5, 2);
  });
});
