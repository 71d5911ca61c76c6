// Metro's hot reloading calls Promise.withResolvers, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');
const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the phone app and the browser preview share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('pes');
  // Expo finds the workspace's packages with fs.globSync, which Node 20 lacks; they would not be watched.
  config.watchFolders = [__dirname];
  return config;
}

module.exports = { createMetroConfig };
