/**
 * Long work that pauses every few milliseconds by yielding its progress, from 0 to 1.
 * The app runs it in slices, so that MOB still answers and the work can be cancelled.
 */
export type Job<Result> = Generator<number, Result, void>;

/** Runs a job without pausing, for the command line and tests. */
export function finishJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}
