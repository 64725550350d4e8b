import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const SCRIPT_PATH = /\.(js|ts|tsx)$/;
const WORKLET_PACKAGE_PATH =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|victory-native|@gorhom|@shopify\/react-native-skia)\//;
const WORKLET_SYNTAX = /worklet|reanimated|gesture-handler/i;
const CACHE_DIRECTORY = path.join(
  import.meta.dirname,
  '../../node_modules/.cache/worklets',
  workletsPackage.version,
);

function canHoldWorklets(filename: string, source: string): boolean {
  return (
    SCRIPT_PATH.test(filename) &&
    (!filename.includes('node_modules') ||
      WORKLET_PACKAGE_PATH.test(filename)) &&
    WORKLET_SYNTAX.test(source)
  );
}

async function transformWorklets(
  filename: string,
  source: string,
): Promise<string> {
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? source;
}

/** Babel takes most of a build's time, so its output is cached by content. */
async function transformWithCache(
  filename: string,
  source: string,
): Promise<string> {
  const hash = createHash('sha256')
    .update(filename)
    .update(source)
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, hash);
  if (existsSync(cachePath)) {
    return readFile(cachePath, 'utf8');
  }
  const code = await transformWorklets(filename, source);
  // The rename is atomic, so a concurrent build never reads a partial file.
  const temporaryPath = `${cachePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, code);
  await rename(temporaryPath, cachePath);
  return code;
}

/** Applies the Babel plugin that Metro applies, so that animated styles track their shared values. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, id) {
      const filename = id.replace(/\?.*/, '');
      return canHoldWorklets(filename, source)
        ? { code: await transformWithCache(filename, source), map: null }
        : null;
    },
  };
}
