import { strToU8 } from 'fflate';

import { readGpxRoutes } from '../../../src/lib/files/gpxRoutes';

const BODY = `<gpx><rte><name>Île</name>
<rtept lat="42.35" lon="-70.95"><name>Bell &amp; <![CDATA[<light>]]></name></rtept>
<rtept lon=" 179.9 " lat="-17"/></rte></gpx>`;
const ROUTES = [
  {
    name: 'Île',
    points: [
      { name: 'Bell & <light>', lat: 42.35, lon: -70.95 },
      { name: '', lat: -17, lon: 179.9 },
    ],
  },
];
const codes = (text: string) => text.split('').map((letter) => letter.charCodeAt(0));

describe('the GPX route reader', () => {
  it.each<[string, Uint8Array]>([
    ['UTF-8', strToU8(BODY)],
    ['UTF-8 with a byte order mark', strToU8(`\ufeff${BODY}`)],
    ['declared Latin-1', new Uint8Array(codes(`<?xml version="1.0" encoding="ISO-8859-1"?>${BODY}`))],
    ['UTF-16', new Uint8Array([0xff, 0xfe, ...codes(BODY).flatMap((code) => [code, 0])])],
    ['prefixed elements', strToU8(BODY.replace(/<(\/?)(gpx|rtept|rte|name)\b/g, '<$1g:$2'))],
    ['past an empty route', strToU8(BODY.replace('<rte>', '<rte/><rte>'))],
    ['past extensions', strToU8(BODY.replace('</rte>', '<extensions><x:rtept lat="1" lon="1"/></extensions></rte>'))],
  ])('reads %s', (_, bytes) => expect(readGpxRoutes(bytes)).toEqual(ROUTES));

  it.each(['91', '42,35', '', '0x10'])('names the line and value of latitude "%s"', (lat) =>
    expect(() => readGpxRoutes(strToU8(BODY.replace('42.35', lat)))).toThrow(`line 2: lat="${lat}"`),
  );

  it('refuses a file that is cut short or empty', () => {
    expect(() => readGpxRoutes(strToU8(BODY.replace('</rte></gpx>', '')))).toThrow('not well-formed');
    expect(() => readGpxRoutes(new Uint8Array(0))).toThrow('empty');
  });
});
