// Metro's hot reloading calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('pes', 'wasm');
// Expo finds the workspace's packages with fs.globSync, which Node 20 lacks; they would not be watched.
config.watchFolders = [path.join(__dirname, '../..')];

module.exports = config;
