import type { Attributes } from '../../../src/lib/chart/vectorTile';
import type { SourceFeature } from '../../charts/sources/geoJson';
import { area, circle, line, point, rectangle, type Spot } from './sketch';

const flashing = (COLOUR: string, SIGPER: number, more: Attributes = {}): Attributes => ({
  LITCHR: 2,
  SIGGRP: '(1)',
  COLOUR,
  SIGPER,
  ...more,
});

// IALA region A: red cans lie to port when entering.
const channelBuoys = [-0.15, 0.25, 0.65].flatMap((north, pair) => [
  point('BOYLAT', [-1.53, north], {
    OBJNAM: `Port Tern Channel Buoy ${2 * pair + 1}`,
    BOYSHP: 1,
    CATLAM: 2,
    COLOUR: '4',
  }),
  point('BOYLAT', [-1.67, north], {
    OBJNAM: `Port Tern Channel Buoy ${2 * pair + 2}`,
    BOYSHP: 2,
    CATLAM: 1,
    COLOUR: '3',
  }),
  ...(pair === 0
    ? [point('LIGHTS', [-1.53, north], flashing('4', 4)), point('LIGHTS', [-1.67, north], flashing('3', 4))]
    : []),
]);

function litMark(cls: string, at: Spot, attributes: Attributes, TOPSHP: number, light: Attributes): SourceFeature[] {
  return [
    point(cls, at, attributes),
    point('TOPMAR', at, { TOPSHP, COLOUR: cls === 'BOYSAW' ? '3' : '2' }),
    point('LIGHTS', at, light),
  ];
}

const SKUA: Spot = [-3.6, -1.5];
const skuaSectors: [string, number, number][] = [
  ['1', 250, 20],
  ['3', 20, 75],
  ['4', 75, 130],
];

const aids = [
  ...channelBuoys,
  ...litMark('BOYSAW', [-1.72, -0.72], { OBJNAM: 'Port Tern Fairway Buoy', BOYSHP: 4, COLOUR: '3,1', COLPAT: '2' }, 3, {
    LITCHR: 7,
    COLOUR: '1',
    SIGPER: 6,
  }),
  ...litMark(
    'BOYCAR',
    [0.1, -0.35],
    { OBJNAM: 'Sandpiper Bar South', BOYSHP: 4, CATCAM: 3, COLOUR: '6,2', COLPAT: '1' },
    14,
    { LITCHR: 25, SIGGRP: '(6)(1)', COLOUR: '1', SIGPER: 15 },
  ),
  ...litMark(
    'BOYISD',
    [-1.14, -2.6],
    { OBJNAM: 'Marigold Wreck Buoy', BOYSHP: 5, COLOUR: '2,3,2', COLPAT: '1' },
    4,
    flashing('1', 5, { SIGGRP: '(2)' }),
  ),
  point('BOYSPP', [4.1, -0.05], { OBJNAM: 'Mussel Farm Buoy', BOYSHP: 3, COLOUR: '6' }),
  point('BCNLAT', [1.85, -0.82], { OBJNAM: 'Petrel Cove Beacon 2', BCNSHP: 1, CATLAM: 1, COLOUR: '3' }),
  point('LIGHTS', [1.85, -0.82], flashing('3', 2.5, { HEIGHT: 6, VALNMR: 3 })),
  point('LNDMRK', SKUA, { OBJNAM: 'Skua Rock Light', CATLMK: '17', CONVIS: 1, FUNCTN: '33' }),
  ...skuaSectors.map(([colour, SECTR1, SECTR2]) =>
    point('LIGHTS', SKUA, flashing(colour, 10, { SIGGRP: '(2)', HEIGHT: 31, VALNMR: 15, SECTR1, SECTR2 })),
  ),
  ...[1.55, 1.8].flatMap((north, rear) => [
    point('BCNSPP', [-1.6, north], {
      OBJNAM: `Port Tern Range ${rear ? 'Rear' : 'Front'} Light`,
      BCNSHP: 3,
      CATSPM: '16',
      COLOUR: '1',
    }),
    point('LIGHTS', [-1.6, north], {
      LITCHR: rear ? 7 : 4,
      COLOUR: '3',
      SIGPER: rear ? 6 : undefined,
      HEIGHT: rear ? 24 : 12,
    }),
  ]),
  line(
    'NAVLNE',
    [
      [-1.6, 1.8],
      [-1.6, -1.2],
    ],
    { CATNAV: 3, ORIENT: 0 },
  ),
  line(
    'RECTRC',
    [
      [-1.6, 1],
      [-1.6, -1.2],
    ],
    { CATTRK: 1, ORIENT: 0 },
  ),
];

