// Prints the size of each bundle in dist/, and fails when one is too large or contains development code.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { listDevelopmentSources } from './developmentSources';

type PlatformName = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string; assets: { path: string }[] }>;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const MAX_BUNDLE_BYTES = 7_000_000;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as Content;
}

function formatTotalSize(filePaths: string[]): string {
  const sizes = filePaths.map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size);
  const totalBytes = sizes.reduce((total, size) => total + size, 0);
  return `${(totalBytes / 1_000_000).toFixed(2)} MB`;
}

function checkBundle(platform: PlatformName): void {
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = listDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
  const assetSize = formatTotalSize([...new Set(assets.map((asset) => asset.path))]);
  console.log(
    `${platform}: ${formatTotalSize([bundle])} bundle, ${assetSize} of assets, ` +
      `${sources.length} modules, none from dev/ or tests/`,
  );
  const bundleBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  if (bundleBytes >= MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${bundleBytes} bytes (limit ${MAX_BUNDLE_BYTES})`);
  }
}

checkBundle('ios');
checkBundle('android');
