import { MS_PER_HOUR } from '@vencejo/core';
import { buildCircle, buildFreshLayers } from '../../core/test/support/zones';
import {
  buildCircleRing,
  buildNotam,
  buildSampleNotams,
  SAMPLE_SITES,
} from '../../dev/providers/enaire';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook, signInWithFlight } from '../support/flights';
import { PlannerDriver } from '../support/PlannerDriver';

function getBanner(app: AppDriver) {
  return app.page.getByTestId('verdict-banner');
}

async function openClearFlight(app: AppDriver) {
  const checkedAt = new Date().toISOString();
  await signInWithFlight(app, {
    status: 'planned',
    airspaceSnapshot: {
      verdict: 'no_published_restriction',
      freeHeightM: 120,
      covered: true,
      layers: buildFreshLayers(checkedAt),
      checkedAt,
    },
  });
  await openFlightFromLogbook(app);
}

test.afterEach(async ({ stack }) => {
  stack.standIns.enaire.overrides = {};
  await stack.server.runJob('airspace-notam');
});

test('a saved flight reports a NOTAM published since it was planned', async ({ app, stack }) => {
  const notam = buildNotam(
    { notamId: 'X1/27' },
    buildCircleRing(SAMPLE_SITES.clear.position, 1000),
  );
  stack.standIns.enaire.overrides = {
    layers: { notams: [...buildSampleNotams(Date.now()), notam] },
  };
  await stack.server.runJob('airspace-notam');
  await openClearFlight(app);

  await expect(app.getText('1 new NOTAM since you planned')).toBeVisible();
  await expect(getBanner(app)).toContainText(/Permission needed.*X1\/27/);
  await app.saveScreenshot('airspace-new-notam');
});

test('offline, a clear verdict turns stale and then incomplete as time passes', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openClearFlight(app);
  await expect(getBanner(app)).toContainText('No published restriction found');
  await expect(getBanner(app)).not.toContainText('Stale');

  await app.setDeviceState({ isOffline: true });
  await expect(getBanner(app)).toContainText(/^No published restriction found.*Stale/);

  await page.clock.fastForward(3 * MS_PER_HOUR);
  await expect(getBanner(app)).toContainText(/^Check incomplete.*Too old: NOTAMs.*Last result/);
  await getBanner(app).scrollIntoViewIfNeeded();
  await app.saveScreenshot('airspace-too-old');
});

test('a server that does not answer leaves the stored verdict, marked stale', async ({
  app,
  page,
}) => {
  await openClearFlight(app);
  await expect(getBanner(app)).toContainText('No published restriction found');

  await page.route(/\/api\/airspace/, () => undefined);
  await app.launch();
  await openFlightFromLogbook(app);
  await expect(getBanner(app)).toContainText(/^No published restriction found.*Stale/);
});

test('an aerodrome floor may apply until the ground elevation arrives', async ({ app, page }) => {
  await page.route(/\/api\/site/, route => route.abort());
  await signInWithFlight(app, {
    geometry: buildCircle(SAMPLE_SITES.aerodromeRing.position),
    maxHeightM: 20,
  });
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.showZones')).click();
  await expect(page.getByTestId('hits-maybe')).toContainText(
    app.t('airspace.uncertainties.groundUnknown'),
  );
  const checkAgain = app.getButton(app.t('airspace.checkAgain'));
  await expect(checkAgain).toBeVisible();

  await page.unrouteAll();
  await checkAgain.click();
  await expect(page.getByTestId('hits-above')).toContainText(SAMPLE_SITES.aerodromeRing.identifier);
});

test("a flight's stored ground is not used for a different area", async ({ app, page }) => {
  await page.route(/\/api\/site/, route => route.abort());
  await signInWithFlight(app, { site: { ground: { minM: 0, maxM: 0 } } });
  const planner = new PlannerDriver(app);
  await planner.openFlight();
  await expect(planner.banner).toContainText('No published restriction found');

  // Over ground at sea level, this zone's floor would be far above the flight.
  await planner.goToCoordinates(SAMPLE_SITES.aerodromeRing.position);
  await expect(planner.banner).toContainText(SAMPLE_SITES.aerodromeRing.identifier);
});
