export {
  getCategoryAppearance,
  getCategoryName,
  TRANSFER_APPEARANCE,
  type CategoryIdentity,
} from './categories';
export { getCurrencyDigits } from './currencies';
export { parseDate, toIsoMonth } from './dates';
export { hasKey } from './hasKey';
export { joinDetails } from './joinDetails';
export { parseAmountInput } from './money';
export type { DecimalValue } from './numbers';
export { matchesQuery, normalizeText } from './search';
export * from './useFormat';
