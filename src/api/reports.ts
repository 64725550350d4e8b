import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { unwrap } from './client';
import { createQueryKey, type Resource } from './queryKeys';
import type { components } from './schema';

type Schemas = components['schemas'];

export type HomeReport = Schemas['HomeReport'];
export type RunwayReport = Schemas['RunwayReport'];
export type AnalysisReport = Schemas['AnalysisReport'];
export type Total = Schemas['Total'];
export type ReportCategory = Schemas['ReportCategory'];
export type OutdatedSource = Schemas['OutdatedSource'];
export type RunwayEstimate = Schemas['RunwayEstimate'];
export type CashChart = Schemas['CashChart'];
export type BurnMonth = Schemas['BurnMonth'];
export type UnusualTransaction = Schemas['UnusualTransaction'];
export type MonthSummary = Schemas['MonthSummary'];
export type Comparison = Schemas['Comparison'];
export type CostRatio = Schemas['CostRatio'];
export type RestaurantCosts = Schemas['RestaurantCosts'];

export interface ComparedMonths {
  first_month: string;
  second_month: string;
}

export const REPORT_RESOURCES: readonly Resource[] = [
  'profile',
  'accounts',
  'transactions',
  'categories',
];

export function useHomeReport() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('home', REPORT_RESOURCES),
    queryFn: ({ signal }) => unwrap(api.GET('/home', { signal })),
  });
}

export function useRunwayReport() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('runway', [...REPORT_RESOURCES, 'planning']),
    queryFn: ({ signal }) => unwrap(api.GET('/runway', { signal })),
  });
}

/** Without `months`, the server compares the last two complete months. */
export function useAnalysisReport(months?: ComparedMonths) {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('analysis', REPORT_RESOURCES, months),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/analysis', { params: { query: months }, signal })),
  });
}
