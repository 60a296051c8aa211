import { KP_SLOT_MS, MS_PER_DAY } from '@vencejo/core';
import moment from 'moment';
import { computeKp } from './conditions';
import type { Scenario } from './conditions';

/** Seven past days, today, two more days and one trailing midnight row. */
const FORECAST_ROW_COUNT = 81;
const OUTLOOK_DAY_COUNT = 27;

function getUtcMidnightMs(timeMs: number): number {
  return Math.floor(timeMs / MS_PER_DAY) * MS_PER_DAY;
}

function getRowStatus(startMs: number, nowMs: number): string {
  if (startMs + KP_SLOT_MS <= nowMs) return 'observed';
  return startMs < getUtcMidnightMs(nowMs) + MS_PER_DAY ? 'estimated' : 'predicted';
}

export function buildKpForecastBody(scenario: Scenario): object[] {
  const firstMs = getUtcMidnightMs(scenario.nowMs) - 7 * MS_PER_DAY;
  return Array.from({ length: FORECAST_ROW_COUNT }, (_, index) => {
    const startMs = firstMs + index * KP_SLOT_MS;
    const kp = computeKp(scenario, startMs);
    return {
      time_tag: moment.utc(startMs).format('YYYY-MM-DDTHH:mm:ss'),
      kp,
      observed: getRowStatus(startMs, scenario.nowMs),
      noaa_scale: kp >= 4.67 ? 'G1' : null,
    };
  });
}

export function buildKpOutlookBody({ nowMs }: Scenario): string {
  const issueDay = moment.utc(nowMs).locale('en').startOf('isoWeek');
  const rows = Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) => {
    const date = issueDay.clone().add(index, 'days').format('YYYY MMM DD');
    return `${date}     130           8          ${index % 3 === 0 ? 3 : 2}`;
  });
  return [
    ':Product: 27-day Space Weather Outlook Table 27DO.txt',
    `:Issued: ${issueDay.format('YYYY MMM DD HHmm')} UTC`,
    '#   UTC      Radio Flux   Planetary   Largest',
    '#  Date       10.7 cm      A Index    Kp Index',
    ...rows,
    '',
  ].join('\n');
}
