import type { Page } from '@playwright/test';

import type { BankLogin } from './BankLogin';
import { readSignInCode } from './mailbox';
import type { Owner } from './Owner';

/** Steps through the UI that many tests share. */
export class AppPage {
  constructor(private readonly page: Page) {}

  /** Launches the app, with the session of `owner` already stored if one is given. */
  async launch(owner?: Owner): Promise<void> {
    if (owner) {
      await this.storeSession(owner);
    }
    await this.page.goto('/');
    await this.page.locator('#root > *').first().waitFor();
  }

  /** Signs in from Welcome with the emailed code. */
  async signIn(email: string): Promise<void> {
    const codeResponse = this.page.waitForResponse('**/api/auth/code');
    const emailField = this.page.locator('input[autocomplete=email]');
    await emailField.fill(email);
    await emailField.press('Enter');
    await codeResponse;
    await this.page
      .locator('input[autocomplete=one-time-code]')
      .fill(await readSignInCode(email));
  }

  /** Allows access to `login` on the open consent page. */
  async approveConsent(login: BankLogin): Promise<void> {
    const consentPage = this.page.frameLocator('iframe[title="Bank consent"]');
    await consentPage.getByLabel('Or enter a login ID').fill(login.id);
    await consentPage.getByRole('button', { name: 'Allow' }).click();
  }

  /** Plays the phone's move to the background or foreground; AppState follows page visibility. */
  async setAppState(state: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  private async storeSession({
    isOnboarded,
    token,
    userId,
  }: Owner): Promise<void> {
    const items = {
      'preview:token': token,
      'persist:session': JSON.stringify({
        userId: JSON.stringify(userId),
        isOnboarded: JSON.stringify(isOnboarded),
      }),
    };
    // Any document on the preview's origin gives access to its storage.
    await this.page.goto('/api/health');
    await this.page.evaluate(
      entries => Object.assign(localStorage, entries),
      items,
    );
  }
}
