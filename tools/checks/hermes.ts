import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { runOnHermes } from '../hermes/runOnHermes';
import { PROJECT_DIR } from '../paths';

// Runs the tests of src/lib under `hermes -O`. Those named *.node.test.ts need files or other programs, and stay on Node.
const filter = process.argv[2] ?? '';
const testFiles = readdirSync(join(PROJECT_DIR, 'tests', 'lib'), { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.test.ts') && !file.endsWith('.node.test.ts') && file.includes(filter),
);
const imports = testFiles.map((file) => `import ${JSON.stringify(`./tests/lib/${file}`)};`).join('\n');
const results = runOnHermes<{ title: string; failure?: string }>(
  `import { runTests } from './tests/support/hermesHarness';\n${imports}\nrunTests();`,
);
const failures = results.filter(({ failure }) => failure);
for (const { title, failure } of failures) console.log(`✕ ${title}\n  ${failure}`);
console.log(`Hermes: ${results.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 || results.length === 0 ? 1 : 0;
