import path from 'node:path';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { test as base } from '../support/fixtures';
import { emulateFontScale } from '../support/fontScale';
import { seedRestaurant, type Restaurant } from './restaurant';

const TRANSITION_DELAY_MS = 500;
const REPAINT_FRAME_COUNT = 4;

export interface Options {
  /** The system text size, as a multiple of the default. */
  fontScale: number;
}

interface CaptureOptions {
  /** A viewport height that shows more of a scrolling screen. */
  height?: number;
}

interface Fixtures {
  /** Writes screenshots/<light and dark>-<project>/<feature>-<name>.png. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
  restaurant: Restaurant;
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  for (let index = 0; index < REPAINT_FRAME_COUNT; index++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export const test = base.extend<Options & Fixtures>({
  fontScale: [1, { option: true }],
  page: async ({ fontScale, page }, use) => {
    await emulateFontScale(page, fontScale);
    await use(page);
  },
  restaurant: async ({ language }, use) => use(await seedRestaurant(language)),
  capture: ({ page }, use, { file, project }) =>
    use(async (name, { height } = {}) => {
      const fileName = `${path.basename(file, '.screenshots.ts')}-${name}.png`;
      const viewport = page.viewportSize()!;
      await page.setViewportSize({
        ...viewport,
        height: height ?? viewport.height,
      });
      // Sheets and charts animate from JavaScript, so there is no event to wait for.
      await page.waitForTimeout(TRANSITION_DELAY_MS);
      for (const colorScheme of ['light', 'dark'] as const) {
        const variant = `${colorScheme}-${project.name}`;
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: path.join(ROOT_DIRECTORY, 'screenshots', variant, fileName),
        });
      }
      await page.setViewportSize(viewport);
    }),
});

export { expect } from '../support/fixtures';
