/** Exports both phone bundles to dist/, prints their sizes and fails on modules that must not ship. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findForbiddenModules } from './bundleRules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function exportBundles(): void {
  // Hermes ships no compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'inherit' },
  );
}

function readOutputJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform: Platform): void {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.tsx')) {
    throw new Error(`${bundle}.map lists no /index.tsx, so its paths cannot be checked`);
  }
  const assetsSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: code ${formatTotalSize([bundle])}, assets ${assetsSize}`);
  for (const modulePath of findForbiddenModules(sources)) {
    console.error(`${platform}: the bundle must not contain ${modulePath}`);
    process.exitCode = 1;
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
