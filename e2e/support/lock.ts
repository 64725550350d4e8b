import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { UnlockMethod } from '../../src/services/biometrics';
import type { AppPage } from './AppPage';

export async function answerPrompt(
  page: Page,
  method: UnlockMethod,
  answer: 'Succeed' | 'Fail' | 'Cancel' | 'Lock out',
): Promise<void> {
  await page
    .getByRole('dialog', { name: `Fake ${method} prompt` })
    .getByRole('button', { name: answer })
    .click();
}

/** Turns the lock on in Profile and stays there. */
export async function enableLock(page: Page, t: TFunction): Promise<void> {
  const lockSwitch = page.getByRole('switch', {
    name: t('lock.faceId.setting'),
  });
  await page.getByTestId('tab-Profile').click();
  await lockSwitch.click();
  const profileUpdate = page.waitForResponse(
    response => response.request().postDataJSON()?.lock_enabled === true,
  );
  await answerPrompt(page, 'biometrics', 'Succeed');
  await profileUpdate;
  await expect(lockSwitch).toBeChecked();
}

export async function stayInBackground(
  page: Page,
  app: AppPage,
  minuteCount: number,
): Promise<void> {
  await app.setAppState('background');
  const startTime = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(startTime + minuteCount * 60_000);
  await app.setAppState('active');
}
