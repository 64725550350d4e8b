/** Starts the server stack, Metro and the browser preview. Arguments go to `python -m dev.stack`. */
import { spawn, type ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { createApiProxy } from '../preview/proxy';
import { ROOT_DIRECTORY, VITE_CONFIG_PATH } from './paths';
import { stopProcess } from './processes';
import { startServerStack, type StackAddresses } from './serverStack';

const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const METRO_URL = `http://localhost:${METRO_PORT}`;
const POLL_INTERVAL_MS = 500;

const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await Promise.all(children.map(stopProcess));
    process.exit(exitCode);
  }
}

function superviseProcess(child: ChildProcess): void {
  children.push(child);
  child.on('close', exitCode => stopAll(exitCode ?? 1));
}

function startMetro(): ChildProcess {
  return spawn(
    'node_modules/.bin/react-native',
    ['start', '--no-interactive', `--port=${METRO_PORT}`],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] },
  );
}

/** Metro prints a tall banner as it starts, so the addresses are printed after it. */
async function waitForMetro(): Promise<void> {
  while ((await fetch(`${METRO_URL}/status`).catch(() => null)) === null) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function startPreview(apiUrl: string): Promise<string | undefined> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: VITE_CONFIG_PATH,
    server: { proxy: createApiProxy(apiUrl) },
  });
  await server.listen();
  return server.resolvedUrls?.local[0];
}

function printAddresses(
  addresses: StackAddresses,
  previewUrl: string | undefined,
): void {
  console.log(`
Cashvane is running. Ctrl-C stops everything.

  Preview     ${previewUrl}
  API         ${addresses.api_url}
  Fake bank   ${addresses.bank_url}
  Metro       ${METRO_URL}
  Demo login  ${addresses.demo_email ?? 'none'} (any other address creates an account)

Sign-in codes appear here and in the preview.
`);
}

async function main(): Promise<void> {
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));
  const stack = startServerStack(process.argv.slice(2), process.stdout);
  superviseProcess(stack.process);
  const addresses = await stack.ready;
  if (addresses !== null) {
    superviseProcess(startMetro());
    const previewUrl = await startPreview(addresses.api_url);
    await waitForMetro();
    printAddresses(addresses, previewUrl);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  return stopAll(1);
});
