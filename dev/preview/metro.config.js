// Metro's hot reloading calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pes', 'wasm');

module.exports = config;
