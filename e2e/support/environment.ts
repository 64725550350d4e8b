import { execFileSync } from 'node:child_process';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

type UrlVariable = 'E2E_API_URL' | 'E2E_BANK_URL' | 'E2E_PREVIEW_URL';

// Workers inherit the variable, so they share the directory of their run.
process.env.E2E_RUN_ID ??= String(process.pid);
export const RUN_ID = process.env.E2E_RUN_ID;
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', RUN_ID);

/** Returns an address that globalSetup chose for this run. */
export function getRunUrl(name: UrlVariable): string {
  const url = process.env[name];
  if (url === undefined) {
    throw new Error(`${name} is not set; globalSetup has not run.`);
  }
  return url;
}

function findChromium(): string {
  const script =
    'command -v chromium || command -v chromium-browser || command -v google-chrome';
  try {
    return execFileSync('sh', ['-c', script], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH.',
    );
  }
}

export const BASE_CONFIG: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(RUN_DIRECTORY, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
};
