import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '../../src/i18n/languages';
import { BASE_CONFIG } from '../support/environment';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** One project per variant, named like `dark-zh-Hant-320`. */
export default defineConfig(BASE_CONFIG, {
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: COLOR_SCHEMES.flatMap(colorScheme =>
    LANGUAGES.flatMap(locale =>
      VIEWPORTS.map(viewport => ({
        name: `${colorScheme}-${locale}-${viewport.width}`,
        use: { colorScheme, locale, viewport },
      })),
    ),
  ),
});
