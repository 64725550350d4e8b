import type {
  AnalysisReport,
  BurnMonth,
  Comparison,
  HomeReport,
  MonthSummary,
  RunwayEstimate,
  RunwayReport,
  Total,
} from '../../src/api/reports';

export const LABOR = { id: 'labor-id', key: 'labor', name: null };

const BURNING: RunwayEstimate = {
  status: 'burning',
  months: '3.0',
  zero_date: '2027-04-24',
};

const CHART = {
  history: [
    { date: '2026-10-01', cash: '24000.00' },
    { date: '2027-01-24', cash: '12000.00' },
  ],
  projection: [
    { date: '2027-01-24', cash: '12000.00' },
    { date: '2027-04-24', cash: '0.00' },
  ],
  what_if: [],
};

export function buildTotal(amount: number, isApproximate = false): Total {
  return { amount: amount.toFixed(2), is_approximate: isApproximate };
}

export function buildUndatedRunway(
  status: RunwayEstimate['status'],
): RunwayEstimate {
  return { status, months: null, zero_date: null };
}

export function buildHomeReport(
  overrides: Partial<HomeReport> = {},
): HomeReport {
  return {
    base_currency: 'USD',
    omitted_currencies: [],
    cash: buildTotal(12_000.5),
    cash_account_count: 2,
    cards_owed: buildTotal(900),
    card_count: 1,
    month: '2027-01',
    spend: buildTotal(5_200),
    income: buildTotal(4_800),
    pending_spend: buildTotal(0),
    pending_income: buildTotal(0),
    top_categories: [
      { category: LABOR, spend: buildTotal(3_100) },
      { category: null, spend: buildTotal(2_100) },
    ],
    runway: BURNING,
    is_runway_approximate: false,
    chart: CHART,
    unreviewed_count: 0,
    last_synced_at: null,
    data_end_date: null,
    outdated_sources: [],
    ...overrides,
  };
}

export function buildBurnMonth(
  month: string,
  netBurn: number,
  oneTimeOutflow = 0,
): BurnMonth {
  return {
    month,
    spend: buildTotal(10_000 + netBurn + oneTimeOutflow),
    income: buildTotal(10_000),
    one_time_outflow: buildTotal(oneTimeOutflow),
    net_burn: buildTotal(netBurn),
  };
}

export function buildRunwayReport(
  overrides: Partial<RunwayReport> = {},
): RunwayReport {
  return {
    base_currency: 'USD',
    omitted_currencies: [],
    today: '2027-01-24',
    runway: BURNING,
    cash: buildTotal(12_000),
    cards_owed: buildTotal(0),
    runway_after_cards: null,
    burn: buildTotal(4_000),
    burn_window_months: 3,
    burn_months: [
      buildBurnMonth('2026-10', 3_000),
      buildBurnMonth('2026-11', 4_000),
      buildBurnMonth('2026-12', 5_000),
    ],
    chart: CHART,
    planned_items: [],
    what_if: null,
    unusual_transactions: [],
    outdated_sources: [],
    ...overrides,
  };
}

export function buildMonthSummary(
  month: string,
  status: MonthSummary['status'] = 'complete',
): MonthSummary {
  return { month, status, spend: buildTotal(2_500), income: buildTotal(900) };
}

export function buildComparison(
  first: number,
  second: number,
  percentChange: string | null,
): Comparison {
  return {
    first: buildTotal(first),
    second: buildTotal(second),
    difference: (second - first).toFixed(2),
    percent_change: percentChange,
  };
}

export function buildAnalysisReport(
  overrides: Partial<AnalysisReport> = {},
): AnalysisReport {
  return {
    base_currency: 'USD',
    omitted_currencies: [],
    earliest_month: '2026-09',
    current_month: '2027-01',
    first_month: buildMonthSummary('2026-11'),
    second_month: buildMonthSummary('2026-12'),
    spend: {
      total: buildComparison(2_000, 2_500, '25.00'),
      categories: [
        { category: LABOR, comparison: buildComparison(2_000, 2_200, '10.00') },
        { category: null, comparison: buildComparison(0, 300, null) },
      ],
    },
    income: { total: buildComparison(1_000, 900, '-10.00'), categories: [] },
    trend: [buildMonthSummary('2026-11'), buildMonthSummary('2026-12')],
    restaurant_costs: null,
    ...overrides,
  };
}
