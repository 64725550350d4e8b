import { createWriteStream, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { finished } from 'node:stream/promises';

import { createApiProxy } from '../../dev/preview/proxy';
import { VITE_CONFIG_PATH } from '../../dev/scripts/paths';
import { stopProcess } from '../../dev/scripts/processes';
import { startServerStack } from '../../dev/scripts/serverStack';
import { RUN_DIRECTORY, RUN_ID } from './environment';

const BUILD_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');
const LOG_PATH = path.join(RUN_DIRECTORY, 'server.log');
const VITE_OPTIONS = {
  configFile: VITE_CONFIG_PATH,
  build: { outDir: BUILD_DIRECTORY, emptyOutDir: true },
  logLevel: 'error',
} as const;
const STACK_ARGS = [
  `--database-name=cashvane_e2e_${RUN_ID}`,
  '--drop-database',
  '--api-port=0',
  '--bank-port=0',
  '--institution-count=2',
  '--no-demo',
  '--no-scheduler',
];

/**
 * Gives the run its own database, ports and static build of the preview, so
 * that neither another run nor a later edit to the source affects it.
 */
export default async function setUpRun(): Promise<() => Promise<void>> {
  const vite = await import('vite');
  mkdirSync(RUN_DIRECTORY, { recursive: true });
  const log = createWriteStream(LOG_PATH);
  const stack = startServerStack(STACK_ARGS, log);

  try {
    const [addresses] = await Promise.all([
      stack.ready,
      vite.build(VITE_OPTIONS),
    ]);
    if (addresses === null) {
      await finished(log.end());
      throw new Error(readFileSync(LOG_PATH, 'utf8'));
    }
    const server = await vite.preview({
      ...VITE_OPTIONS,
      logLevel: 'silent',
      preview: {
        host: '127.0.0.1',
        port: 0,
        proxy: createApiProxy(addresses.api_url),
      },
    });
    process.env.E2E_API_URL = addresses.api_url;
    process.env.E2E_BANK_URL = addresses.bank_url;
    process.env.E2E_PREVIEW_URL = server.resolvedUrls?.local[0];

    return async function tearDownRun() {
      await Promise.all([server.close(), stopProcess(stack.process)]);
      rmSync(BUILD_DIRECTORY, { recursive: true });
    };
  } catch (error) {
    await stopProcess(stack.process);
    throw error;
  }
}
