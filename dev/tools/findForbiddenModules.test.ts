import { findForbiddenModules, listSources } from './findForbiddenModules';

test.each([
  '/dev/fakes/FakeFileStore.ts',
  '../../dev/preview/index.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/apps/mobile/node_modules/react-native-web/dist/index.js',
])('%s is forbidden', (source) => {
  expect(findForbiddenModules([source])).toEqual([source]);
});

test.each([
  '/apps/mobile/src/App.tsx',
  '/node_modules/react-native-webview/lib/WebView.js',
  '/node_modules/expo/src/dev/index.ts',
])('%s is allowed', (source) => {
  expect(findForbiddenModules([source])).toEqual([]);
});

test('an index map lists the sources of all its sections', () => {
  const sections = [{ map: { sources: ['/a.ts'] } }, { map: { sources: ['/b.ts'] } }];

  expect(listSources({ sections })).toEqual(['/a.ts', '/b.ts']);
});
