import wantedByExpo from 'expo/bundledNativeModules.json';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { satisfies } from 'semver';

import { dependencies } from '../../package.json';
import { PROJECT_DIR } from '../paths';

// `expo install --check` needs the network; this asks the same question of the installed SDK.
for (const [name, range] of Object.entries<string>(wantedByExpo).filter(([module]) => module in dependencies)) {
  const { version } = JSON.parse(readFileSync(join(PROJECT_DIR, 'node_modules', name, 'package.json'), 'utf8'));
  if (satisfies(version, range)) continue;
  console.log(`${name} is ${version}, but Expo needs ${range}`);
  process.exitCode = 1;
}
