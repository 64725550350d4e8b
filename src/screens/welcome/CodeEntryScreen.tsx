export const CodeEntryScreen = () => null;
