import { TransactionBrowser } from './components/TransactionBrowser';

const NO_FILTERS = {};

export function TransactionsScreen() {
  return <TransactionBrowser initialFilters={NO_FILTERS} />;
}
