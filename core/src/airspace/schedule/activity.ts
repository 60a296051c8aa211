import { getTimes } from 'suncalc';
import type { LonLat } from '../../records/area';
import type { ZoneHit } from '../../records/zoneHit';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../time';
import { parseSchedule } from './parseSchedule';
import type { SchedulePeriod, ScheduleRule, ScheduleTime } from './parseSchedule';

/** A NOTAM does not say where its sunrise is observed; 10 minutes is about 200 km of longitude. */
const SUN_EVENT_ERROR_MS = 10 * MS_PER_MINUTE;

export type ZoneActivity = 'active' | 'inactive' | 'scheduleUnreadable' | 'nearSunEvent';

/** Half-open, in epoch milliseconds. */
interface Interval {
  startMs: number;
  endMs: number;
}

/** NaN where the sun does not rise or set. */
function resolveTimeMs({ origin, offsetMin }: ScheduleTime, dayMs: number, site: LonLat): number {
  const originMs =
    origin === 'midnight'
      ? dayMs
      : getTimes(new Date(dayMs + MS_PER_DAY / 2), site[1], site[0])[origin]?.getTime();
  return (originMs ?? NaN) + offsetMin * MS_PER_MINUTE;
}

function getErrorMs(time: ScheduleTime): number {
  return time.origin === 'midnight' ? 0 : SUN_EVENT_ERROR_MS;
}

function assessPeriod(
  { start, end }: SchedulePeriod,
  dayMs: number,
  site: LonLat,
  flight: Interval,
): ZoneActivity {
  const startMs = resolveTimeMs(start, dayMs, site);
  const sameDayEndMs = resolveTimeMs(end, dayMs, site);
  const endMs =
    sameDayEndMs > startMs ? sameDayEndMs : resolveTimeMs(end, dayMs + MS_PER_DAY, site);
  if (flight.startMs < endMs && flight.endMs > startMs) return 'active';
  const isExcluded =
    flight.startMs >= endMs + getErrorMs(end) || flight.endMs <= startMs - getErrorMs(start);
  return isExcluded ? 'inactive' : 'nearSunEvent';
}

function assessRules(rules: ScheduleRule[], site: LonLat, flight: Interval): ZoneActivity {
  const activities = new Set<ZoneActivity>();
  // A period that starts on the previous day can run past midnight.
  const firstDayMs = (Math.floor(flight.startMs / MS_PER_DAY) - 1) * MS_PER_DAY;
  for (let dayMs = firstDayMs; dayMs < flight.endMs; dayMs += MS_PER_DAY) {
    const date = new Date(dayMs);
    for (const period of rules.flatMap(rule => (rule.includesDay(date) ? rule.periods : [])))
      activities.add(assessPeriod(period, dayMs, site, flight));
  }
  if (activities.has('active')) return 'active';
  return activities.has('nearSunEvent') ? 'nearSunEvent' : 'inactive';
}

/** Parses the zone's dates and schedule once; the result assesses any interval at `site`. */
export function createActivityQuery(
  { validFrom, validTo, schedule }: Pick<ZoneHit, 'validFrom' | 'validTo' | 'schedule'>,
  site: LonLat,
): (startMs: number, endMs: number) => ZoneActivity {
  const validFromMs = validFrom ? Date.parse(validFrom) : -Infinity;
  const validToMs = validTo ? Date.parse(validTo) : Infinity;
  const rules = schedule?.trim() ? parseSchedule(schedule) : 'continuous';
  return (startMs, endMs) => {
    if (endMs <= validFromMs || startMs >= validToMs) return 'inactive';
    const overlap = { startMs: Math.max(startMs, validFromMs), endMs: Math.min(endMs, validToMs) };
    if (!rules || Number.isNaN(overlap.endMs - overlap.startMs)) return 'scheduleUnreadable';
    return rules === 'continuous' ? 'active' : assessRules(rules, site, overlap);
  };
}
