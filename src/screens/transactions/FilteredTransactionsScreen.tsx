import type { StackScreenProps } from '../../app/navigation/types';
import { TransactionBrowser } from './components/TransactionBrowser';

/** The transactions behind a total. */
export function FilteredTransactionsScreen({
  navigation,
  route,
}: StackScreenProps<'FilteredTransactions'>) {
  const { filters } = route.params;
  return (
    <TransactionBrowser
      key={JSON.stringify(filters)}
      initialFilters={filters}
      onBack={navigation.goBack}
    />
  );
}
