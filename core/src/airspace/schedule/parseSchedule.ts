import { DayListParser, ScheduleSyntaxError } from './days';
import type { DayPredicate } from './days';

export interface ScheduleTime {
  origin: 'midnight' | 'sunrise' | 'sunset';
  offsetMin: number;
}

/** A period whose end is not after its start runs into the next day. */
export interface SchedulePeriod {
  start: ScheduleTime;
  end: ScheduleTime;
}

export interface ScheduleRule {
  /** Whether the periods start on a day. */
  includesDay: DayPredicate;
  periods: SchedulePeriod[];
}

const MINUTES_PER_DAY = 24 * 60;
const EVERY_DAY = 'MON-SUN';

/** Applied in order. They leave one spelling for each construct, with `, ` as the only comma. */
const NORMALISATIONS: [RegExp, string][] = [
  [/\b(?:EVERY|AND|UTC)\b|\.\s*$/g, ' '],
  [/\s*[,;]\s*/g, ', '],
  [/\s+/g, ' '],
  [/ ?- ?| (?:TO|TIL) /g, '-'],
  [/\bEXCEPT\b/g, 'EXC'],
  [/\bH24\b/g, '0000-2400'],
  [/\bHJ\b/g, 'SR-SS'],
  [/\bHN\b/g, 'SS-SR'],
  [/\b(S[RS]) ?(?:PLUS|\+) ?([01]?\d{1,2})(?: ?MIN)?\b/g, '$1_PLUS_$2'],
  [/\b(S[RS]) ?(?:MINUS|-) ?([01]?\d{1,2})(?: ?MIN)?\b/g, '$1_MINUS_$2'],
  [/\b(\d{1,2}) (?:DAILY|DLY)\b/g, '$1'],
  [/\b(?:DAILY|DLY)\b/g, EVERY_DAY],
  // A NOTAM writes the end of a day as 2359.
  [/-2359\b/g, '-2400'],
];

const TIME = '(?:\\d{4}|S[RS](?:_[A-Z]+_\\d+)?)';
const PERIOD = `\\b${TIME}-${TIME}\\b`;
const PERIOD_LIST = new RegExp(`(${PERIOD}(?:,? ${PERIOD})*)`);

/** The text of `[days] [EXC days] periods [EXC days]`. */
interface RuleText {
  prefix: string;
  periods: string;
  suffix: string;
}

function trimSeparators(text: string): string {
  return text.replace(/^[, ]+|[, ]+$/g, '');
}

/** Between two period lists, an `EXC` clause belongs to the first, up to the next comma. */
function splitRules(text: string): RuleText[] {
  const parts = text.split(PERIOD_LIST).map(trimSeparators);
  const rules: RuleText[] = [];
  let prefix = parts[0] ?? '';
  for (let index = 1; index < parts.length; index += 2) {
    const [periods = '', following = ''] = parts.slice(index, index + 2);
    const isLast = index + 2 === parts.length;
    const suffix = isLast ? following : (/^EXC [^,]*,/.exec(following)?.[0] ?? '');
    rules.push({ prefix, periods, suffix: trimSeparators(suffix) });
    prefix = trimSeparators(following.slice(suffix.length));
  }
  return rules;
}

function parseTime(text: string): ScheduleTime {
  const [event, direction, minutes = 0] = text.split('_');
  if (event === 'SR' || event === 'SS') {
    const origin = event === 'SR' ? 'sunrise' : 'sunset';
    return { origin, offsetMin: Number(minutes) * (direction === 'MINUS' ? -1 : 1) };
  }
  const minute = Number(text.slice(2));
  const offsetMin = Number(text.slice(0, 2)) * 60 + minute;
  if (minute > 59 || offsetMin > MINUTES_PER_DAY)
    throw new ScheduleSyntaxError(`"${text}" is not a time of day`);
  return { origin: 'midnight', offsetMin };
}

function parsePeriod(text: string): SchedulePeriod {
  const [start = '', end = ''] = text.split('-');
  return { start: parseTime(start), end: parseTime(end) };
}

function parseRule({ prefix, periods, suffix }: RuleText, parser: DayListParser): ScheduleRule {
  if (/EXC .*,/.test(prefix) || (suffix && !suffix.startsWith('EXC ')))
    throw new ScheduleSyntaxError(`The days of "${periods}" are ambiguous`);
  const [days = '', ...exceptions] = `${prefix || EVERY_DAY} ${suffix}`
    .split(' EXC ')
    .map(trimSeparators);
  const isListed = parser.parseDays(days);
  const exclusions = exceptions.map(text => parser.parseExceptions(text));
  return {
    includesDay: date => isListed(date) && !exclusions.some(isExcluded => isExcluded(date)),
    periods: periods.split(/,? /).map(parsePeriod),
  };
}

/** `0800-1400 MON-FRI` is unambiguous as a sole rule. A trailing number may be a truncated time. */
function moveTrailingDaysFirst(rules: RuleText[]): RuleText[] {
  const [rule] = rules;
  if (!rule || rules.length > 1 || rule.prefix || !/^(?!EXC)[A-Z]/.test(rule.suffix)) return rules;
  return [{ prefix: rule.suffix, periods: rule.periods, suffix: '' }];
}

/** Parses a NOTAM's item D. Returns null unless every token has exactly one reading. */
export function parseSchedule(schedule: string): ScheduleRule[] | null {
  const text = NORMALISATIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    schedule.toUpperCase(),
  );
  const parser = new DayListParser();
  try {
    const rules = moveTrailingDaysFirst(splitRules(text)).map(rule => parseRule(rule, parser));
    return rules.length > 0 ? rules : null;
  } catch (error) {
    if (error instanceof ScheduleSyntaxError) return null;
    throw error;
  }
}