const dangers = [
  point('WRECKS', [-1.2, -2.6], { OBJNAM: 'Marigold', CATWRK: 2, VALSOU: 1.2, WATLEV: 3 }),
  point('WRECKS', [-3, -3.2], { CATWRK: 1, VALSOU: 24, WATLEV: 3 }),
  point('UWTROC', [-3.1, -1.25], { OBJNAM: 'The Chick', WATLEV: 4, VALSOU: -0.6 }),
  point('UWTROC', [-4.15, -1.7], { WATLEV: 5, VALSOU: 0 }),
  point('UWTROC', [4.2, 0.9], { WATLEV: 3 }),
  point('OBSTRN', [-2.5, -0.3], { VALSOU: 3.4, WATLEV: 3 }),
  area('OBSTRN', [circle([5.2, -0.9], 0.12)], { CATOBS: 6, WATLEV: 3 }),
];

const works = [
  area('BRIDGE', [rectangle(0.55, 2.39, 1.25, 2.41)], { OBJNAM: 'Tern Sound Bridge', CATBRG: '1', VERCLR: 12 }),
  line(
    'CBLOHD',
    [
      [0.55, 2.7],
      [1.25, 2.7],
    ],
    { VERCLR: 22 },
  ),
  line(
    'CBLSUB',
    [
      [2, 1.35],
      [2.6, 0.5],
      [3.1, -0.35],
    ],
    { CATCBL: 1 },
  ),
  line(
    'SLCONS',
    [
      [-2.25, 0.62],
      [-1.76, 0.55],
    ],
    { CATSLC: 1, OBJNAM: 'West Breakwater' },
  ),
  ...[0.95, 1.05, 1.15].map((north) =>
    line(
      'SLCONS',
      [
        [-2.15, north],
        [-1.85, north],
      ],
      { CATSLC: 4 },
    ),
  ),
  area('PONTON', [rectangle(-1.4, 1.1, -1.1, 1.108)]),
  point('HRBFAC', [-1.95, 1.1], { OBJNAM: 'Port Tern Marina', CATHAF: '5' }),
  point('MORFAC', [2.2, -1.15], { CATMOR: 7 }),
  area(
    'BUAARE',
    [
      [
        [-2.45, 1.35],
        [-2, 1.5],
        [-1.1, 1.5],
        [-0.9, 1.75],
        [-1.3, 2.1],
        [-2.3, 1.95],
      ],
    ],
    { OBJNAM: 'Port Tern' },
  ),
  point('LNDMRK', [-2.05, 1.7], { OBJNAM: 'St Brendan', CATLMK: '20', CONVIS: 1 }),
];

const zones = [
  area('ACHARE', [circle([2.08, -1.05], 0.16)], { OBJNAM: 'Petrel Cove Anchorage' }),
  area('ACHARE', [rectangle(-2.9, -0.15, -2.1, 0.2)], { OBJNAM: 'Tern Roads Anchorage' }),
  area('RESARE', [rectangle(4, 0.85, 5.3, 2)], { OBJNAM: 'Gannet Bird Reserve', CATREA: '5', RESTRN: '1,7' }),
  area('MARCUL', [rectangle(3.7, -0.2, 4.05, 0.05)], { CATMFA: 2 }),
  area('TSSLPT', [rectangle(-6.5, -4.5, 6.5, -3.9)], { ORIENT: 270 }),
  area('TSEZNE', [rectangle(-6.5, -4.8, 6.5, -4.5)]),
  area('TSSLPT', [rectangle(-6.5, -5.4, 6.5, -4.8)], { ORIENT: 90 }),
  ...[-3.9, -5.4].map((north) =>
    line('TSSBND', [
      [-6.5, north],
      [6.5, north],
    ]),
  ),
];

const landNames: [string, Spot][] = [
  ['Great Tern Island', [-2.6, 2.7]],
  ['Little Tern', [1.9, 2.6]],
  ['Petrel Island', [3.5, -1.3]],
  ['Gannet Island', [4.6, 1.4]],
  ['Pinhead Islet', [0.6, -2.2]],
];
const seaNames: [string, Spot][] = [
  ['Tern Roads', [-0.9, -1.2]],
  ['Sandpiper Bar', [0.1, 0.15]],
  ['Tern Sound', [0.95, 1.3]],
  ['Cod Bank', [-4.8, -2.6]],
  ['Petrel Cove', [1.6, -1.15]],
];
const seabeds: [string, Spot][] = [
  ['4', [2.05, -0.98]],
  ['1', [-2.6, 0]],
  ['9', [-4.7, -2.75]],
  ['4,17', [-0.3, -1.4]],
  ['7', [2.6, 0.2]],
];

export const MARK_FEATURES: SourceFeature[] = [
  ...aids,
  ...dangers,
  ...works,
  ...zones,
  ...landNames.map(([OBJNAM, at]) => point('LNDRGN', at, { OBJNAM })),
  ...seaNames.map(([OBJNAM, at]) => point('SEAARE', at, { OBJNAM, CATSEA: /Ba(nk|r)/.test(OBJNAM) ? 3 : undefined })),
  ...seabeds.map(([NATSUR, at]) => point('SBDARE', at, { NATSUR })),
];
