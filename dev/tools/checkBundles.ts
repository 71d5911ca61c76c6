/** Exports the phone bundles and fails if one holds development code. Arguments go to `expo export`. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findForbiddenModules, listSources } from './findForbiddenModules';

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');
const PLATFORMS = ['ios', 'android'];
/** Proves that the source map's paths have the form that `findForbiddenModules` expects. */
const EXPECTED_MODULE = '/apps/mobile/src/App.tsx';

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    // The Hermes compiler has no Linux Arm binary, and bytecode holds the same modules.
    '--no-bytecode',
    ...process.argv.slice(2),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundlePaths = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(bundleDirectory, name));
  const sources = bundlePaths.flatMap((bundlePath) =>
    listSources(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))),
  );
  if (!sources.includes(EXPECTED_MODULE)) {
    throw new Error(
      `The ${platform} source map does not list ${EXPECTED_MODULE}; its last source is ${sources.at(-1)}.`,
    );
  }

  const byteSize = bundlePaths.reduce((sum, bundlePath) => sum + statSync(bundlePath).size, 0);
  console.log(`${platform}: ${sources.length} modules, ${(byteSize / 1e6).toFixed(2)} MB`);
  for (const source of findForbiddenModules(sources)) {
    console.error(`${platform}: forbidden module ${source}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tambour-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
