import { Presets, SingleBar } from 'cli-progress';

import type { ReportProgress } from './charts/build';

/** Shows a task's progress on standard error. */
export async function withProgressBar(title: string, task: (report: ReportProgress) => Promise<void>): Promise<void> {
  const bar = new SingleBar(
    { format: `${title} {bar} {percentage}% {step}`, noTTYOutput: true, barsize: 24 },
    Presets.shades_classic,
  );
  bar.start(100, 0, { step: '' });
  try {
    await task((share, step) => bar.update(Math.floor(share * 100), { step }));
  } finally {
    bar.stop();
  }
}
