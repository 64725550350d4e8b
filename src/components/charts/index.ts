export { ChartLegend } from './ChartLegend';
export { LineChart } from './LineChart';
export { Sparkline } from './Sparkline';
export type { AxisTick, ChartMarker, ChartPoint, ChartSeries } from './types';
