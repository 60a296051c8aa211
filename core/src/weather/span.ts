import { addDays, MS_PER_MINUTE, toInstant } from '../time';

export interface WeatherSpan {
  /** An ISO 8601 instant. */
  start: string;
  durationMin: number;
}

export interface WeatherFlight extends WeatherSpan {
  maxHeightM: number;
  /** The drone's own limit. It applies only where it is below the general one. */
  windLimitMs?: number | null;
}

export function getSpanBounds({ start, durationMin }: WeatherSpan): {
  startMs: number;
  endMs: number;
} {
  const startMs = Date.parse(start);
  return { startMs, endMs: startMs + durationMin * MS_PER_MINUTE };
}

/** Midnight to midnight in `timeZone`: 23 or 25 hours on the day of a clock change. */
export function getDaySpan(date: string, timeZone: string): WeatherSpan {
  const start = toInstant(date, '00:00', timeZone);
  const end = toInstant(addDays(date, 1), '00:00', timeZone);
  return { start, durationMin: (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE };
}

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
