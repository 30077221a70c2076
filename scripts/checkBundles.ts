// Reads the Android and iOS exports in dist/, prints their sizes, and fails if one includes tooling.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sum } from '@/utils/number';

const OUTPUT_DIRECTORY = 'dist';
const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE = /^\/(dev|test|e2e|scripts|content\/evidence)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const sizes = fileNames.map((fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size);
  return `${(sum(sizes) / 1e6).toFixed(2)} MB`;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}; its path format has changed`,
    );
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`The ${platform} bundle includes tooling: ${toolingSources.join(', ')}`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bytecode ${formatTotalSize([bundle])}, assets ${assetSize}`);
}

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);
for (const [platform, files] of Object.entries(fileMetadata)) checkPlatform(platform, files);
