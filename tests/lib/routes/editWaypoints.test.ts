import { legMiddle, reorderWaypoint } from '../../../src/lib/routes/editWaypoints';

describe('editing waypoints', () => {
  it('moves a waypoint later and earlier', () => {
    const waypoints = ['A', 'B', 'C'].map((name) => ({ name, lat: 0, lon: 0 }));
    expect(reorderWaypoint(waypoints, 0, 1).map(({ name }) => name)).toEqual(['B', 'A', 'C']);
    expect(reorderWaypoint(waypoints, 2, 1).map(({ name }) => name)).toEqual(['A', 'C', 'B']);
  });

  it('finds the middle of a leg over the date line the short way', () => {
    const middle = legMiddle({ lat: -17, lon: 179.9 }, { lat: -17, lon: -179.9 });
    expect(Math.abs(middle.lon)).toBeCloseTo(180, 6);
    expect(middle.lat).toBeCloseTo(-17, 3);
  });
});
