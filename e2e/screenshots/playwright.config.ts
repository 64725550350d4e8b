import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '../../src/i18n/languages';
import { BASE_CONFIG } from '../support/environment';
import type { Options } from './fixtures';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

const DEFAULT_TEXT_PROJECTS = LANGUAGES.flatMap(locale =>
  [REGULAR_VIEWPORT, SMALL_VIEWPORT].map(viewport => ({
    name: `${locale}-${viewport.width}`,
    use: { locale, viewport },
  })),
);

// The worst case for each script: the narrowest phone, with text at 130%.
const LARGE_TEXT_PROJECTS = ['en', 'zh-Hant'].map(locale => ({
  name: `${locale}-large-text`,
  use: { locale, viewport: SMALL_VIEWPORT, fontScale: 1.3 },
}));

export default defineConfig<Options>(BASE_CONFIG, {
  testMatch: '*.screenshots.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [...DEFAULT_TEXT_PROJECTS, ...LARGE_TEXT_PROJECTS],
});
