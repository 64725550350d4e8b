import type { Page } from '@playwright/test';

import { i18n } from '../src/i18n';
import { en } from '../src/i18n/locales/en';
import { expect, test } from './support/fixtures';

const t = i18n.getFixedT('zh-Hans');

function listTexts(catalog: object): string[] {
  return Object.values(catalog).flatMap(value =>
    typeof value === 'string' ? [value] : listTexts(value),
  );
}

const CHINESE_TEXTS = new Set(
  listTexts(i18n.getResourceBundle('zh-Hans', 'translation')),
);
const ENGLISH_TEXTS = new Set(
  listTexts(en).filter(text => !CHINESE_TEXTS.has(text)),
);

/** Checks the heading, then the text and accessibility labels of every mounted screen. */
async function expectChineseScreen(page: Page, heading: string): Promise<void> {
  await expect(
    page.getByRole('heading', { name: heading, exact: true }).first(),
  ).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: t('common.loading') }),
  ).toHaveCount(0);
  const texts = await page
    .locator('#root *')
    .evaluateAll(elements =>
      elements.flatMap(element => [element.textContent, element.ariaLabel]),
    );
  expect(
    texts.filter(text => text !== null && ENGLISH_TEXTS.has(text)),
  ).toEqual([]);
}

test('acceptance 9: choosing 简体中文 translates every screen without a restart', async ({
  app,
  createOwner,
  page,
}) => {
  const openTab = (name: string) => page.getByTestId(`tab-${name}`).click();
  const pressButton = (name: string) =>
    page.getByRole('button', { name }).last().click();
  const goBack = () => pressButton(t('common.actions.back'));
  async function openScreen(buttonName: string, heading = buttonName) {
    await pressButton(buttonName);
    await expectChineseScreen(page, heading);
  }

  const owner = await createOwner({ business_type: 'hospitality' });
  await app.launch(owner);
  let loadCount = 0;
  page.on('load', () => loadCount++);
  await openTab('Review');
  await expect(page.getByText('All caught up')).toBeVisible();

  await openTab('Profile');
  await pressButton('Language');
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expectChineseScreen(page, '我的');

  await openTab('Review');
  await expectChineseScreen(page, '已全部确认');

  await owner.linkBank({ template: 'restaurant' });
  await expect(page.getByTestId('review-card')).toBeVisible();
  await expectChineseScreen(page, t('review.title'));

  await openTab('Analysis');
  await expectChineseScreen(page, t('analysis.title'));

  await openTab('Transactions');
  await page.getByTestId('transaction-row').first().click();
  await expectChineseScreen(page, t('transactions.detail.title'));
  await goBack();

  await openTab('Home');
  await openScreen(t('home.cardsOwed'), t('creditCards.title'));
  await goBack();
  await openScreen(t('forecast.entry.title'), t('forecast.title'));
  await openScreen(t('forecast.recurring.title'));
  await goBack();
  await goBack();
  await page.getByTestId('runway-card').click();
  await expectChineseScreen(page, t('runway.title'));
  await goBack();

  await openTab('Profile');
  await openScreen('Juniper Kitchen', t('profile.details.title'));
  await goBack();
  await openScreen(t('categories.title'));
  await openScreen(t('categories.rules.title'));
  await goBack();
  await goBack();
  await openScreen(t('accounts.title'));
  await openScreen(t('accounts.actions.import'), t('statements.title'));

  expect(loadCount).toBe(0);
});
