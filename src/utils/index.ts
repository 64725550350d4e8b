export {
  getCategoryAppearance,
  getCategoryName,
  TRANSFER_APPEARANCE,
  type CategoryAppearance,
  type CategoryIdentity,
} from './categories';
export { getCurrencyDigits } from './currencies';
export { parseDate, toIsoMonth } from './dates';
export { hasKey } from './hasKey';
export { parseAmountInput } from './money';
export type { DecimalValue } from './numbers';
export { matchesQuery } from './search';
export * from './useFormat';
