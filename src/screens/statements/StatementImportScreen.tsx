export const StatementImportScreen = () => null;
