import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { test as base } from '../support/fixtures';

const TRANSITION_DELAY_MS = 500;

interface CaptureOptions {
  /** A viewport height that shows more of a scrolling screen. */
  height?: number;
}

interface Fixtures {
  /** Writes screenshots/<variant>/<feature>-<name>.png. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = base.extend<Fixtures>({
  capture: ({ page }, use, { file, project }) =>
    use(async (name, { height } = {}) => {
      const feature = path.basename(file, '.screenshots.ts');
      const viewport = page.viewportSize()!;
      await page.setViewportSize({
        ...viewport,
        height: height ?? viewport.height,
      });
      // Sheets and charts animate from JavaScript, so there is no event to wait for.
      await page.waitForTimeout(TRANSITION_DELAY_MS);
      await page.screenshot({
        path: path.join(
          ROOT_DIRECTORY,
          'screenshots',
          project.name,
          `${feature}-${name}.png`,
        ),
      });
      await page.setViewportSize(viewport);
    }),
});

export { expect } from '../support/fixtures';
