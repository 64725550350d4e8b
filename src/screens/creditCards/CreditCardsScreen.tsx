export const CreditCardsScreen = () => null;
