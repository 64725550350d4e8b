import { randomUUID } from 'node:crypto';

import { unwrap } from '../../src/api/client';
import type { Language } from '../../src/i18n';
import type { BankLogin, BankLoginOptions } from '../support/BankLogin';
import { Owner, type ProfileFields } from '../support/Owner';

const UNREVIEWED_COUNT = 12;
const PAGE_SIZE = 200;

const RESTAURANTS: Record<Language, ProfileFields & BankLoginOptions> = {
  en: { business_name: 'Juniper Kitchen', template: 'restaurant' },
  'zh-Hant': {
    business_name: '山嵐咖啡',
    base_currency: 'TWD',
    template: 'cafe',
  },
  'zh-Hans': { business_name: '杜松小馆', template: 'restaurant' },
};

export interface Restaurant {
  owner: Owner;
  login: BankLogin;
}

async function reviewOlderTransactions({ api }: Owner): Promise<void> {
  const listUnreviewed = (limit: number, cursor: string | null) =>
    unwrap(
      api.GET('/transactions', {
        params: { query: { review: 'unreviewed', limit, cursor } },
      }),
    );
  let page = await listUnreviewed(UNREVIEWED_COUNT, null);
  while (page.next_cursor !== null) {
    page = await listUnreviewed(PAGE_SIZE, page.next_cursor);
    await api.POST('/transactions/edits', {
      body: {
        client_id: randomUUID(),
        updated_at: new Date().toISOString(),
        transaction_ids: page.items.map(row => row.id),
        review_state: 'reviewed',
      },
    });
  }
}

/** Creates a restaurant in daily use: a linked bank, a long history and a short Review queue. */
export async function seedRestaurant(language: Language): Promise<Restaurant> {
  const { template, ...profile } = RESTAURANTS[language];
  const owner = await Owner.signIn();
  await owner.finishOnboarding({
    ...profile,
    business_type: 'hospitality',
    language,
  });
  const login = await owner.linkBank({ template });
  await reviewOlderTransactions(owner);
  return { owner, login };
}
