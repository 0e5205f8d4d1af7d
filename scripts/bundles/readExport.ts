import { readFileSync, statSync } from 'node:fs';
import { SourceMap, type SourceMapPayload } from 'node:module';
import { basename, join } from 'node:path';

import type { Bundle } from './bundleRules';

export type Platform = 'ios' | 'android';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, PlatformMetadata>;
}

type AssetMap = Record<string, { name: string; fileHashes: string[] }>;

interface ExportedBundle extends Bundle {
  /** Function bytecode only: strings and tables are shared, and belong to no package. */
  bytesByPackage: Map<string, number>;
}

const FONT_EXTENSIONS = ['ttf', 'otf'];
const SAMPLE_STEP_BYTES = 64;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function getPackageName(sourcePath: string): string {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? '(app)';
}

/** A Hermes source map has one line, whose columns are bytecode offsets. */
function measurePackages(sourceMap: SourceMap): Map<string, number> {
  const bytesByPackage = new Map<string, number>();
  const lastEntry = sourceMap.findEntry(0, Number.MAX_SAFE_INTEGER);
  const endOffset = 'generatedColumn' in lastEntry ? lastEntry.generatedColumn : 0;
  let packageName = '(app)';
  for (let offset = 0; offset < endOffset; offset += SAMPLE_STEP_BYTES) {
    const entry = sourceMap.findEntry(0, offset);
    // Generated code has no source, and counts towards the package before it.
    if ('originalSource' in entry && entry.originalSource) {
      packageName = getPackageName(entry.originalSource);
    }
    bytesByPackage.set(packageName, (bytesByPackage.get(packageName) ?? 0) + SAMPLE_STEP_BYTES);
  }
  return bytesByPackage;
}

function readMetadata(directory: string, platform: Platform): PlatformMetadata {
  return readJson<ExportMetadata>(join(directory, 'metadata.json')).fileMetadata[platform];
}

/** Reads two outputs of `expo export`: one with `--dump-assetmap`, one with `--source-maps`. */
export function readExport(
  outputDirectory: string,
  sourceMapDirectory: string,
  platform: Platform,
): ExportedBundle {
  const knownAssets = Object.values(readJson<AssetMap>(join(outputDirectory, 'assetmap.json')));
  const { bundle, assets } = readMetadata(outputDirectory, platform);
  const sourceMapName = `${readMetadata(sourceMapDirectory, platform).bundle}.map`;
  const sourceMapPayload = readJson<SourceMapPayload>(join(sourceMapDirectory, sourceMapName));
  return {
    sizeBytes: statSync(join(outputDirectory, bundle)).size,
    sourcePaths: sourceMapPayload.sources,
    fontNames: assets
      .filter(({ ext }) => FONT_EXTENSIONS.includes(ext))
      .map(({ path }) => basename(path))
      .map((hash) => knownAssets.find(({ fileHashes }) => fileHashes.includes(hash))?.name ?? hash),
    bytesByPackage: measurePackages(new SourceMap(sourceMapPayload)),
  };
}
