import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, test } from './fixtures';

type Step = (page: Page, t: TFunction) => Promise<void>;

function pressTestId(testId: string): Step {
  return page => page.getByTestId(testId).first().click();
}

function pressButton(getName: (t: TFunction) => string): Step {
  return (page, t) =>
    page
      .getByRole('button', { name: getName(t) })
      .last()
      .click();
}

const openProfile = pressTestId('tab-Profile');
const openForecast = pressButton(t => t('forecast.entry.title'));
const openCategories = pressButton(t => t('profile.categories'));

/** Each data screen, by the endpoint that it loads, with the steps to it from Home. */
const STEPS_BY_ENDPOINT: Record<string, Step[]> = {
  home: [],
  transactions: [pressTestId('tab-Transactions')],
  review: [pressTestId('tab-Review')],
  analysis: [pressTestId('tab-Analysis')],
  profile: [openProfile],
  accounts: [pressTestId('cash-on-hand')],
  'credit-cards': [pressButton(t => t('home.cardsOwed'))],
  runway: [pressTestId('runway-card')],
  forecast: [openForecast],
  'recurring-items': [
    openForecast,
    pressButton(t => t('forecast.recurring.title')),
  ],
  categories: [openProfile, openCategories],
  rules: [
    openProfile,
    openCategories,
    pressButton(t => t('categories.rules.summary')),
  ],
};

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { code: 'internal_error' } });
}

for (const [endpoint, steps] of Object.entries(STEPS_BY_ENDPOINT)) {
  test(endpoint, async ({ app, capture, context, page, restaurant, t }) => {
    const getText = (text: string) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).first();
    const isEndpoint = (url: URL) => url.pathname === `/api/${endpoint}`;
    const heldRoutes: Route[] = [];
    await page.route(isEndpoint, route => heldRoutes.push(route));
    await app.launch(restaurant.owner);
    for (const step of steps) {
      await step(page, t);
    }
    await capture(`${endpoint}-loading`);

    await page.route(isEndpoint, failRequest);
    await Promise.all(heldRoutes.map(failRequest));
    await expect(getText(t('common.loadFailed'))).toBeVisible();
    await capture(`${endpoint}-error`);

    await context.setOffline(true);
    await expect(getText(t('common.offline.title'))).toBeVisible();
    await capture(`${endpoint}-offline-uncached`);

    await page.unrouteAll();
    await context.setOffline(false);
    await expect(getText(t('common.offline.title'))).toBeHidden();
    const skeleton = page
      .getByRole('progressbar', { name: t('common.loading') })
      .filter({ visible: true });
    await expect(skeleton.first()).not.toBeInViewport();
    await context.setOffline(true);
    await capture(`${endpoint}-offline-cached`);
  });
}
