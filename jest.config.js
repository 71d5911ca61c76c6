const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'lucide-react-native',
  'react-error-boundary',
];

function createNativeProject(platform, testDirectories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`),
    testEnvironment: '<rootDir>/dev/jest/webAssemblyEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setupNativeModules.js'],
    transform: {
      '\\.(pes|ttf)$': '<rootDir>/dev/jest/assetPathTransformer.js',
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each test file loads the whole app, and a worker does not release it all afterwards.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,dev}/**/*.test.ts',
        '<rootDir>/apps/mobile/config/**/*.test.ts',
      ],
      testPathIgnorePatterns: ['/node_modules/', '/packages/renderer/'],
    },
    createNativeProject('ios', ['apps/mobile/src', 'packages/renderer']),
    createNativeProject('android', ['apps/mobile/src']),
  ],
};
