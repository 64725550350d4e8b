export const TransactionsScreen = () => null;
