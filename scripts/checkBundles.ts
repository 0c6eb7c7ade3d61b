import assert from 'node:assert';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../mobile/dist');

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

// Fails if an exported phone bundle holds a module from dev/, and prints each bundle's size.
const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/?dev\/|\/react-native-web\//.test(source));
  assert(
    sources.some((source) => source.endsWith('mobile/src/App.tsx')),
    `The source map of ${platform} does not list mobile/src/App.tsx`,
  );
  assert.deepStrictEqual(devSources, [], `The ${platform} bundle contains development code`);
  const megabytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}
