jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Gesture Handler asks for the UI runtime, which does not exist under Jest.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

require('react-native-reanimated').setUpTests();

// Rendering runs on the CPU under Jest, and CI machines are slow.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// Thumbnails and renders finish in the background, outside any act() scope. Tests await them with findBy.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
