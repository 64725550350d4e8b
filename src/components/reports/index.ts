export * from './ChartSkeleton';
export * from './ReportNotices';
export * from './TotalText';
export * from './transactionLinks';
export * from './useCashSeries';
export * from './useRunwayText';
