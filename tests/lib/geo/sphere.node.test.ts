import fc from 'fast-check';
import { Geodesic } from 'geographiclib-geodesic';

import { bearingDeg, distanceNm, offsetFromLeg, travel, wrapSignedDeg } from '../../../src/lib/geo/sphere';

const sphere = new Geodesic.Geodesic(3440.065, 0);
const between = (min, max) => fc.double({ min, max, noNaN: true });
const legs = fc.record({
  lat: between(-80, 80),
  lon: between(-180, 180),
  courseDeg: between(0, 360),
  runNm: between(0.1, 500),
  asideNm: between(-20, 20),
});

it('agrees with GeographicLib on the same sphere', () => {
  const agrees = fc.property(legs, ({ lat, lon, courseDeg, runNm, asideNm }) => {
    const start = { lat, lon };
    const { lat2, lon2, azi2 } = sphere.Direct(lat, lon, courseDeg, runNm);
    const end = { lat: lat2, lon: lon2 };
    const abeam = sphere.Direct(lat2, lon2, azi2 + 90, asideNm);
    const offset = offsetFromLeg(start, end, { lat: abeam.lat2, lon: abeam.lon2 });
    expect(distanceNm(start, end)).toBeCloseTo(runNm, 6);
    expect(wrapSignedDeg(bearingDeg(start, end) - courseDeg)).toBeCloseTo(0, 5);
    expect(distanceNm(travel(start, courseDeg, runNm), end)).toBeCloseTo(0, 6);
    expect(offset).toEqual({ alongNm: expect.closeTo(runNm, 5), acrossNm: expect.closeTo(asideNm, 5) });
  });
  fc.assert(agrees, { seed: 1852, numRuns: 500 });
});
