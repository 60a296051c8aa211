import { expect, test } from 'vitest';
import { convertHeight, convertSpeed, convertTemperature, parseNumberInput } from '../src';

test.each([
  ['12,5', 'decimal', 12.5],
  ['12.5', 'decimal', 12.5],
  [' 1 200 ', 'decimal', 1200],
  ['0,250', 'decimal', 0.25],
  ['1.200', 'decimal', null],
  ['1.200', 'integer', 1200],
  ['1,200', 'integer', 1200],
  ['1e3', 'integer', null],
  ['', 'integer', null],
] as const)('parses %j in a %s field as %s', (input, kind, expected) => {
  expect(parseNumberInput(input, kind)).toBe(expected);
});

test('converts 10 m/s to knots', () => expect(convertSpeed(10, 'knots')).toBeCloseTo(19.44));
test('converts 120 m to feet', () => expect(convertHeight(120, 'feet')).toBeCloseTo(393.7));
test('converts 40 °C to Fahrenheit', () => expect(convertTemperature(40, 'fahrenheit')).toBe(104));
