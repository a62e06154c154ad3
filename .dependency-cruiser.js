// Imports only go down this list. See docs/architecture.md.
const layers = ['shell', 'navigation', 'screens', 'features', 'ui', 'store', 'services', 'map', '(theme|i18n)', 'lib'];
const folders = (names) => `^src/(${names.join('|')})/`;

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    ...layers.slice(1).map((layer, above) => ({
      name: `${layer}-imports-only-down`,
      severity: 'error',
      from: { path: folders([layer]) },
      to: { path: folders(layers.slice(0, above + 1)) },
    })),
    {
      name: 'app-never-imports-tools',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^(tools|tests|e2e)/' },
    },
    {
      name: 'tools-import-from-map-down',
      severity: 'error',
      from: { path: '^tools/' },
      to: { path: folders(layers.slice(0, layers.indexOf('map'))) },
    },
    {
      name: 'lib-is-pure',
      severity: 'error',
      from: { path: '^src/lib/' },
      to: { path: 'node_modules/(react|expo|@expo|@shopify|zustand)' },
    },
    { name: 'app-has-no-node-modules', severity: 'error', from: { path: '^src/' }, to: { dependencyTypes: ['core'] } },
  ],
  options: { doNotFollow: { path: 'node_modules' }, tsPreCompilationDeps: true },
};
