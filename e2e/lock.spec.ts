import type { Page } from '@playwright/test';

import { unwrap } from '../src/api/client';
import { BankLogin } from './support/BankLogin';
import { expect, test } from './support/fixtures';
import { answerPrompt, enableLock, stayInBackground } from './support/lock';
import { Owner } from './support/Owner';

const getLockHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Cashvane is locked' });
const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

test.describe('with the lock on', () => {
  let owner: Owner;

  test.beforeEach(async ({ app, createOwner, page, t }) => {
    await page.clock.install();
    owner = await createOwner();
    await app.launch(owner);
    await enableLock(page, t);
  });

  test('acceptance 10: 6 minutes in the background locks, and 3 failed prompts offer the passcode', async ({
    app,
    page,
  }) => {
    await stayInBackground(page, app, 6);

    await answerPrompt(page, 'biometrics', 'Fail');
    await expect(getLockHeading(page)).toBeVisible();
    await getButton(page, 'Try Face ID again').click();
    await answerPrompt(page, 'biometrics', 'Fail');
    await expect(getButton(page, 'Use passcode')).toBeHidden();
    await getButton(page, 'Try Face ID again').click();
    await answerPrompt(page, 'biometrics', 'Fail');

    await getButton(page, 'Use passcode').click();
    await answerPrompt(page, 'passcode', 'Succeed');
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });

  test('4 minutes in the background does not lock', async ({ app, page }) => {
    await stayInBackground(page, app, 4);

    await expect(page.getByTestId('lock-layer')).toBeHidden();
    await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  });

  test('a launch without the server locks and unlocks', async ({ page }) => {
    await page.route('**/api/**', route => route.abort());
    await page.reload();

    await answerPrompt(page, 'biometrics', 'Cancel');
    await expect(page.getByRole('tab')).toHaveCount(0);
    await getButton(page, 'Try Face ID again').click();
    await answerPrompt(page, 'biometrics', 'Succeed');

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('unlocking returns to the same screen and its typed text', async ({
    app,
    page,
  }) => {
    await page.getByRole('button', { name: /Juniper Kitchen/ }).click();
    await page.getByLabel('Business name').fill('Juniper Bakery');

    await stayInBackground(page, app, 6);
    await answerPrompt(page, 'biometrics', 'Succeed');

    await expect(
      page.getByRole('textbox', { name: 'Business name' }),
    ).toHaveValue('Juniper Bakery');
  });

  test('an open sheet is out of reach until the app is unlocked', async ({
    app,
    page,
  }) => {
    const englishOption = page.getByRole('radio', { name: 'English' });
    await page.getByRole('button', { name: 'Language' }).click();
    await expect(englishOption).toBeVisible();

    await stayInBackground(page, app, 6);
    await answerPrompt(page, 'biometrics', 'Cancel');

    await expect(englishOption).toHaveCount(0);
    await expect(page.getByRole('button')).toHaveText([/Try Face ID again/]);
    await expect(
      page.locator('button:enabled, [role][tabindex="0"], input'),
    ).toHaveCount(1);
    await getButton(page, 'Try Face ID again').click();
    await answerPrompt(page, 'biometrics', 'Succeed');
    await expect(englishOption).toBeVisible();
  });

  test('a bank link in progress survives the lock', async ({ app, page }) => {
    const login = await BankLogin.create({ template: 'acceptance' });
    await page.getByRole('button', { name: /Accounts/ }).click();
    await getButton(page, 'Connect').click();
    await page.getByRole('button', { name: /Harbor Bank/ }).click();
    await expect(page.getByTitle('Bank consent')).toBeVisible();

    await stayInBackground(page, app, 6);
    await answerPrompt(page, 'biometrics', 'Cancel');
    await app.approveConsent(login);
    await getButton(page, 'Try Face ID again').click();
    await answerPrompt(page, 'biometrics', 'Succeed');

    await expect(
      page.getByRole('button', { name: /Business Checking/ }),
    ).toContainText('$10,000.00');
  });

  test('an owner whom no prompt accepts gets back in by email', async ({
    app,
    page,
  }) => {
    await page.reload();
    await answerPrompt(page, 'biometrics', 'Lock out');
    await answerPrompt(page, 'passcode', 'Lock out');

    await getButton(page, 'Sign in by email').click();
    await app.signIn(owner.email);
    await getButton(page, 'Turn on the lock').click();
    await answerPrompt(page, 'biometrics', 'Succeed');

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

test('the lock accepted in onboarding reaches the profile', async ({
  app,
  page,
}) => {
  const owner = await Owner.signIn();
  await app.launch(owner);
  await page.getByLabel('Business name').fill('Juniper Kitchen');
  for (const step of [2, 3, 4]) {
    await getButton(page, 'Continue').click();
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
  }

  await page.getByRole('switch').click();
  await answerPrompt(page, 'biometrics', 'Succeed');
  await getButton(page, 'Finish').click();

  await expect(page.getByText('No accounts yet')).toBeVisible();
  await expect
    .poll(async () => (await unwrap(owner.api.GET('/profile'))).lock_enabled)
    .toBe(true);
});
