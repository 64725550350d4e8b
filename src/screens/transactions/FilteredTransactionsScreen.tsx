export const FilteredTransactionsScreen = () => null;
