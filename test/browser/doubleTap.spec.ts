import type { Locator } from '@playwright/test';
import { SAMPLE_SITES } from '../../dev/providers/enaire/sampleSites';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook, signInWithFlight } from '../support/flights';
import { PlannerDriver } from '../support/PlannerDriver';

const TAP_INTERVAL_MS = 150;

test.beforeEach(({ page }) => page.clock.install());

/** Taps one point twice. The page's clock is paused, so the interval holds on a slow machine. */
async function doubleTap(app: AppDriver, target: Locator, isFirstTapDone: () => Promise<boolean>) {
  const { clock, mouse } = app.page;
  await target.hover();
  await clock.pauseAt((await app.page.evaluate(() => Date.now())) + 5000);
  await mouse.down();
  await mouse.up();
  await expect(async () => {
    await clock.runFor(10);
    expect(await isFirstTapDone()).toBe(true);
  }).toPass({ timeout: 15_000 });
  await clock.runFor(TAP_INTERVAL_MS);
  await mouse.down();
  await mouse.up();
  await clock.resume();
  await app.waitUntilTappable();
}

test("a double tap on the planner's Save does not also submit the flight", async ({ app }) => {
  await signInWithFlight(app);
  await new PlannerDriver(app).openAt(SAMPLE_SITES.clear.position);
  const submitButton = app.getButton(app.t('flights.actions.submit'));
  await doubleTap(app, app.getButton(app.t('common.save')), () => submitButton.isVisible());
  await expect(submitButton).toBeEnabled();
});

test('a double tap on Back leaves one screen', async ({ app }) => {
  await app.signIn(await app.createPilot());
  await app.getButton(app.t('home.settings')).click();
  await app.getText(app.t('settings.profileHint')).click();
  const signOutButton = app.getButton(app.t('settings.signOut.action'));
  await doubleTap(app, app.getButton(app.t('common.back')), () => signOutButton.isVisible());
  await expect(signOutButton).toBeVisible();
});

test('a double tap that opens a sheet does not close it again', async ({ app, page }) => {
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  const sheet = page.getByRole('dialog');
  await doubleTap(app, app.getButton(app.t('flights.actions.menu')), () => sheet.isVisible());
  await expect(sheet).toBeVisible();
});

test('a double tap on Continue advances a wizard by one step', async ({ app }) => {
  await signInWithFlight(app);
  await app.getTab('Fleet').click();
  await app.getText('DJI Mini 4 Pro').click();
  await app.getButton(/^Edit/).click();
  const secondStep = app.getText(app.t('fleet.wizard.steps.traits.title'));
  await doubleTap(app, app.getButton(app.t('common.continue')), () => secondStep.isVisible());
  await expect(secondStep).toBeVisible();
});

test("a double tap on a sheet's Done does not press the button beneath it", async ({
  app,
  page,
}) => {
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await page.getByRole('button', { name: `${app.t('flights.fields.time')}:` }).click();
  await doubleTap(app, app.getButton(app.t('common.done')), () =>
    page.getByRole('dialog').isHidden(),
  );
  await expect(app.getButton(app.t('flights.actions.submit'))).toBeEnabled();
});
