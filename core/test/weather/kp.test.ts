import { expect, test } from 'vitest';
import { buildKpReport, weatherWarnings } from '../../src';
import type { KpSlot } from '../../src';
import { buildWeather, MIDDAY_FLIGHT } from '../support/weather';

const NOW_MS = Date.parse(MIDDAY_FLIGHT.start);

function buildSlot(dayAndHour: string, kp: number, source: KpSlot['source']): KpSlot {
  return { start: `2027-06-${dayAndHour}:00:00.000Z`, kp, source };
}

const ENDED_STORM_SLOTS = [
  buildSlot('10T06', 5.67, 'observed'),
  buildSlot('10T09', 2, 'forecast'),
  buildSlot('10T12', 1.67, 'forecast'),
];

test('the current Kp is chosen by time, whatever the row order', () => {
  const slots = [
    buildSlot('10T09', 3, 'forecast'),
    buildSlot('10T06', 1, 'observed'),
    buildSlot('10T03', 6, 'observed'),
    buildSlot('12T21', 7, 'forecast'),
  ];
  expect(buildKpReport(slots, [], NOW_MS).current).toBe(3);
});

test('the current Kp shows a storm observed in the slot that has just ended', () => {
  expect(buildKpReport(ENDED_STORM_SLOTS, [], NOW_MS).current).toBe(5.67);
});

test('a flight starting now is warned of a storm observed in the slot that has just ended', () => {
  const weather = buildWeather();
  const kp = { ...weather.kp!, ...buildKpReport(ENDED_STORM_SLOTS, [], NOW_MS) };
  expect(weatherWarnings({ ...weather, kp }, MIDDAY_FLIGHT)).toMatchObject([
    { kind: 'kp', level: 'high', value: 6 },
  ]);
});

test('the last observation does not raise later slots', () => {
  expect(buildKpReport(ENDED_STORM_SLOTS, [], NOW_MS).slots.at(-1)?.kp).toBe(1.67);
});

test('the current Kp is unknown when no slot is running', () => {
  expect(buildKpReport([buildSlot('10T03', 1, 'observed')], [], NOW_MS).current).toBeNull();
});

test('the outlook fills only the slots that the forecast lacks', () => {
  const forecastSlot = buildSlot('13T00', 1, 'forecast');
  const outlookSlots = [buildSlot('13T00', 4, 'outlook'), buildSlot('13T03', 4, 'outlook')];
  expect(buildKpReport([forecastSlot], outlookSlots, NOW_MS).slots).toEqual([
    forecastSlot,
    outlookSlots[1],
  ]);
});

test('a warning from the outlook says so', () => {
  const weather = buildWeather({ patchKpSlot: () => ({ kp: 5, source: 'outlook' }) });
  expect(weatherWarnings(weather, MIDDAY_FLIGHT)).toMatchObject([{ kind: 'kp', isOutlook: true }]);
});
