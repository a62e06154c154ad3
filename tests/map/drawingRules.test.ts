import { lightCharacter, lightSector } from '../../src/lib/chart/lightCharacter';
import type { TileFeature } from '../../src/lib/chart/vectorTile';
import { aidLabel } from '../../src/map/aidSymbols';
import { DEFAULT_CHART_STYLE } from '../../src/map/chartStyle';
import { depthBand } from '../../src/map/depthRules';
import { marksInView } from '../../src/map/marks';
import { paintDangers } from '../../src/map/paintDangers';
import { clearanceLabel } from '../../src/map/paintNotes';

const square = (from: number, to: number): number[][] => [[from, from, to, from, to, to, from, to]];

/** How many symbols a feature gets at zoom 8 in water of one depth, for a boat that needs 2 m, with every layer off. */
function symbolsAtZoom8(feature: TileFeature, waterM: number): number {
  const water: TileFeature = { cls: 'DEPARE', type: 'area', attributes: { DRVAL1: waterM }, paths: square(0, 4096) };
  const view = { x: 0.5 / 256, y: 0.5 / 256, zoom: 8, bearingDeg: 0, widthDp: 400, heightDp: 400 };
  const marks = marksInView(view, [{ id: { z: 8, x: 0, y: 0 }, data: { extent: 4096, features: [water, feature] } }]);
  const pen = { symbol: jest.fn(), reserve: jest.fn(), text: jest.fn(), textBeside: jest.fn() };
  const layers = { soundings: false, contours: false, navAids: false, lightSectors: false };
  paintDangers(pen, marks, 8, { ...DEFAULT_CHART_STYLE, neededDepthM: 2, layers });
  return pen.symbol.mock.calls.length;
}

test('a danger in safe water shows at zoom 8 with every layer off', () => {
  const rock = (VALSOU?: number): TileFeature => ({
    cls: 'UWTROC',
    type: 'point',
    attributes: { VALSOU },
    paths: [[2048, 2048]],
  });
  expect(symbolsAtZoom8(rock(1.2), 10)).toBe(1);
  expect(symbolsAtZoom8(rock(), 10)).toBe(1);
  expect(symbolsAtZoom8(rock(8), 10)).toBe(0);
  expect(symbolsAtZoom8(rock(1.2), 0)).toBe(0);
});

test.each(['LNDARE', 'WRECKS'])('a %s area too small to see gets a symbol', (cls) => {
  expect(symbolsAtZoom8({ cls, type: 'area', attributes: {}, paths: square(2048, 2050) }, 10)).toBe(1);
});

test('water is shaded by what the boat needs, and water without a depth is not shaded as a depth', () => {
  expect(depthBand({ DRVAL1: 1.8, DRVAL2: 3.6 }, 2)).toBe('shallow');
  expect(depthBand({ DRVAL1: 1.8, DRVAL2: 3.6 }, 1.5)).toBe('middling');
  expect(depthBand({ DRVAL1: -1 }, 2)).toBe('drying');
  expect(depthBand({}, 2)).toBe('unsurveyed');
});

test('lights read as on a paper chart', () => {
  const flashing = { LITCHR: 2, SIGGRP: '(2)', COLOUR: '1', SIGPER: 10, HEIGHT: 31.1, VALNMR: 15 };
  expect(lightCharacter([flashing])).toBe('Fl(2) W 10s 31m 15M');
  expect(lightCharacter([{ ...flashing, COLOUR: '3', VALNMR: 11 }, flashing])).toBe('Fl(2) WR 10s 31m 15/11M');
  expect(lightCharacter([{ LITCHR: 25, SIGGRP: '(6)(1)', COLOUR: '1', SIGPER: 15 }])).toBe('Q(6)+LFl W 15s');
});

test('a sector is turned round from its seaward bearings', () => {
  expect(lightSector({ SECTR1: 180, SECTR2: 217 })).toEqual({ fromDeg: 0, sweepDeg: 37 });
  expect(lightSector({ SECTR1: 217, SECTR2: 180 })).toEqual({ fromDeg: 37, sweepDeg: 323 });
});

test('a buoy is labelled with its colour and number', () => {
  expect(aidLabel({ COLOUR: '3', OBJNAM: 'Nantasket Roads Channel Buoy 4' })).toBe('R "4"');
  expect(aidLabel({ COLOUR: '3,1', OBJNAM: 'Boston Approach Lighted Buoy BG' })).toBe('RW "BG"');
});

test('a clearance rounds down, and a missing one is not zero', () => {
  expect(clearanceLabel({ VERCLR: 12 }, 'feet')).toBe('clr 39 ft');
  expect(clearanceLabel({}, 'metres')).toBe('clr ?');
});
