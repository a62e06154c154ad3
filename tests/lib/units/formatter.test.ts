import { HOUR_MS } from '../../../src/lib/basics/numbers';
import { bearingDeg } from '../../../src/lib/geo/sphere';
import { createFormatter } from '../../../src/lib/units/formatter';
import { unitsSchema, type Units } from '../../../src/lib/units/units';
import { variationDeg } from '../../../src/lib/units/variation';

const EPOCH_MS = Date.UTC(2025, 0, 1);
const formatter = (units: Partial<Units> = {}) => createFormatter(unitsSchema.parse(units), () => EPOCH_MS);

describe('bearings', () => {
  const magnetic = formatter({ north: 'magnetic' });

  it('shows north as 000°, never 360°', () => {
    expect(formatter().bearing(bearingDeg({ lat: 50, lon: 0 }, { lat: 51, lon: -0.008 })).text).toBe('000°T');
    expect(magnetic.bearing(1, { lat: 80, lon: 0 }).text).toBe('000°M');
  });

  it.each([
    [80, 0, 1.28],
    [0, 120, -0.16],
    [-80, -120, 68.78],
  ])("matches NOAA's WMM2025 test value at %d, %d", (lat, lon, expectedDeg) => {
    expect(variationDeg({ lat, lon }, EPOCH_MS)).toBeCloseTo(expectedDeg, 2);
  });

  it('takes easterly variation off, and adds the 14° west of Boston', () => {
    expect(magnetic.bearing(10, { lat: -80, lon: -120 }).text).toBe('301°M');
    expect(magnetic.bearing(90, { lat: 42.35, lon: -71 }).text).toBe('104°M');
  });

  it('stays true, and says so, without a position', () => {
    expect(magnetic.bearing(90).text).toBe('090°T');
    expect(magnetic.bearing(null, { lat: 0, lon: 0 }).text).toBe('--');
  });
});

describe('positions', () => {
  it.each([
    ['degrees', '21.00000°N 021.00000°W', '33.85680°S 151.21530°E'],
    ['minutes', '21°00.000′N 021°00.000′W', '33°51.408′S 151°12.918′E'],
    ['seconds', '21°00′00.0″N 021°00′00.0″W', '33°51′24.5″S 151°12′55.1″E'],
  ] as const)('in %s', (position, carried, sydney) => {
    expect(formatter({ position }).position({ lat: 20.999999, lon: -20.999999 })).toBe(carried);
    expect(formatter({ position }).position({ lat: -33.8568, lon: 151.2153 })).toBe(sydney);
  });
});

it('gives an arrival across the change to summer time in London', () => {
  const nowMs = Date.UTC(2026, 2, 29, 0, 30);
  expect(formatter().clock(nowMs + 2 * HOUR_MS, nowMs).text).toBe('03:30');
});

it('converts distance, speed and depth', () => {
  expect(formatter({ system: 'metric' }).distance(10).text).toBe('18.52 km');
  expect(formatter({ system: 'statute' }).speed(10).text).toBe('11.5 mph');
  expect(formatter({ depth: 'feet' }).depth(1.8).text).toBe('6 ft');
  expect(formatter().depth(2.99).text).toBe('2.9 m');
});
