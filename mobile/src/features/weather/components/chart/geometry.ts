export interface Interval {
  startMs: number;
  endMs: number;
}

/** What all the panels of one day share. */
export interface ChartFrame {
  width: number;
  day: Interval;
  daylight: Interval | null;
  flight: Interval;
  selectedHour: Interval;
  ticks: { timeMs: number; label: string }[];
}

export interface ChartPoint {
  timeMs: number;
  value: number | null;
}

export interface ChartScale {
  getX(timeMs: number): number;
  getY(value: number): number;
}

/** The width of the value labels, left of the plot. */
export const VALUE_AXIS_WIDTH = 28;

/** Times outside the day are clamped to its edges. */
export function getChartX({ width, day }: ChartFrame, timeMs: number): number {
  const fraction = (timeMs - day.startMs) / (day.endMs - day.startMs);
  return VALUE_AXIS_WIDTH + Math.min(1, Math.max(0, fraction)) * (width - VALUE_AXIS_WIDTH);
}

/** The inverse of `getChartX`. The result is always inside the day. */
export function getChartTimeMs({ width, day }: ChartFrame, x: number): number {
  const fraction = Math.max(0, (x - VALUE_AXIS_WIDTH) / (width - VALUE_AXIS_WIDTH));
  return Math.min(day.endMs - 1, day.startMs + fraction * (day.endMs - day.startMs));
}

/** An SVG path that breaks at each unknown value, so that a gap is never drawn as data. */
export function buildLinePath(points: ChartPoint[], { getX, getY }: ChartScale): string {
  return points
    .map(({ timeMs, value }, index) => {
      if (value === null) return '';
      const command = typeof points[index - 1]?.value === 'number' ? 'L' : 'M';
      return `${command}${getX(timeMs).toFixed(1)} ${getY(value).toFixed(1)}`;
    })
    .join('');
}

export function listKnownValues(points: ChartPoint[]): number[] {
  return points.flatMap(({ value }) => value ?? []);
}

export function findPeakValue(points: ChartPoint[]): number | undefined {
  const values = listKnownValues(points);
  return values.length > 0 ? Math.max(...values) : undefined;
}

export function toChartPoints<Row extends { time: string }>(
  rows: Row[],
  getValue: (row: Row) => number | null,
): ChartPoint[] {
  return rows.map(row => ({ timeMs: Date.parse(row.time), value: getValue(row) }));
}
