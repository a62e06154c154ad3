import { join } from 'node:path';

export const PROJECT_DIR = join(__dirname, '..');
export const CACHE_DIR = join(PROJECT_DIR, '.cache');
export const GENERATED_ASSETS_DIR = join(PROJECT_DIR, 'assets', 'generated');
/** Real charts, logs and tables for tests and benchmarks. They are never committed. */
export const TEST_DATA_DIR = process.env.MARINE_TEST_DATA ?? join(PROJECT_DIR, '..', 'shared', 'data');
