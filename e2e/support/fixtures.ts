import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n, resolveLanguage, type Language } from '../../src/i18n';
import { AppPage } from './AppPage';
import { getRunUrl } from './environment';
import { Owner, type ProfileFields } from './Owner';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Fixtures {
  app: AppPage;
  /** Creates a user who has finished onboarding, in the device's language. */
  createOwner(profile?: ProfileFields): Promise<Owner>;
  language: Language;
  /** Translates into the device's language. */
  t: TFunction;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
  contextOptions: ({ contextOptions }, use) =>
    use({ ...contextOptions, baseURL: getRunUrl('E2E_PREVIEW_URL') }),
  app: ({ page }, use) => use(new AppPage(page)),
  language: ({ locale }, use) => use(resolveLanguage([locale ?? 'en'])),
  t: ({ language }, use) => use(i18n.getFixedT(language)),
  createOwner: ({ language }, use) =>
    use(async profile => {
      const owner = await Owner.signIn();
      await owner.finishOnboarding({ language, ...profile });
      return owner;
    }),
});

export { expect };
