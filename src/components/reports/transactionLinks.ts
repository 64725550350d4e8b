import { useNavigation } from '@react-navigation/native';

import type { ReportCategory } from '../../api/reports';
import type { TransactionFilters } from '../../app/navigation/types';

/** A null `category` is a report's Uncategorized row. */
export function getCategoryFilter(
  category: ReportCategory | null,
): TransactionFilters {
  return category ? { category: category.id } : { uncategorized: true };
}

/** Returns a function that opens the transactions behind a total. */
export function useOpenTransactions() {
  const navigation = useNavigation();
  return (filters: TransactionFilters) =>
    navigation.navigate('FilteredTransactions', { filters });
}
