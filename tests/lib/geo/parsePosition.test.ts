import { parsePosition } from '../../../src/lib/geo/parsePosition';

describe('typed positions', () => {
  it.each([
    ['42.5, -70.25', 42.5, -70.25],
    ['42.5,-70.25', 42.5, -70.25],
    ['42.5,70.25', 42.5, 70.25],
    ['(42.5 70.25)', 42.5, 70.25],
    ['42 -70', 42, -70],
    ['42°30.000′N 070°15.000′W', 42.5, -70.25],
    ['42 30 n 70 15 w', 42.5, -70.25],
    ['s42 30 e70 15', -42.5, 70.25],
    ['W 70 15, N 42 30', 42.5, -70.25],
    ['42-30.0N 070-15.0W', 42.5, -70.25],
    [`42°30'36"N 70°15'18''W`, 42.51, -70.255],
    ['42°30’36”N 70°15‘18“W', 42.51, -70.255],
    ['42 30 36 70 15 18', 42.51, 70.255],
    ['42,5 -70,25', 42.5, -70.25],
    ['42,5, 70,25', 42.5, 70.25],
    ['42 30,6 N; 70 15,3 W', 42.51, -70.255],
    ['−42.5 –70.25', -42.5, -70.25],
    ['—42.5\n70.25', -42.5, 70.25],
    ['-10 30, -0 30', -10.5, -0.5],
    ['-0 30 -10 30', -0.5, -10.5],
    ['90 S 180 E', -90, 180],
  ])('reads %s', (typed, lat, lon) => {
    const parsed = parsePosition(typed);
    if ('problem' in parsed) throw new Error(parsed.problem);
    expect(parsed.position.lat).toBeCloseTo(lat, 9);
    expect(parsed.position.lon).toBeCloseTo(lon, 9);
  });

  it.each([
    ['', 'incomplete'],
    ['42.5', 'incomplete'],
    ['42,70', 'incomplete'],
    ['42 30 N', 'incomplete'],
    [`42°30'`, 'incomplete'],
    ['-10 30', 'ambiguous'],
    ['10 30 20', 'ambiguous'],
    ['10 30,20 15', 'ambiguous'],
    ['42,35,70', 'ambiguous'],
    ['42,5 70.5', 'ambiguous'],
    ['42-30', 'ambiguous'],
    ['Boston', 'unreadable'],
    ['42.5.1, 70', 'unreadable'],
    ['42 N 70 S', 'hemispheres'],
    ['42.5 N, 70.5', 'hemispheres'],
    ['-42 S 70 W', 'signAndHemisphere'],
    ['42 60 N 70 15 W', 'minutesRange'],
    ['42 30 60 N 70 15 0 W', 'secondsRange'],
    ['90 0.1 N 70 0 W', 'latitudeRange'],
    ['42, 180.5', 'longitudeRange'],
  ])('refuses "%s" as %s', (typed, problem) => {
    expect(parsePosition(typed)).toEqual({ problem });
  });
});
