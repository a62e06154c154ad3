import type { Command } from 'commander';

export function addGuideVerb(marine: Command): void {
  marine
    .command('guide')
    .description("navigate a file's route with the fixes on standard input")
    .argument('<file>', 'a file with a route')
    .action(async (file: string) => (await import('../guide')).guide(file));
}
