import { readFileSync } from 'node:fs';

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

const NON_PRODUCTION_SOURCE = /^\/(dev|scripts|tests|node_modules\/dev-entry)\//;

function readExportedJson<Value>(fileName: string): Value {
  return JSON.parse(readFileSync(`dist/${fileName}`, 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(
  readExportedJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this check, a change in the format of the paths would make the next one pass trivially.
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map does not list /index.ts`);

  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains non-production modules: ${forbiddenSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
