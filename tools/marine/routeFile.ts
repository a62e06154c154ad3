import { InputError, messageOf } from '../../src/lib/basics/inputError';
import { readGpxRoutes, type FileRoute } from '../../src/lib/files/gpxRoutes';
import { readInputFile } from './io';

/** The first route of a file. */
export async function readRouteFile(path: string): Promise<FileRoute> {
  const bytes = await readInputFile(path);
  try {
    const [route] = readGpxRoutes(bytes);
    if (!route) throw new InputError('holds no route');
    return route;
  } catch (error) {
    throw new InputError(`${path}: ${messageOf(error)}`);
  }
}
