import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SaxesParser } from 'saxes';

import { InputError } from '../basics/inputError';
import { isValidPosition } from '../geo/sphere';
import type { Waypoint } from '../routes/route';

export type FileRoute = { name: string; points: Waypoint[] };

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
const coordinate = (text = ''): number => (text.trim() === '' ? NaN : Number(text));

export function readGpxRoutes(bytes: Uint8Array): FileRoute[] {
  const routes: FileRoute[] = [];
  const open: string[] = [];
  const parser = new SaxesParser();
  function addText(text: string): void {
    const route = routes[routes.length - 1];
    const where = open.slice(-2).join('/');
    if (where === 'rte/name') route.name += text;
    if (where === 'rtept/name' && route) route.points[route.points.length - 1].name += text;
  }
  parser.on('opentag', ({ name, attributes }) => {
    open.push(localName(name));
    if (localName(name) === 'rte') routes.push({ name: '', points: [] });
    if (localName(name) !== 'rtept') return;
    const point = { name: '', lat: coordinate(attributes.lat), lon: coordinate(attributes.lon) };
    if (!isValidPosition(point)) throw new InputError(`line ${parser.line}: the point has no valid position`);
    routes[routes.length - 1]?.points.push(point);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', (error) => {
    throw new InputError(`not well-formed XML: ${error.message}`);
  });
  parser.write(legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: 'utf-8' }))).close();
  return routes.filter((route) => route.points.length > 0);
}
