import type {
  CashProjection,
  ForecastReport,
  RecurringItem,
  RecurringItemsReport,
  UpcomingItem,
} from '../../src/api/forecast';

export function buildUpcomingItem(
  fields: Partial<UpcomingItem> = {},
): UpcomingItem {
  return {
    expected_date: '2026-06-19',
    kind: 'recurring',
    name: 'Gusto',
    amount: '-6000.00',
    is_overdue: false,
    balance_after: '4000.00',
    ...fields,
  };
}

export function buildCashProjection(
  fields: Partial<CashProjection> = {},
): CashProjection {
  const lowestPoint = { date: '2026-06-19', balance: '4000.00' };
  return {
    points: [{ date: '2026-06-15', balance: '10000.00' }, lowestPoint],
    lowest_point: lowestPoint,
    first_negative_point: null,
    has_low_cash_warning: false,
    largest_bill: buildUpcomingItem(),
    upcoming_items: [buildUpcomingItem()],
    weekly_everyday_flow: '0.00',
    ...fields,
  };
}

export function buildForecastReport(
  fields: Partial<ForecastReport> = {},
): ForecastReport {
  return {
    base_currency: 'USD',
    omitted_currencies: [],
    is_approximate: false,
    status: 'ready',
    projection: buildCashProjection(),
    cash: '10000.00',
    outdated_sources: [],
    recurring_item_count: 1,
    dismissed_item_count: 0,
    min_history_weeks: 12,
    ...fields,
  };
}

export function buildRecurringItem(
  fields: Partial<RecurringItem> = {},
): RecurringItem {
  return {
    key: '0123456789abcdef-600000',
    name: 'Gusto',
    account_name: 'Checking',
    is_on_card: false,
    frequency: 'biweekly',
    amount: '-6000.00',
    is_amount_fixed: true,
    previous_amount: null,
    last_date: '2026-06-05',
    next_date: '2026-06-19',
    is_overdue: false,
    is_dismissed: false,
    ...fields,
  };
}

export function buildRecurringItemsReport(
  items: RecurringItem[],
): RecurringItemsReport {
  return {
    base_currency: 'USD',
    omitted_currencies: [],
    is_approximate: false,
    items,
    monthly_bills: '13000.00',
    monthly_income: '0.00',
  };
}
