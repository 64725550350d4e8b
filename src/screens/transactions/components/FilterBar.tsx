import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { listAllAccounts, useAccounts } from '../../../api/accounts';
import { useCategories } from '../../../api/categories';
import type { TransactionFilters } from '../../../app/navigation/types';
import { ChoiceChip } from '../../../components';
import { spacing } from '../../../theme';
import {
  useFilterChips,
  type FilterChip,
  type FilterName,
} from '../useFilterChips';
import { FilterSheets } from './FilterSheets';

interface Props {
  filters: TransactionFilters;
  /** The filters that the screen opened with. Their chips come first, and a tap removes them. */
  initialFilters: TransactionFilters;
  onChange: (changes: TransactionFilters) => void;
}

export function FilterBar({ filters, initialFilters, onChange }: Props) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<FilterName | null>(null);
  const accountList = useAccounts().data;
  const accounts = accountList ? listAllAccounts(accountList) : [];
  const categories = useCategories().data ?? [];
  const { standardChips, linkChips } = useFilterChips(
    filters,
    accounts,
    categories,
  );
  const isInitial = ({ name, isActive }: FilterChip) =>
    isActive && filters[name] === initialFilters[name];

  function renderRemovableChip({ name, label }: FilterChip) {
    return (
      <ChoiceChip
        key={name}
        isSelected
        role="button"
        trailingIcon="close"
        label={label}
        aria-label={t('transactions.filters.remove', { filter: label })}
        onPress={() => onChange({ [name]: undefined })}
      />
    );
  }

  function renderStandardChip({ name, label, isActive }: FilterChip) {
    const toggleReview = () =>
      onChange({ review: isActive ? undefined : 'unreviewed' });
    return (
      <ChoiceChip
        key={name}
        role={name === 'review' ? 'checkbox' : 'button'}
        label={label}
        isSelected={isActive}
        onPress={name === 'review' ? toggleReview : () => setOpenSheet(name)}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {standardChips.filter(isInitial).map(renderRemovableChip)}
        {linkChips.map(renderRemovableChip)}
        {standardChips.filter(chip => !isInitial(chip)).map(renderStandardChip)}
      </ScrollView>
      <FilterSheets
        openSheet={openSheet}
        onClose={() => setOpenSheet(null)}
        filters={filters}
        onChange={onChange}
        accounts={accounts}
        categories={categories}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
