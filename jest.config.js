const esModules = 'pbf|uuid|@exodus|encoding-sniffer|clipper2-ts|d3-.*|internmap|make-plural|magvar';
const phoneModules = '(jest-)?react-native.*|@react-native.*|expo.*|@expo.*|@react-navigation|@shopify';
const transformIgnorePatterns = [`/node_modules/(?!(${esModules}|${phoneModules})/)`];

// Clock changes are tested in a known zone.
process.env.TZ = 'Europe/London';

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      // Pure logic and tools, on plain Node.
      displayName: 'node',
      testMatch: ['<rootDir>/tests/(lib|map|theme|tools)/**/*.test.ts'],
      transform: { '\\.(ts|m?js)$': '<rootDir>/tests/support/esbuildTransform.js' },
      transformIgnorePatterns,
      modulePathIgnorePatterns: ['<rootDir>/.cache'],
    },
    {
      // Stores, services and screens, with React Native's own stand-ins for native modules.
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/(i18n|services|store|ui|features|screens|shell)/**/*.test.ts?(x)'],
      setupFiles: ['<rootDir>/tests/support/appSetup.js'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: { '\\.(pack|wav)$': '<rootDir>/tests/support/assetModule.js' },
      transformIgnorePatterns,
      modulePathIgnorePatterns: ['<rootDir>/.cache'],
    },
  ],
};
