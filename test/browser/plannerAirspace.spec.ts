import { MADRID_TIME_ZONE } from '@vencejo/core';
import moment from 'moment-timezone';
import { getSamplePath, HAS_SAMPLES } from '../../core/test/support/samples';
import { getSampleNotamEndMs, SAMPLE_SITES } from '../../dev/providers/enaire';
import { importAirspaceFiles } from '../../server/src/features/airspace/importFiles';
import { SQUARE_OFFSETS, waitForOnlyFlight } from '../support/PlannerDriver';
import { expect, test } from '../support/plannerFixtures';

const { aerodromeRing, clear, restricted } = SAMPLE_SITES;

test('acceptance 3: a polygon over a restricted zone names it and stores a ZoneHit', async ({
  app,
  planner,
  pilot,
}) => {
  await planner.openAt(restricted.position);
  await planner.drawPolygon(SQUARE_OFFSETS);
  await expect(planner.banner).toContainText(app.t('airspace.verdicts.permission_needed'));
  await expect(planner.banner).toContainText(restricted.name);
  await app.saveScreenshot('planner-polygon');

  const flight = await planner.saveFlight(pilot);
  expect(flight.geometry.type).toBe('Polygon');
  expect(flight.zoneHits).toMatchObject([{ identifier: restricted.identifier, applies: 'yes' }]);
});

test('a conflict clears with height and time, and the verdict is stale after an offline restart', async ({
  app,
  planner,
  pilot,
}) => {
  const clearVerdict = app.t('airspace.verdicts.no_published_restriction');
  await planner.openAt(aerodromeRing.position);
  await planner.drawPolygon([
    [-30, -30],
    [30, -30],
    [0, 25],
  ]);
  await expect(planner.banner).toContainText(aerodromeRing.identifier);

  await planner.setHeight(20);
  await expect(planner.banner).not.toContainText(aerodromeRing.identifier);
  await expect(planner.banner).toContainText(aerodromeRing.notamName);

  const notamEnd = moment.tz(getSampleNotamEndMs(Date.now()), MADRID_TIME_ZONE);
  await planner.getValueButton(app.t('planner.time.title')).click();
  await app.pickDate(app.t('planner.time.date'), notamEnd.format('YYYY-MM-DD'));
  await planner.confirmDialog();
  await expect(planner.banner).toContainText(clearVerdict);
  await expect(planner.banner).not.toContainText(app.t('common.stale'));

  const { title } = await planner.saveFlight(pilot);
  await app.setDeviceState({ isOffline: true });
  await app.launch();
  await planner.openFlight(title);
  await expect(planner.banner).toContainText(clearVerdict);
  await expect(planner.banner).toContainText(app.t('common.stale'));
  await app.saveScreenshot('planner-offline');
});

test('saving during a check stores the hits of the saved area', async ({
  app,
  page,
  planner,
  pilot,
}) => {
  await planner.openAt(clear.position);
  let releaseResponses!: () => void;
  const responsesReleased = new Promise<void>(resolve => (releaseResponses = resolve));
  await page.route(/\/api\/airspace/, route => responsesReleased.then(() => route.continue()));
  await planner.goToCoordinates(aerodromeRing.position);
  const saveButton = app.getButton(app.t('common.save'));
  await saveButton.click();
  await expect(saveButton).toHaveAttribute('aria-busy', 'true');

  releaseResponses();
  const { zoneHits } = await waitForOnlyFlight(pilot);
  expect(zoneHits.map(hit => hit.identifier)).toContain(aerodromeRing.identifier);
});

test('a tap with the zones tool lists every zone at that point', async ({ app, planner }) => {
  await planner.openAt(aerodromeRing.position);
  await planner.selectTool('zones');
  await planner.tapMap([-40, 0]);
  await expect(planner.dialog).toContainText(aerodromeRing.name);
  await expect(planner.dialog).toContainText(aerodromeRing.notamName);
  await app.saveScreenshot('planner-zones');
});

test('a long press lists the zones without moving the circle', async ({ app, planner }) => {
  await planner.openAt(restricted.position);
  await planner.tapMap([-40, 0], { button: 'right' });
  await expect(planner.dialog).toContainText(restricted.name);
  await app.getButton(app.t('common.close')).click();
  await expect(app.getButton(app.t('planner.undo'))).toBeDisabled();
});

test('dragging the sheet up reveals the hit list', async ({ app, page, planner }) => {
  await planner.openAt(restricted.position);
  await expect(page.getByTestId('hits-yes')).not.toBeInViewport();
  await planner.dragBy(page.getByTestId('sheet-handle'), [0, -550]);
  await expect(page.getByTestId('hits-yes')).toBeInViewport();
  await app.saveScreenshot('planner-expanded');
});

test('collapsing a scrolled sheet shows the verdict again', async ({ app, page, planner }) => {
  await planner.openAt(aerodromeRing.position);
  await planner.banner.click();
  await page.getByTestId('zone-row').first().hover();
  await page.mouse.wheel(0, 400);
  await expect(planner.banner).not.toBeInViewport();
  await app.getButton(app.t('planner.showMap')).click({ position: { x: 100, y: 20 } });
  await expect(planner.banner).toBeInViewport({ ratio: 1 });
});

test('a hidden layer stays hidden after a restart and is still checked', async ({
  app,
  page,
  planner,
}) => {
  const countPaintedTiles = () =>
    planner.map
      .locator('.zones canvas')
      .evaluateAll(
        (tiles: HTMLCanvasElement[]) =>
          tiles.filter(tile =>
            tile.getContext('2d')!.getImageData(0, 0, tile.width, tile.height).data.some(Boolean),
          ).length,
      );
  await planner.openAt(restricted.position);
  await expect.poll(countPaintedTiles).toBeGreaterThan(0);
  await app.getButton(app.t('planner.layers.title')).click();
  await page.getByRole('switch', { name: app.t('airspace.layers.geozones') }).click();
  await expect.poll(countPaintedTiles).toBe(0);

  await app.launch();
  await planner.openAt(restricted.position);
  await expect(app.getText(app.t('planner.layers.hiddenCount', { count: 1 }))).toBeVisible();
  await expect(planner.banner).toContainText(restricted.name);
});

test('the NOTAM portal button opens ENAIRE’s portal', async ({ app, planner }) => {
  await planner.open();
  await app.getButton(app.t('planner.notamPortal')).click();
  expect((await app.getDeviceState()).lastOpenedUrl).toBe('https://notampib.enaire.es/icaro');
});

test.describe('with ENAIRE’s Catalan zones', () => {
  test.skip(!HAS_SAMPLES, 'SAMPLES_DIR is not set');
  test.afterEach(({ stack }) => stack.server.runJob('airspace-aero'));

  test('a circle on the Sagrada Família names and stores LEBL45 and LESP0', async ({
    app,
    planner,
    pilot,
  }) => {
    const path = getSamplePath('airspace/ed318-aero-catalonia-2025-05.geojson.gz');
    await importAirspaceFiles(app.server.context, 'aero', [path]);
    await planner.openAt([2.1744, 41.4036]);
    await expect(planner.banner).toContainText('LEBL45');
    await expect(planner.banner).toContainText('LESP0');
    await app.saveScreenshot('planner-sagrada-familia');

    const { zoneHits } = await planner.saveFlight(pilot);
    expect(zoneHits.map(hit => hit.identifier)).toEqual(
      expect.arrayContaining(['LEBL45', 'LESP0']),
    );
  });
});
