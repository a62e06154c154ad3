// Lets `require` load the project's TypeScript, in a checkout and in an installed package alike.
const { transformSync } = require('esbuild');
const { readFileSync } = require('node:fs');

require.extensions['.ts'] = (module, sourcefile) => {
  const options = { loader: 'ts', format: 'cjs', sourcefile, supported: { 'dynamic-import': false } };
  module._compile(transformSync(readFileSync(sourcefile, 'utf8'), options).code, sourcefile);
};
