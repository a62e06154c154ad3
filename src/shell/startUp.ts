import { bundle } from '../services/bundle/bundle';
import { readBundledFile } from '../services/bundle/deviceBundle';
import { database } from '../services/database/database';
import { openExpoSqlite } from '../services/database/expoSqlite';
import { openDatabase } from '../services/database/migrations';
import { deviceFiles } from '../services/files/deviceFiles';
import { files } from '../services/files/files';
import { AREAS } from './areas';
import { startAreas } from './lifecycle';

let starting: Promise<void> | null = null;

async function start(): Promise<void> {
  files.provide(deviceFiles);
  bundle.provide(readBundledFile);
  for (const area of AREAS) area.provideServices?.();
  database.provide(await openDatabase(await openExpoSqlite()));
  await startAreas(AREAS);
}

/** Starts the app's logic once, for the screen and the background task alike. After a failure it can be called again. */
export function startUp(): Promise<void> {
  return (starting ??= start().catch((error: unknown) => {
    starting = null;
    throw error;
  }));
}
