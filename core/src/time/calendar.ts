import moment from 'moment-timezone';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export const MADRID_TIME_ZONE = 'Europe/Madrid';
export const CANARY_TIME_ZONE = 'Atlantic/Canary';
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** The calendar date of `instant` (ISO or epoch milliseconds) in `timeZone`. */
export function getLocalDate(instant: string | number, timeZone: string): string {
  return moment.tz(instant, timeZone).format(ISO_DATE_FORMAT);
}

/** The ISO instant at which clocks in `timeZone` show `date` and `time` (`HH:mm`). */
export function toInstant(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}

export function getUtcOffsetMinutes(instant: string | number, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

export function getMonthStart(date: string): string {
  return moment.utc(date).startOf('month').format(ISO_DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

/** Six weeks, each from Monday, that hold the month of `date`. Days of other months are null. */
export function listMonthWeeks(date: string): (string | null)[][] {
  const firstMonday = moment.utc(date).startOf('month').startOf('isoWeek');
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => {
      const day = firstMonday.clone().add(weekIndex * 7 + dayIndex, 'days');
      return day.isSame(moment.utc(date), 'month') ? day.format(ISO_DATE_FORMAT) : null;
    }),
  );
}
