import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { SaxesParser } from 'saxes';

import { InputError } from '../basics/inputError';
import { isValidPosition } from '../geo/sphere';
import type { Waypoint } from '../routes/route';

export type FileRoute = { name: string; points: Waypoint[] };

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);
const DECIMAL = /^\s*[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?\s*$/i;
const coordinate = (text = ''): number => (DECIMAL.test(text) ? Number(text) : NaN);

export function readGpxRoutes(bytes: Uint8Array): FileRoute[] {
  if (bytes.length === 0) throw new InputError('the file is empty');
  const routes: FileRoute[] = [];
  const open: string[] = [];
  const parser = new SaxesParser();
  function addText(text: string): void {
    const route = routes[routes.length - 1];
    const where = open.join('/');
    if (where === 'gpx/rte/name') route.name += text;
    if (where === 'gpx/rte/rtept/name') route.points[route.points.length - 1].name += text;
  }
  parser.on('opentag', ({ name, attributes }) => {
    open.push(localName(name));
    // The whole path is matched, since extensions reuse GPX's element names.
    const where = open.join('/');
    if (where === 'gpx/rte') routes.push({ name: '', points: [] });
    if (where !== 'gpx/rte/rtept') return;
    const point = { name: '', lat: coordinate(attributes.lat), lon: coordinate(attributes.lon) };
    if (!isValidPosition(point))
      throw new InputError(
        `line ${parser.line}: lat="${attributes.lat ?? ''}" lon="${attributes.lon ?? ''}" is not a position in decimal degrees`,
      );
    routes[routes.length - 1].points.push(point);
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
