/**
 * Regenerates server/openapi.json and the app's files that derive from it.
 * With --check, exits 1 if a file was stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';
import prettier from 'prettier';

import { extractInputLimits } from './inputLimits';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const SCHEMA_PATH = path.join(ROOT_DIRECTORY, 'src/api/schema.d.ts');
const LIMITS_PATH = path.join(ROOT_DIRECTORY, 'src/api/limits.ts');
const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

function readIfPresent(filePath: string): string | null {
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : null;
}

async function writeSource(filePath: string, source: string): Promise<void> {
  const options = await prettier.resolveConfig(filePath);
  writeFileSync(
    filePath,
    await prettier.format(HEADER + source, { ...options, filepath: filePath }),
  );
}

async function generateFiles(): Promise<void> {
  execFileSync(PYTHON_PATH, ['-m', 'dev.export_openapi'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  const json = readFileSync(OPENAPI_PATH, 'utf8');
  const types = await openapiTS(json, { defaultNonNullable: false });
  await writeSource(SCHEMA_PATH, astToString(types));
  const limits = JSON.stringify(extractInputLimits(JSON.parse(json)));
  await writeSource(LIMITS_PATH, `export const limits = ${limits} as const;`);
}

async function main(): Promise<void> {
  const filePaths = [OPENAPI_PATH, SCHEMA_PATH, LIMITS_PATH];
  const previousContents = filePaths.map(readIfPresent);
  await generateFiles();
  const stalePaths = filePaths.filter(
    (filePath, index) => readIfPresent(filePath) !== previousContents[index],
  );
  if (process.argv.includes('--check') && stalePaths.length > 0) {
    console.error(
      `Stale generated files, now regenerated; commit them:\n${stalePaths.join('\n')}`,
    );
    process.exitCode = 1;
  }
}

void main();
