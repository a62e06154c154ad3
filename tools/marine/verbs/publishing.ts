import type { Command } from 'commander';

import { portArgument } from '../arguments';

export function addPublishingVerbs(charts: Command): void {
  charts
    .command('build')
    .description('turn S-57 cells into static chart files')
    .argument('<source...>', 'cells or folders of cells')
    .requiredOption('--out <dir>', 'where to write the chart files')
    .action(async (sources: string[], { out }: { out: string }) => {
      const { buildCharts } = await import('../../charts/build');
      const { withProgressBar } = await import('../../progressBar');
      await withProgressBar('Charts', (report) => buildCharts(sources, out, report));
    });

  charts
    .command('serve')
    .description('serve built charts over HTTP')
    .argument('<dir>', 'built charts')
    .option('--port <n>', 'port, or 0 for any free one', portArgument, 8090)
    .option('--host <host>', 'address to listen on', '127.0.0.1')
    .action(async (dir: string, { port, host }: { port: number; host: string }) => {
      const { assertChartDir } = await import('../../charts/openChartDir');
      const { serveFolders } = await import('../../serve');
      assertChartDir(dir);
      console.log((await serveFolders({ '/': dir }, port, host)).url);
    });
}
