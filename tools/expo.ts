import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIR } from './paths';

/** Runs Expo's command line with no network, and shows its output only when it fails. */
export async function runExpo(args: readonly string[], cwd = PROJECT_DIR): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], { cwd, env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${output}`);
}
