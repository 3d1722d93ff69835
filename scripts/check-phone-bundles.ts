// Fails if an exported phone bundle holds any development code. The source maps list its files.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const PLATFORMS = ['android', 'ios'] as const;
const TOOLING = /^\/(dev|test|bench)\/|\/node_modules\/(@bakinama\/(dev|server)|msw)\//;
/** Finding this proves that the paths have the form that `TOOLING` expects. */
const REAL_DEVICES = '/src/device/expo/index.ts';

const exportMetadata = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMap = z.object({ sources: z.array(z.string()) });

const [folder = 'dist'] = process.argv.slice(2);

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(join(folder, path), 'utf8'));
}

const { fileMetadata } = exportMetadata.parse(readJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { sources } = sourceMap.parse(readJson(`${fileMetadata[platform].bundle}.map`));
  const problems = sources.filter((path) => TOOLING.test(path)).map((path) => `holds ${path}`);
  if (!sources.includes(REAL_DEVICES)) problems.push(`lacks ${REAL_DEVICES}`);

  for (const problem of problems) console.error(`The ${platform} bundle ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`The ${platform} bundle has ${sources.length} files and no development code`);
}
