const WEEKDAYS = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];
const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

const WEEKDAY = `(${WEEKDAYS.join('|')})`;
const MONTH = `(${MONTHS.join('|')})`;
const DAY_OF_MONTH = '(0?[1-9]|[12]\\d|3[01])';
const WEEKDAY_RANGE = new RegExp(`^${WEEKDAY}(?:-${WEEKDAY})?$`);
const DATE_RANGE = new RegExp(`^${MONTH}?${DAY_OF_MONTH}(?:-${MONTH}?${DAY_OF_MONTH})?$`);
const MONTH_PREFIX = new RegExp(`${MONTH} `, 'g');

/** `date` is a UTC midnight. */
export type DayPredicate = (date: Date) => boolean;

export class ScheduleSyntaxError extends Error {}

/** A range whose `last` precedes `first` wraps around, as `FRI-MON` does. */
function isInCyclicRange(value: number, first: number, last: number): boolean {
  return first <= last ? value >= first && value <= last : value >= first || value <= last;
}

function toMonthDayKey(monthIndex: number, day: number): number {
  return monthIndex * 100 + day;
}

/** Parses one schedule's day lists in order: a month carries over to the lists that follow it. */
export class DayListParser {
  private namedDate: { monthIndex: number; day: number } | null = null;
  private hasDayWithoutMonth = false;
  private previousDay = 0;

  /** `text` lists either weekdays (`MON-FRI SUN`) or dates (`NOV 03 05-07 28-DEC 02`). */
  parseDays(text: string): DayPredicate {
    const items = this.splitItems(text);
    if (new Set(items.map(item => WEEKDAY_RANGE.test(item))).size > 1)
      throw new ScheduleSyntaxError(`"${text}" may be a union or an intersection of days`);
    return this.parseItems(items);
  }

  /** The list after `EXC`, which may mix weekdays and dates. */
  parseExceptions(text: string): DayPredicate {
    if (new RegExp(`${WEEKDAY} \\d`).test(text))
      throw new ScheduleSyntaxError(`"${text}" may name one date or a weekday and a date`);
    // A month named in an exception does not carry over to later rules.
    const parser = new DayListParser();
    parser.namedDate = this.namedDate;
    return parser.parseItems(this.splitItems(text));
  }

  private splitItems(text: string): string[] {
    return text.replace(MONTH_PREFIX, '$1').split(/,? /);
  }

  private parseItems(items: string[]): DayPredicate {
    this.previousDay = this.namedDate?.day ?? 0;
    const predicates = items.map((item): DayPredicate => {
      const [, first, last = first] = WEEKDAY_RANGE.exec(item) ?? [];
      if (!first || !last) return this.parseDateRange(item);
      return date =>
        isInCyclicRange(date.getUTCDay(), WEEKDAYS.indexOf(first), WEEKDAYS.indexOf(last));
    });
    return date => predicates.some(predicate => predicate(date));
  }

  private parseDateRange(item: string): DayPredicate {
    const match = DATE_RANGE.exec(item);
    if (!match) throw new ScheduleSyntaxError(`"${item}" is not a day or a range of days`);
    const [, firstMonth, firstDay, lastMonth, lastDay = firstDay] = match;
    const first = this.resolveDay(firstMonth, Number(firstDay));
    const last = this.resolveDay(lastMonth, Number(lastDay));
    return this.namedDate
      ? date => isInCyclicRange(toMonthDayKey(date.getUTCMonth(), date.getUTCDate()), first, last)
      : date => isInCyclicRange(date.getUTCDate(), first, last);
  }

  /** Returns a month-day key, or `day` itself in a schedule that names no month. */
  private resolveDay(month: string | undefined, day: number): number {
    if (month) this.namedDate = { monthIndex: MONTHS.indexOf(month), day };
    if (!this.namedDate) {
      this.hasDayWithoutMonth = true;
      return day;
    }
    // In `NOV 30 01`, the 01 may belong to December; in `03 NOV 05`, the 03 to October.
    if (this.hasDayWithoutMonth || (!month && day < this.previousDay))
      throw new ScheduleSyntaxError(`The month of a day listed with ${day} is ambiguous`);
    this.previousDay = day;
    return toMonthDayKey(this.namedDate.monthIndex, day);
  }
}
