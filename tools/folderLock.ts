import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { CACHE_DIR } from './paths';

const LOCKS_DIR = join(CACHE_DIR, 'locks');
const RETRY_MS = 200;
/** A lock is empty only between its creation and the write of its owner's id. */
const UNSIGNED_MS = 5000;

const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

function isAbandoned(lockPath: string): boolean {
  try {
    const owner = Number(readFileSync(lockPath, 'utf8'));
    if (!owner) return Date.now() - statSync(lockPath).mtimeMs > UNSIGNED_MS;
    // Signal 0 only asks whether the process exists.
    process.kill(owner, 0);
    return false;
  } catch (error) {
    return codeOf(error) === 'ESRCH';
  }
}

function tryLock(lockPath: string): boolean {
  try {
    writeFileSync(lockPath, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') throw error;
    if (isAbandoned(lockPath)) rmSync(lockPath, { force: true });
    return false;
  }
}

/** Runs `work` while no other process works on `dir`. The lock of a process that died is taken over. */
export async function withFolderLock(dir: string, work: () => Promise<void>): Promise<void> {
  const lockPath = join(LOCKS_DIR, createHash('sha256').update(resolve(dir)).digest('hex').slice(0, 12));
  mkdirSync(LOCKS_DIR, { recursive: true });
  while (!tryLock(lockPath)) await sleep(RETRY_MS);
  try {
    await work();
  } finally {
    rmSync(lockPath, { force: true });
  }
}
