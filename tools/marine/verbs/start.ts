import type { Command } from 'commander';

import { portArgument } from '../arguments';

export function addStartVerb(marine: Command): void {
  marine
    .command('start')
    .description('serve the browser build and its charts on loopback')
    .option('--port <n>', 'port, or 0 for any free one', portArgument, 8080)
    .option('--charts <source...>', 'real charts to offer beside the practice chart')
    .action(async ({ port, charts }: { port: number; charts?: string[] }) => {
      const { startApp } = await import('../../start');
      console.log((await startApp(port, charts)).url);
    });
}
