import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addMonths, countDaysBetween, getMonthStart, listMonthWeeks } from '../src';

const dates = fc.integer({ min: 0, max: 30_000 }).map(offset => addDays('1990-01-01', offset));

test('the weeks of a month hold each of its days once, in order', () => {
  const property = fc.property(dates, date => {
    const start = getMonthStart(date);
    const length = countDaysBetween(start, addMonths(start, 1));
    expect(listMonthWeeks(date).flat().filter(Boolean)).toEqual(
      Array.from({ length }, (_value, index) => addDays(start, index)),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('a day stands in the column of its weekday, from Monday', () => {
  const property = fc.property(dates, date => {
    const column = listMonthWeeks(date).flat().indexOf(date) % 7;
    expect((column + 1) % 7).toBe(new Date(date).getUTCDay());
  });
  fc.assert(property, { seed: 1 });
});
