import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a maker of empty folders, which are removed after the file's tests. */
export function scratchFolders() {
  const made: string[] = [];
  afterAll(() => made.forEach((dir) => rmSync(dir, { recursive: true })));
  return () => {
    made.push(mkdtempSync(join(tmpdir(), 'marine-')));
    return made[made.length - 1];
  };
}
