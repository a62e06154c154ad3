import { execFileSync } from 'node:child_process';

import { PROJECT_DIR } from '../../tools/paths';

export default function buildApp() {
  const script = "require('./tools/webBuild.ts').buildWebApp()";
  execFileSync(process.execPath, ['-r', './bin/typescript.cjs', '-e', script], { cwd: PROJECT_DIR, stdio: 'inherit' });
}
