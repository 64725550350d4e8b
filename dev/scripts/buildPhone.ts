/** Builds what needs no platform SDK: release bundles, Hermes bytecode and codegen. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/phone');
const UNSHIPPED_PATHS = ['dev/', 'e2e/', 'node_modules/react-native-web/'];
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertOnlyShippedSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const relativePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );
  if (!relativePaths.includes('src/app/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list src/app/App.tsx.`);
  }
  const unshippedPaths = relativePaths.filter(relativePath =>
    UNSHIPPED_PATHS.some(prefix => relativePath.startsWith(prefix)),
  );
  if (unshippedPaths.length > 0) {
    throw new Error(
      `The release bundle contains ${unshippedPaths.join(', ')}.`,
    );
  }
}

function buildPlatform(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  console.log(`${platform}: bundling`);
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  ]);
  assertOnlyShippedSources(sourceMapPath);

  runCommand(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);

  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(directory, 'codegen')}`,
  ]);
  console.log(`${platform}: codegen passed`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
PLATFORMS.forEach(buildPlatform);
