import { addDays, CANARY_TIME_ZONE, MADRID_TIME_ZONE, toInstant } from '@vencejo/core';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, openFlightFromLogbook, signInWithFlight } from '../support/flights';

const NEXT_YEAR = new Date().getFullYear() + 1;
const FLIGHT_DATE = `${NEXT_YEAR}-01-31`;
const PLANNED_START = toInstant(FLIGHT_DATE, '10:00', MADRID_TIME_ZONE);

/** Opens a draft, and returns a function that fetches its start from the server. */
async function openDraft(app: AppDriver, overrides = {}) {
  const { pilot, flightId } = await signInWithFlight(app, {
    plannedStart: PLANNED_START,
    ...overrides,
  });
  await openFlightFromLogbook(app);
  return async () => (await fetchServerFields(pilot, flightId))?.plannedStart;
}

function getPickerField(app: AppDriver, name: 'date' | 'time') {
  return app.page.getByRole('button', { name: `${app.t(`flights.fields.${name}`)}:` });
}

test('the calendar opens on the selected day', async ({ app, page }) => {
  await openDraft(app);
  await getPickerField(app, 'date').click();
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveAccessibleName(
    new RegExp(`31 January ${NEXT_YEAR}`),
  );
});

test('a day of the next month takes two taps', async ({ app, page }) => {
  const fetchStart = await openDraft(app);
  await getPickerField(app, 'date').click();
  await app.getButton(app.t('common.calendar.month.next')).click();
  await page.getByRole('radio', { name: / 1 February/ }).click();
  await expect.poll(fetchStart).toBe(toInstant(addDays(FLIGHT_DATE, 1), '10:00', MADRID_TIME_ZONE));
});

test('a summer day in another year keeps the local time', async ({ app }) => {
  const fetchStart = await openDraft(app);
  await app.pickDate(app.t('flights.fields.date'), `${NEXT_YEAR + 2}-07-15`);
  await expect.poll(fetchStart).toBe(`${NEXT_YEAR + 2}-07-15T08:00:00.000Z`);
});

test("a chosen time is in the site's time zone", async ({ app, page }) => {
  const geometry = { type: 'Point', coordinates: [-16.6, 28.2], radiusM: 100 };
  const fetchStart = await openDraft(app, { geometry });
  await getPickerField(app, 'time').click();
  await page.getByRole('combobox', { name: 'HH' }).selectOption('17');
  await page.getByRole('combobox', { name: 'MM' }).selectOption('45');
  await app.getButton(app.t('common.done')).click();
  await expect.poll(fetchStart).toBe(toInstant(FLIGHT_DATE, '17:45', CANARY_TIME_ZONE));
});

test('closing the time picker keeps the time', async ({ app, page }) => {
  await openDraft(app);
  await getPickerField(app, 'time').click();
  await page.getByRole('combobox', { name: 'HH' }).selectOption('17');
  await app.getButton(app.t('common.close')).click();
  await expect(getPickerField(app, 'time')).toHaveText('10:00');
});
