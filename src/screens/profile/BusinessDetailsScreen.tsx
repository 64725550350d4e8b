export const BusinessDetailsScreen = () => null;
