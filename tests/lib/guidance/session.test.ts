import { etaMs, isMovingAway } from '../../../src/lib/guidance/eta';
import { joinIndex } from '../../../src/lib/guidance/join';
import { readGuidance } from '../../../src/lib/guidance/readout';
import { beginSession, stepSession } from '../../../src/lib/guidance/session';
import { addFix } from '../../../src/lib/position/ownShip';
import { toFix } from '../../../src/lib/position/phoneFix';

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

describe('waypoints', () => {
  const onward = [at(0, 0), at(0.1, 0), at(0.2, 0)];

  it.each([
    [0.1001, 0.002, 0.12],
    [0.101, 0.05, 3.0],
  ])('advances once past the perpendicular at %d, %d', (lat, lon, offNm) => {
    const { session, events } = stepSession(started(...onward), at(lat, lon));
    expect(session.activeIndex).toBe(2);
    expect(events[0].missedByNm).toBeCloseTo(offNm, 2);
  });

  it('reaches the end through a doubled point', () => {
    let session = started(at(0, 0), at(0.1, 0), at(0.1, 0), at(0.2, 0));
    for (const lat of [0.1, 0.11, 0.2]) {
      session = stepSession(session, at(lat, 0)).session;
      expect(Object.values(readGuidance(session, at(lat, 0))).some(Number.isNaN)).toBe(false);
    }
    expect(session.state).toBe('arrived');
  });

  it('stays on the first leg of a hairpin', () => {
    expect(stepSession(started(at(0, 0), at(0.1, 0), at(0, 0.002)), at(0.05, 0.0015)).session.activeIndex).toBe(1);
  });

  it('offers to join beside a later leg, but not at the start of a loop', () => {
    expect(joinIndex(onward, at(0.15, 0.001))).toBe(2);
    expect(joinIndex([at(0, 0), at(0.1, 0), at(0.1, 0.1), at(0, 0)], at(0.0002, 0.0002))).toBeNull();
  });

  it('crosses 180° the short way', () => {
    const guidance = readGuidance(started(at(-17, 179.9), at(-17, -179.9)), at(-17, 179.9));
    expect(guidance.distanceNm).toBeCloseTo(11.48, 2);
    expect(Math.round(guidance.trueBearingDeg)).toBe(90);
  });
});

describe('speed and ETA', () => {
  function etas(...speedsKn) {
    let ship = null;
    return speedsKn.map((sogKn, second) =>
      etaMs(0, 2.5, (ship = addFix(ship, { ...at(0, 0), timeMs: second * 1000, sogKn })).sogKn),
    );
  }

  it('gives no ETA while drifting, and one at a steady half knot', () => {
    expect(etas(0.06, 0.5, 0.1)).toEqual([null, null, null]);
    expect(etas(0.5, 0.5)).toEqual([18000000, 18000000]);
  });

  it('takes a negative speed as unknown', () => {
    expect(
      toFix({ timestamp: 0, coords: { latitude: 0, longitude: 0, speed: -1, heading: -1, accuracy: 5 } }),
    ).toMatchObject({ sogKn: null, cogDeg: null });
  });

  it('tells moving away from closing, across north', () => {
    expect([isMovingAway(350, 10), isMovingAway(180, 10), isMovingAway(null, 10)]).toEqual([false, true, false]);
  });
});
