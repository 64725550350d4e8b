export const TransactionDetailScreen = () => null;
