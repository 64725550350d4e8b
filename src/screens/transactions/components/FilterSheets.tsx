import { useTranslation } from 'react-i18next';

import type { Account } from '../../../api/accounts';
import type { Category } from '../../../api/categories';
import type { TransactionFilters } from '../../../app/navigation/types';
import {
  CategoryIcon,
  IconCircle,
  MonthSheet,
  OptionSheet,
} from '../../../components';
import {
  CategoryPicker,
  OPTION_ICON_SIZE,
} from '../../../components/categories/CategoryPicker';
import { palette } from '../../../theme';
import { toIsoMonth } from '../../../utils';
import { formatAccountName } from '../../../utils/transactions';
import type { FilterName } from '../useFilterChips';

const ALL = 'all';
const UNCATEGORIZED = 'uncategorized';

interface Props {
  openSheet: FilterName | null;
  onClose: () => void;
  filters: TransactionFilters;
  onChange: (changes: TransactionFilters) => void;
  accounts: readonly Account[];
  categories: readonly Category[];
}

export function FilterSheets({
  openSheet,
  onClose,
  filters,
  onChange,
  accounts,
  categories,
}: Props) {
  const { t } = useTranslation();

  function selectCategory(value: string) {
    onChange({
      category: value === ALL || value === UNCATEGORIZED ? undefined : value,
      uncategorized: value === UNCATEGORIZED || undefined,
    });
  }

  return (
    <>
      <MonthSheet
        isOpen={openSheet === 'month'}
        onClose={onClose}
        title={t('transactions.filters.month')}
        selectedMonth={filters.month ?? null}
        maxMonth={toIsoMonth(Date.now())}
        onSelect={month => onChange({ month })}
        clearAction={{
          label: t('transactions.filters.allMonths'),
          onPress: () => onChange({ month: undefined }),
        }}
      />
      <OptionSheet<string>
        isOpen={openSheet === 'account'}
        onClose={onClose}
        title={t('transactions.filters.account')}
        selectedValue={filters.account ?? ALL}
        onSelect={id => onChange({ account: id === ALL ? undefined : id })}
        options={[
          { value: ALL, label: t('transactions.filters.allAccounts') },
          ...accounts.map(({ id, name, mask }) => ({
            value: id,
            label: formatAccountName(name, mask),
          })),
        ]}
      />
      <CategoryPicker
        includesArchived
        isOpen={openSheet === 'category' || openSheet === 'uncategorized'}
        onClose={onClose}
        title={t('transactions.filters.category')}
        categories={categories}
        selectedId={
          filters.uncategorized ? UNCATEGORIZED : (filters.category ?? ALL)
        }
        onSelect={selectCategory}
        extraOptions={[
          {
            value: ALL,
            label: t('transactions.filters.allCategories'),
            leading: (
              <IconCircle
                icon="apps"
                color={palette.green}
                size={OPTION_ICON_SIZE}
              />
            ),
          },
          {
            value: UNCATEGORIZED,
            label: t('common.uncategorized'),
            leading: <CategoryIcon category={null} size={OPTION_ICON_SIZE} />,
          },
        ]}
      />
    </>
  );
}
