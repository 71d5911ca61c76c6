import plist from '@expo/plist';
import { COLOR_SIDECAR_EXTENSIONS, listFormats } from '@tambour/formats';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'config', 'assets/images', 'src/theme'];
const PREBUILD_TIMEOUT_MS = 600_000;
const EXTENSIONS = [
  ...listFormats().flatMap((format) => format.extensions),
  ...COLOR_SIDECAR_EXTENSIONS,
];

let projectDirectory;

// Prebuild edits package.json and creates ios/ and android/, so it runs on a copy of the app.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'tambour-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, input), getPath(input), { recursive: true });
  }
  symlinkSync(path.join(APP_DIRECTORY, '../../node_modules'), getPath('node_modules'), 'junction');
  runExpo(['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

function getPath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function runExpo(commandArguments, environment = {}) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
}

const readText = (relativePath) => readFileSync(getPath(relativePath), 'utf8');
const readPlist = (name) => plist.parse(readText(`ios/Tambour/${name}`));

async function readManifest(sourceSet = 'main') {
  const manifestPath = getPath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

/** Maps each permission's short name to its merge rule. */
async function readPermissions(sourceSet) {
  const permissions = (await readManifest(sourceSet))['uses-permission'];
  return Object.fromEntries(
    permissions.map(({ $ }) => [$['android:name'].split('.').pop(), $['tools:node'] ?? 'merge']),
  );
}

async function listFilterValues(action, attribute) {
  const [mainActivity] = (await readManifest()).application[0].activity;
  return mainActivity['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data.flatMap(({ $ }) => $[`android:${attribute}`] ?? []));
}

test('the production profile is refused without the Rate and Feedback URLs', () => {
  const environment = {
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_RATE_URL: '',
    EXPO_PUBLIC_FEEDBACK_URL: '',
  };

  expect(() => runExpo(['config'], environment)).toThrow(
    /EXPO_PUBLIC_RATE_URL and EXPO_PUBLIC_FEEDBACK_URL/,
  );
});

describe('iOS', () => {
  test('"Open in" covers every extension in the registry', () => {
    const { CFBundleDocumentTypes, UTImportedTypeDeclarations } = readPlist('Info.plist');
    const openedExtensions = UTImportedTypeDeclarations.filter((type) =>
      CFBundleDocumentTypes[0].LSItemContentTypes.includes(type.UTTypeIdentifier),
    ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);

    expect(openedExtensions).toEqual(EXTENSIONS);
  });

  test('"Open in" covers ZIP archives', () => {
    const [documentType] = readPlist('Info.plist').CFBundleDocumentTypes;

    expect(documentType.LSItemContentTypes).toContain('public.zip-archive');
  });

  test('type identifiers hold only legal characters', () => {
    for (const type of readPlist('Info.plist').UTImportedTypeDeclarations) {
      expect(type.UTTypeIdentifier).toMatch(/^[a-z0-9.-]+$/i);
    }
  });

  test('files arrive as copies', () => {
    expect(readPlist('Info.plist').LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the app asks for no permission', () => {
    const keys = Object.keys(readPlist('Info.plist'));

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('the app runs on iPhone and iPad in every orientation', () => {
    const infoPlist = readPlist('Info.plist');

    expect(readText('ios/Tambour.xcodeproj/project.pbxproj')).toMatch(/DEVICE_FAMILY = "1,2"/);
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    'expo-file-system/ios',
    'expo-localization/ios',
    'react-native/React/Resources',
    'react-native/ReactCommon/react/timing',
  ])('the privacy manifest covers the APIs that %s declares', (directory) => {
    const listCategories = (manifest) =>
      manifest.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType);
    const libraryManifest = plist.parse(
      readText(`node_modules/${directory}/PrivacyInfo.xcprivacy`),
    );

    expect(listCategories(readPlist('PrivacyInfo.xcprivacy'))).toEqual(
      expect.arrayContaining(listCategories(libraryManifest)),
    );
  });

  test('over-the-air updates are off', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});

describe('Android', () => {
  test('a release keeps only the vibration permission', async () => {
    expect(await readPermissions('main')).toEqual({
      VIBRATE: 'merge',
      INTERNET: 'remove',
      READ_EXTERNAL_STORAGE: 'remove',
      WRITE_EXTERNAL_STORAGE: 'remove',
      SYSTEM_ALERT_WINDOW: 'remove',
    });
    expect(readdirSync(getPath('android/app/src'))).not.toContain('release');
  });

  test.each(['debug', 'debugOptimized'])('a %s build keeps INTERNET', async (buildType) => {
    expect(await readPermissions(buildType)).toMatchObject({ INTERNET: 'replace' });
  });

  test('backup is off', async () => {
    expect((await readManifest()).application[0].$['android:allowBackup']).toBe('false');
  });

  test('over-the-air updates are off', async () => {
    expect((await readManifest()).application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
    '%s accepts binary and ZIP files',
    async (action) => {
      expect(await listFilterValues(action, 'mimeType')).toEqual(
        expect.arrayContaining(['application/octet-stream', 'application/zip']),
      );
    },
  );

  test('VIEW covers every extension in the registry, in both letter cases', async () => {
    const spellings = EXTENSIONS.flatMap((extension) => [extension, extension.toUpperCase()]);

    expect(await listFilterValues('VIEW', 'pathPattern')).toEqual(
      expect.arrayContaining(spellings.map((text) => String.raw`.*\\.` + text)),
    );
  });

  test('VIEW accepts content URIs only', async () => {
    expect(await listFilterValues('VIEW', 'scheme')).toEqual(['content', 'content']);
  });

  test('the adaptive icon has the accent background and a monochrome layer', () => {
    const resources = 'android/app/src/main/res';

    expect(readText(`${resources}/values/colors.xml`)).toContain('"iconBackground">#35418F');
    expect(readText(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test.each([
    ['values', '#FAF7F2'],
    ['values-night', '#151419'],
  ])('the splash screen in %s has the background %s', (directory, hex) => {
    expect(readText(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
      `"splashscreen_background">${hex}`,
    );
  });
});
