import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { PROJECT_DIR } from '../paths';

const BINARIES: Record<string, string> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const HERMES = join(dirname(require.resolve('hermes-engine-cli/package.json')), BINARIES[process.platform]);

function compile(source: string): string {
  const { outputFiles } = buildSync({
    stdin: { contents: `import './tools/hermes/prelude';\n${source}`, loader: 'ts', resolveDir: PROJECT_DIR },
    bundle: true,
    write: false,
    format: 'iife',
    target: 'es2020',
    // Packages resolve as Metro resolves them for a phone.
    platform: 'neutral',
    mainFields: ['react-native', 'module', 'main'],
    conditions: ['react-native'],
  });
  const presets = [['@react-native/babel-preset', { enableBabelRuntime: false, unstable_transformProfile: 'default' }]];
  return (
    transformSync(outputFiles[0].text, {
      presets,
      cwd: PROJECT_DIR,
      filename: 'bundle.js',
      babelrc: false,
      configFile: false,
      compact: true,
    })?.code ?? ''
  );
}

/**
 * Runs TypeScript on the phone's engine with its optimiser on, and returns the JSON values that it passes to `report`.
 * Imports are relative to the project's root. Hermes has no files, so `input` arrives as the global of that name:
 * send bytes as Latin-1 text, which `bytesOf` turns back.
 */
export function runOnHermes<Result>(source: string, input: unknown = null): Result[] {
  const dir = mkdtempSync(join(tmpdir(), 'marine-hermes-'));
  try {
    const script = join(dir, 'script.js');
    writeFileSync(script, `var input = JSON.parse(${JSON.stringify(JSON.stringify(input))});\n${compile(source)}`);
    const output = execFileSync(HERMES, ['-O', '-w', script], {
      encoding: 'utf8',
      maxBuffer: 1 << 30,
      env: { ...process.env, TZ: 'Europe/London' },
    });
    return output.split('\n').flatMap((line) => (line ? [JSON.parse(line)] : []));
  } finally {
    rmSync(dir, { recursive: true });
  }
}
