import { Option, type Command } from 'commander';

import type { LatLon } from '../../../src/lib/geo/sphere';
import { THEME_NAMES, type ThemeName } from '../../../src/theme/palettes';
import { numberBetween, positionArgument } from '../arguments';

type RenderOptions = { at: LatLon; zoom: number; theme: ThemeName; width: number; height: number; out: string };

export function addChartReadingVerbs(charts: Command): void {
  charts
    .command('inspect')
    .description('say what is at each {"lat","lon"} line of standard input')
    .argument('<dir>', 'built charts')
    .action(async (dir: string) => {
      const { inspectPosition } = await import('../../../src/lib/chart/inspect');
      const { openChartDir } = await import('../../charts/openChartDir');
      const { positionLineSchema, printJson, readJsonLines } = await import('../io');
      const chartSet = await openChartDir(dir);
      for await (const position of readJsonLines(positionLineSchema))
        printJson(await inspectPosition(chartSet, position));
    });

  charts
    .command('render')
    .description('paint the chart as the app does')
    .argument('<dir>', 'built charts')
    .requiredOption('--at <lat,lon>', 'centre', positionArgument)
    .requiredOption('--zoom <z>', 'zoom', numberBetween(0, 19))
    .addOption(new Option('--theme <theme>').choices(THEME_NAMES).default('light'))
    .option('--width <px>', 'width', numberBetween(16, 4096), 1024)
    .option('--height <px>', 'height', numberBetween(16, 4096), 768)
    .requiredOption('--out <file>', 'the PNG to write')
    .action(async (dir: string, options: RenderOptions) => {
      const { openChartDir } = await import('../../charts/openChartDir');
      const { renderChartPng } = await import('../../charts/render');
      const { writeOutputFile } = await import('../io');
      await writeOutputFile(options.out, await renderChartPng(await openChartDir(dir), options));
    });
}
