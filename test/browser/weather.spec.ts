import { addDays, getLocalDate, MADRID_TIME_ZONE, toInstant } from '@vencejo/core';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, openFlightFromLogbook, signInWithFlight } from '../support/flights';

function getDateInDays(dayCount: number) {
  return addDays(getLocalDate(Date.now(), MADRID_TIME_ZONE), dayCount);
}

async function openNoonFlight(app: AppDriver, dayCount = 1) {
  const plannedStart = toInstant(getDateInDays(dayCount), '12:00', MADRID_TIME_ZONE);
  const records = await signInWithFlight(app, { plannedStart, isUrban: false });
  await openFlightFromLogbook(app);
  return records;
}

async function expectVerdict(app: AppDriver, level: 'high' | 'unknown' | 'clear') {
  const verdict = app.page.getByTestId('weather-verdict');
  await expect(verdict).toHaveText(app.t(`weather.verdict.${level}`));
  await app.page.getByTestId('weather-card').evaluate(card => card.scrollIntoView());
}

test('acceptance 4: 13 m/s wind and Kp 5 both show as high warnings', async ({ app, stack }) => {
  stack.standIns.switches.isStorm = true;
  await openNoonFlight(app);
  await expect(app.page.getByTestId('weather-warning-wind')).toHaveText(
    /^Wind 13\sm\/s\s?at 12:00; limit 10\sm\/s.*High$/,
  );
  await expect(app.page.getByTestId('weather-warning-kp')).toHaveText(/^Kp 5 .*High$/);
});

for (const language of ['en', 'es'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('taking a better time clears the warnings of a storm', async ({ app, stack }) => {
      stack.standIns.switches.isStorm = true;
      const { pilot, flightId } = await openNoonFlight(app);
      await expectVerdict(app, 'high');
      const windows = app.page.getByTestId('better-times').getByRole('button');
      await expect(windows).toHaveCount(3);
      await app.saveScreenshot('weather-storm');

      await windows.first().click();
      await expectVerdict(app, 'clear');
      await expect(app.page.getByTestId(/^weather-warning-/)).toHaveCount(0);
      await app.saveScreenshot('weather-clear');

      await app.getButton(app.t('flights.actions.submit')).click();
      await expect
        .poll(() => fetchServerFields(pilot, flightId))
        .toMatchObject({
          plannedStart: expect.stringContaining(getDateInDays(2)),
          weatherSnapshot: { warnings: [], stale: false },
        });
    });
  });
}

test('after an offline restart the last forecast shows as stale', async ({ app }) => {
  await openNoonFlight(app);
  await expectVerdict(app, 'clear');
  await app.setDeviceState({ isOffline: true });
  await app.launch();
  await openFlightFromLogbook(app);
  await expectVerdict(app, 'unknown');
  await expect(app.page.getByTestId('weather-card')).toContainText(
    /Stale.*is from \d+ \w+ \d{4}, \d\d:\d\d/,
  );
  await expect(app.page.getByTestId('weather-chart')).toBeVisible();
  await app.saveScreenshot('weather-stale');
});

test('a retry after a provider outage removes the stale label', async ({ app, stack }) => {
  await openNoonFlight(app);
  await expectVerdict(app, 'clear');
  stack.standIns.switches.isProviderDown = true;
  await app.getButton(app.t('common.back')).click();
  await openFlightFromLogbook(app);
  await expectVerdict(app, 'unknown');
  stack.standIns.switches.isProviderDown = false;
  await app.page
    .getByTestId('weather-card')
    .getByRole('button', { name: app.t('common.retry') })
    .click();
  await expectVerdict(app, 'clear');
});

test("a flight beyond the forecast says so instead of taking today's storm", async ({
  app,
  stack,
}) => {
  stack.standIns.switches.isStorm = true;
  await openNoonFlight(app, 10);
  await expectVerdict(app, 'unknown');
  const availableDay = Number(getDateInDays(6).slice(-2));
  await expect(app.getText(new RegExp(`reach this flight on \\w+ ${availableDay} `))).toBeVisible();
  await app.saveScreenshot('weather-beyond-forecast');
});

test('the fifth day says that its Kp is from the outlook', async ({ app }) => {
  await openNoonFlight(app);
  await app.page.getByTestId('weather-forecast').getByRole('tab').nth(4).click();
  await expect(app.getText(app.t('weather.chart.outlookNote'))).toBeVisible();
});

test('tapping a plot selects its hour', async ({ app }) => {
  await openNoonFlight(app);
  const plot = app.page.getByTestId('weather-plot-wind');
  await expect(plot.locator('svg')).toBeVisible();
  await plot.click({ position: { x: (await plot.boundingBox())!.width - 3, y: 40 } });
  await expect(app.page.getByTestId('weather-selected-hour')).toHaveText('23:00–00:00');
});
