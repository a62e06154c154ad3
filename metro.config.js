const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'pack');

config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname}/(.cache|test-results|reports)/`),
].flat();

module.exports = config;
