import { useTranslation } from 'react-i18next';

import type { Account } from '../../api/accounts';
import { findCategory, type Category } from '../../api/categories';
import type { TransactionFilters } from '../../app/navigation/types';
import { useFormat } from '../../utils';
import { formatAccountName } from '../../utils/transactions';

export type FilterName = keyof TransactionFilters;

export interface FilterChip {
  name: FilterName;
  label: string;
  isActive: boolean;
}

/**
 * Returns the four chips that are always offered, and one for each active
 * filter that only a link from another screen can set.
 */
export function useFilterChips(
  filters: TransactionFilters,
  accounts: readonly Account[],
  categories: readonly Category[],
): { standardChips: FilterChip[]; linkChips: FilterChip[] } {
  const { t } = useTranslation();
  const { formatDate, formatShortDate, getCategoryName } = useFormat();
  const { month, review, flow, pending, one_time, start_date } = filters;
  const account = accounts.find(({ id }) => id === filters.account);
  const category = findCategory(categories, filters.category);

  const standardChips: FilterChip[] = [
    {
      name: 'month',
      isActive: Boolean(month),
      label: month
        ? formatDate(month, 'shortYearMonth')
        : t('transactions.filters.month'),
    },
    {
      name: 'review',
      isActive: Boolean(review),
      label: t(`transactions.filters.review.${review ?? 'unreviewed'}`),
    },
    {
      name: 'account',
      isActive: Boolean(filters.account),
      label: account
        ? formatAccountName(account.name, account.mask)
        : t('transactions.filters.account'),
    },
    {
      name: filters.uncategorized ? 'uncategorized' : 'category',
      isActive: Boolean(filters.category || filters.uncategorized),
      label:
        category || filters.uncategorized
          ? getCategoryName(category)
          : t('transactions.filters.category'),
    },
  ];

  const linkLabels: [FilterName, string | false | null | undefined][] = [
    ['flow', flow && t(`transactions.filters.flow.${flow}`)],
    [
      'pending',
      typeof pending === 'boolean' &&
        t(`transactions.status.${pending ? 'pending' : 'posted'}`),
    ],
    [
      'one_time',
      typeof one_time === 'boolean' &&
        t(`transactions.status.${one_time ? 'oneTime' : 'regular'}`),
    ],
    [
      'start_date',
      start_date &&
        t('transactions.filters.since', { date: formatShortDate(start_date) }),
    ],
  ];
  const linkChips = linkLabels.flatMap(([name, label]) =>
    label ? [{ name, label, isActive: true }] : [],
  );
  return { standardChips, linkChips };
}
