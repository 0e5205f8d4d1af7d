// Exports the production Hermes bundles, prints what fills them, and fails on a release rule.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { listViolations } from './bundles/bundleRules';
import { type Platform, readExport } from './bundles/readExport';

const PLATFORMS: Platform[] = ['ios', 'android'];
const OUTPUT_DIRECTORY = '.cache/bundles';
const SOURCE_MAP_DIRECTORY = '.cache/bundles-source-maps';
const METRO_CACHE_DIRECTORY = resolve('.cache/bundles-metro');
const REPORTED_PACKAGE_COUNT = 12;

function exportBundles(options: string[]): void {
  mkdirSync(METRO_CACHE_DIRECTORY, { recursive: true });
  execFileSync('npx', ['expo', 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://otklik.example.org',
      // Metro caches modules with that address inlined, so no real build may share the cache.
      TMPDIR: METRO_CACHE_DIRECTORY,
    },
  });
}

function checkBundle(platform: Platform): void {
  const bundle = readExport(OUTPUT_DIRECTORY, SOURCE_MAP_DIRECTORY, platform);
  console.log(
    `${platform}: ${(bundle.sizeBytes / 1024 ** 2).toFixed(2)} MB (${bundle.sizeBytes} bytes)`,
  );
  const packages = [...bundle.bytesByPackage].sort((left, right) => right[1] - left[1]);
  for (const [name, sizeBytes] of packages.slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`${String(Math.round(sizeBytes / 1024)).padStart(7)} KB  ${name}`);
  }
  for (const violation of listViolations(bundle)) {
    console.error(`error: ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}

// A source map takes the debug information out of a bundle, so size is measured without one.
exportBundles(['--output-dir', OUTPUT_DIRECTORY, '--dump-assetmap']);
exportBundles(['--output-dir', SOURCE_MAP_DIRECTORY, '--source-maps']);
PLATFORMS.forEach(checkBundle);
