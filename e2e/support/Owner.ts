import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import createClient from 'openapi-fetch';

import { unwrap, type ApiClient } from '../../src/api/client';
import type { components, paths } from '../../src/api/schema';
import { BankLogin, type BankLoginOptions } from './BankLogin';
import { getRunUrl } from './environment';
import { assertSuccess } from './http';
import { readSignInCode } from './mailbox';

export type ProfileFields = Partial<components['schemas']['ProfileCreation']>;

const SYNC_TIMEOUT_MS = 90_000;

export function createEmailAddress(): string {
  return `owner-${randomUUID().slice(0, 8)}@example.com`;
}

function createApi(headers: Record<string, string> = {}): ApiClient {
  const api = createClient<paths>({
    baseUrl: getRunUrl('E2E_API_URL'),
    headers,
  });
  api.use({
    onResponse: ({ request, response }) =>
      assertSuccess(request.method, response),
  });
  return api;
}

/** A user whose data a test sets up and inspects through the API. */
export class Owner {
  static async signIn(email = createEmailAddress()): Promise<Owner> {
    const api = createApi();
    await api.POST('/auth/code', { body: { email } });
    const code = await readSignInCode(email);
    const session = await unwrap(
      api.POST('/auth/verify', { body: { email, code } }),
    );
    return new Owner(
      email,
      session.user_id,
      session.token,
      session.profile !== null,
    );
  }

  readonly api: ApiClient;

  private constructor(
    readonly email: string,
    readonly userId: string,
    readonly token: string,
    public isOnboarded: boolean,
  ) {
    this.api = createApi({ Authorization: `Bearer ${token}` });
  }

  async finishOnboarding(fields: ProfileFields = {}): Promise<void> {
    await this.api.PUT('/profile', {
      body: {
        business_name: 'Juniper Kitchen',
        business_type: 'general',
        time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        ...fields,
      },
    });
    this.isOnboarded = true;
  }

  /** Creates a bank login, connects it and waits for the first sync. */
  async linkBank(
    options: BankLoginOptions,
    institutionId = 'fake-bank',
  ): Promise<BankLogin> {
    const login = await BankLogin.create(options);
    const linkSession = await unwrap(
      this.api.POST('/link-sessions', {
        body: { institution_id: institutionId },
      }),
    );
    const { searchParams } = await login.approveConsent(
      linkSession.authorization_url,
    );
    await this.api.POST('/connections', {
      body: {
        code: searchParams.get('code')!,
        state: searchParams.get('state')!,
      },
    });
    await this.waitUntilSynced();
    return login;
  }

  /** Refreshes the connections and waits until the sync of `login` has finished. */
  async syncBank(login: BankLogin): Promise<void> {
    const getSyncCount = async () => (await login.getStatus()).sync_count;
    const previousSyncCount = await getSyncCount();
    await this.api.POST('/connections/refresh');
    await expect
      .poll(getSyncCount, { timeout: SYNC_TIMEOUT_MS })
      .toBeGreaterThan(previousSyncCount);
    await this.waitUntilSynced();
  }

  /** Waits until no connection is linking or syncing. */
  async waitUntilSynced(): Promise<void> {
    const countBusyConnections = async () => {
      const { connections } = await unwrap(this.api.GET('/accounts'));
      return connections.filter(
        ({ status }) => status === 'linking' || status === 'syncing',
      ).length;
    };
    await expect
      .poll(countBusyConnections, { timeout: SYNC_TIMEOUT_MS })
      .toBe(0);
  }
}
