import type { Job } from '../lib/basics/job';
import { nowMs } from './clock';

const SLICE_MS = 25;

export type JobOptions = { signal?: AbortSignal; onProgress?: (share: number) => void };

/** Runs long work in slices, so that touches and fixes are served between them. Resolves to null when cancelled. */
export async function runJob<Result>(
  job: Job<Result>,
  { signal, onProgress }: JobOptions = {},
): Promise<Result | null> {
  while (!signal?.aborted) {
    const sliceEndMs = nowMs() + SLICE_MS;
    let step = job.next();
    while (!step.done && nowMs() < sliceEndMs) step = job.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return null;
}
