import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';

const READY_PREFIX = 'CASHVANE_READY ';

export interface StackAddresses {
  api_url: string;
  bank_url: string;
  demo_email: string | null;
}

export interface ServerStack {
  process: ChildProcess;
  /** Resolves to null if the stack exits first; it prints the cause itself. */
  ready: Promise<StackAddresses | null>;
}

/** Starts the API, worker, scheduler and fake bank. `args` go to `python -m dev.stack`. */
export function startServerStack(args: string[], log: Writable): ServerStack {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      'server/.venv is missing; run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock',
    );
  }
  const child = spawn(PYTHON_PATH, ['-m', 'dev.stack', ...args], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stderr.pipe(log, { end: false });
  const ready = new Promise<StackAddresses | null>(resolve => {
    createInterface(child.stdout).on('line', line => {
      if (line.startsWith(READY_PREFIX)) {
        resolve(JSON.parse(line.slice(READY_PREFIX.length)));
      } else {
        log.write(`${line}\n`);
      }
    });
    child.on('close', () => resolve(null));
  });
  return { process: child, ready };
}
