export const RecurringItemsScreen = () => null;
