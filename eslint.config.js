const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Only tests may import dev/.' };
const NODE_IMPORTS = { regex: '^node:', message: 'Node modules do not exist on the phone.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@expo)',
  message: 'Packages import neither React nor Expo.',
};
const SKIA_IMPORTS = { regex: '^@shopify/', message: 'Only packages/renderer imports Skia.' };
const DEVICE_IMPORTS = {
  regex: '^(expo-(?!font|status-bar)|react-native-webview)',
  message: 'Only src/services imports modules that do I/O; use Services.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
};
const PLATFORM_TEXT_IMPORT = {
  regex: '^react-native$',
  importNames: ['Text', 'Alert'],
  message: 'Use components/Text and components/Dialog.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NODE_IMPORTS, ...patterns] }],
    },
  };
}

function restrictPackageImports(packageName, allowedPackages, patterns = [SKIA_IMPORTS]) {
  const otherPackages = {
    regex: `^@tambour/(?!(${allowedPackages.join('|')})$)`,
    message: `packages/${packageName} may import: ${allowedPackages.join(', ') || 'nothing'}.`,
  };
  return restrictImports(
    [`packages/${packageName}/**`],
    [FRAMEWORK_IMPORTS, otherPackages, ...patterns],
  );
}

const pageZones = require('node:fs')
  .readdirSync(`${__dirname}/apps/mobile/src/pages`)
  .map((page) => ({
    target: `apps/mobile/src/pages/${page}`,
    from: 'apps/mobile/src/pages',
    except: [`./${page}`],
    message: 'A page never imports another page; move shared code to components/.',
  }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'apps/mobile/{ios,android}',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // A constant map and the union of its values share one name; tsc reports real redeclarations.
      '@typescript-eslint/no-redeclare': 'off',
      // tsc checks these, without parsing every imported module a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['apps/mobile/src/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'Buffer',
      ],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: pageZones }],
    },
  },
  restrictPackageImports('pattern', []),
  restrictPackageImports('formats', ['pattern', 'threads']),
  restrictPackageImports('hoops', ['pattern']),
  restrictPackageImports('threads', ['pattern']),
  restrictPackageImports('worksheet', ['pattern']),
  restrictPackageImports('renderer', ['pattern'], []),
  restrictImports(
    ['apps/mobile/src/**'],
    [DEVICE_IMPORTS, ICON_BARREL_IMPORT, PLATFORM_TEXT_IMPORT],
  ),
  restrictImports(['apps/mobile/src/components/Text.tsx'], []),
  restrictImports(['apps/mobile/src/services/**'], []),
]);
