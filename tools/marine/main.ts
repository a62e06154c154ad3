import { Command, CommanderError } from 'commander';

import { InputError } from '../../src/lib/basics/inputError';
import { addChartReadingVerbs } from './verbs/chartReading';
import { addGuideVerb } from './verbs/guide';
import { addPublishingVerbs } from './verbs/publishing';
import { addStartVerb } from './verbs/start';

const EXIT_BAD_INPUT = 2;

// Each verb imports its code when it runs, so that no verb waits for another's libraries.
const marine = new Command('marine')
  .description("Publish charts, and run the app's logic from outside.")
  .exitOverride();
addStartVerb(marine);
const charts = marine.command('charts').description('build, serve and read chart files');
addPublishingVerbs(charts);
addChartReadingVerbs(charts);
addGuideVerb(marine);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

marine.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : EXIT_BAD_INPUT);
  console.error(error instanceof InputError ? `marine: ${error.message}` : error);
  // Answers still waiting in the pipe go out first.
  process.stdout.write('', () => process.exit(EXIT_BAD_INPUT));
});
