import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilters } from '../../../app/navigation/types';
import { Screen, ScreenHeader } from '../../../components';
import { ExportButton } from '../../../components/export/ExportButton';
import { FilterBar } from './FilterBar';
import { TransactionList } from './TransactionList';
import { TransactionSearch } from './TransactionSearch';

interface Props {
  initialFilters: TransactionFilters;
  onBack?: () => void;
}

export function TransactionBrowser({ initialFilters, onBack }: Props) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(initialFilters);
  // Changing it remounts the search field, which owns the typed text.
  const [searchKey, setSearchKey] = useState(0);

  const changeFilters = useCallback(
    (changes: TransactionFilters) =>
      setFilters(current => ({ ...current, ...changes })),
    [],
  );
  const changeSearch = useCallback(
    (text: string) => changeFilters({ search: text || undefined }),
    [changeFilters],
  );

  function clearFilters() {
    setFilters({});
    setSearchKey(searchKey + 1);
  }

  return (
    <Screen
      scroll="none"
      header={
        <ScreenHeader
          title={t('transactions.title')}
          onBack={onBack}
          action={<ExportButton filters={filters} />}
        >
          <TransactionSearch
            key={searchKey}
            submittedText={filters.search ?? ''}
            onSubmit={changeSearch}
          />
        </ScreenHeader>
      }
    >
      <FilterBar
        filters={filters}
        initialFilters={initialFilters}
        onChange={changeFilters}
      />
      <TransactionList filters={filters} onClearFilters={clearFilters} />
    </Screen>
  );
}
