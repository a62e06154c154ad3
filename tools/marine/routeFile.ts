import { InputError } from '../../src/lib/basics/inputError';
import { readGpxRoutes, type FileRoute } from '../../src/lib/files/gpxRoutes';
import { readInputFile } from './io';

/** The first route of a file. */
export async function readRouteFile(path: string): Promise<FileRoute> {
  const [route] = readGpxRoutes(await readInputFile(path));
  if (!route) throw new InputError(`${path}: holds no route`);
  return route;
}
