import { getRunUrl } from './environment';
import { requestJson } from './http';

// These types mirror server/dev/fake_bank/schemas.py.

export interface BankTransaction {
  reference?: string;
  posted_date: string;
  /** Negative is money out. */
  amount: string;
  description: string;
  pending?: boolean;
  linked_reference?: string;
}

export interface BankAccount {
  /** The default is 'checking'. */
  reference?: string;
  name?: string;
  type?: 'CHECKING' | 'SAVINGS' | 'CREDITCARD';
  mask?: string | null;
  currency?: string;
  balance?: string;
  credit_limit?: string;
  statement_date?: string;
  due_date?: string;
  closed?: boolean;
  transactions?: BankTransaction[];
}

export interface BankLoginOptions {
  template?: 'acceptance' | 'restaurant' | 'startup' | 'cafe';
  accounts?: BankAccount[];
}

interface BankFaults {
  outage?: boolean;
  hang?: boolean;
  failure_count?: number;
}

/** One customer of the fake bank. Each test creates its own, so tests can run in parallel. */
export class BankLogin {
  static async create(options: BankLoginOptions): Promise<BankLogin> {
    const url = `${getRunUrl('E2E_BANK_URL')}/control/logins`;
    const { id } = await requestJson<{ id: string }>('POST', url, options);
    return new BankLogin(id, `${url}/${id}`);
  }

  private constructor(
    readonly id: string,
    private readonly url: string,
  ) {}

  /** Adds rows, or replaces those with the same reference. */
  putTransactions(
    transactions: BankTransaction[],
    accountReference = 'checking',
  ): Promise<void> {
    const url = `${this.url}/accounts/${accountReference}/transactions`;
    return requestJson('POST', url, { put: transactions });
  }

  updateAccount(
    changes: BankAccount,
    accountReference = 'checking',
  ): Promise<void> {
    return requestJson(
      'PATCH',
      `${this.url}/accounts/${accountReference}`,
      changes,
    );
  }

  requireReauthentication(): Promise<void> {
    return requestJson('POST', `${this.url}/require-reauthentication`);
  }

  /** Replaces all switches; `{}` turns them off. */
  setFaults(faults: BankFaults): Promise<void> {
    return requestJson('PUT', `${this.url}/faults`, faults);
  }

  getStatus(): Promise<{ sync_count: number; active_consent_count: number }> {
    return requestJson('GET', this.url);
  }

  /** Does what the consent page does on Allow, and returns the redirect URL. */
  async approveConsent(authorizationUrl: string): Promise<URL> {
    const { url } = await requestJson<{ url: string }>(
      'POST',
      authorizationUrl,
      { login_id: this.id },
    );
    return new URL(url);
  }
}
