import { MS_PER_HOUR } from '../time';
import type { WeatherHour } from './schema';
import { getSpanBounds, toIsoString } from './span';
import type { WeatherFlight } from './span';
import { listWindSpeedsMs } from './wind';

export interface Extreme {
  /** The most extreme known value and the first row that holds it. */
  peak: { value: number; row: WeatherHour } | null;
  /** False if a value is null or part of the span has no row. */
  isComplete: boolean;
}

export type SpanExtremes = Record<
  | 'windMs'
  | 'groundWindMs'
  | 'gustMs'
  | 'precipitationPercent'
  | 'minTemperatureC'
  | 'maxTemperatureC'
  | 'visibilityM'
  | 'weatherCode',
  Extreme
>;

interface RowRange {
  rows: WeatherHour[];
  isComplete: boolean;
}

/** The rows from `firstHour` to `lastHour` inclusive, both counted in hours since the epoch. */
function selectRows(hours: readonly WeatherHour[], firstHour: number, lastHour: number): RowRange {
  const first = toIsoString(firstHour * MS_PER_HOUR);
  const last = toIsoString(lastHour * MS_PER_HOUR);
  const rows = hours.filter(({ time }) => time >= first && time <= last);
  return { rows, isComplete: rows.length === lastHour - firstHour + 1 };
}

function findExtreme(
  range: RowRange,
  direction: 'min' | 'max',
  listValues: (row: WeatherHour) => (number | null)[],
): Extreme {
  const sign = direction === 'max' ? 1 : -1;
  const extreme: Extreme = { peak: null, isComplete: range.isComplete };
  for (const row of range.rows) {
    for (const value of listValues(row)) {
      if (value === null) extreme.isComplete = false;
      else if (!extreme.peak || sign * value > sign * extreme.peak.value)
        extreme.peak = { value, row };
    }
  }
  return extreme;
}

/**
 * The worst value of each quantity in the hours that `flight` spans. A 10:15-10:45 flight takes
 * instantaneous values from the 10:00 and 11:00 rows, and gusts and precipitation from 11:00 only.
 */
export function findSpanExtremes(
  hours: readonly WeatherHour[],
  flight: WeatherFlight,
): SpanExtremes {
  const { startMs, endMs } = getSpanBounds(flight);
  const firstHour = Math.floor(startMs / MS_PER_HOUR);
  const lastHour = Math.max(firstHour + 1, Math.ceil(endMs / MS_PER_HOUR));
  const instants = selectRows(hours, firstHour, lastHour);
  const periods = selectRows(instants.rows, firstHour + 1, lastHour);
  return {
    windMs: findExtreme(instants, 'max', row => listWindSpeedsMs(row, flight.maxHeightM)),
    groundWindMs: findExtreme(instants, 'max', row => [row.windAt10mMs]),
    gustMs: findExtreme(periods, 'max', row => [row.gustMs]),
    precipitationPercent: findExtreme(periods, 'max', row => [row.precipitationPercent]),
    minTemperatureC: findExtreme(instants, 'min', row => [row.temperatureC]),
    maxTemperatureC: findExtreme(instants, 'max', row => [row.temperatureC]),
    visibilityM: findExtreme(instants, 'min', row => [row.visibilityM]),
    // WMO codes rise with severity.
    weatherCode: findExtreme(instants, 'max', row => [row.weatherCode]),
  };
}
