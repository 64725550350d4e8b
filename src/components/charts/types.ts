export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSeries {
  id: string;
  /** In drawing order. Two points with the same `x` draw a vertical step. */
  points: readonly ChartPoint[];
  color: string;
  isDashed?: boolean;
  hasArea?: boolean;
}

export interface ChartMarker extends ChartPoint {
  color: string;
}

export interface AxisTick {
  value: number;
  label: string;
}

export type Range = [min: number, max: number];

/** Maps data values to canvas positions. */
export interface ChartScales {
  xScale: (value: number) => number;
  yScale: (value: number) => number;
}
