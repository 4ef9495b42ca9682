// Exports the iOS and Android bundles to dist/, then checks their sources and their size.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './paths';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_ANDROID_MEGABYTES = 8.5;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): void {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  // The Hermes compiler is not published for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
  const { status } = spawnSync('expo', ['export', ...options], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

function listDevSources({ bundle }: PlatformFiles): string[] {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`Source map of ${bundle} lacks "/index.ts"; expected project-relative paths`);
  }
  return sources.filter((source) => source.startsWith('/dev/'));
}

function measureMegabytes({ bundle, assets }: PlatformFiles): number {
  const relativePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const byteCounts = relativePaths.map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) / 1e6;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

exportBundles();

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);
for (const [platform, files] of Object.entries(fileMetadata)) {
  const megabytes = measureMegabytes(files);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of code and assets`);
  if (platform === 'android' && megabytes > MAX_ANDROID_MEGABYTES) {
    reportFailure(`The android export exceeds its limit of ${MAX_ANDROID_MEGABYTES} MB`);
  }
  for (const source of listDevSources(files)) {
    reportFailure(`The ${platform} bundle contains the development file ${source}`);
  }
}
