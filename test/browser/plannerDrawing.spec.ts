import { circle, distance, featureCollection } from '@turf/turf';
import type { CircleArea, PolygonArea } from '@vencejo/core';
import { SAMPLE_SITES } from '../../dev/providers/enaire';
import { SQUARE_OFFSETS } from '../support/PlannerDriver';
import { expect, test } from '../support/plannerFixtures';

const { clear, restricted } = SAMPLE_SITES;

test('dragging moves and resizes the circle', async ({ planner, pilot }) => {
  const metresPerPixel = 7.35;
  await planner.openAt(clear.position);
  await planner.dragBy(planner.getHandles('radius'), [40, 0]);
  await planner.dragBy(planner.getHandles('center'), [0, 100]);

  const { coordinates, radiusM } = (await planner.saveFlight(pilot)).geometry as CircleArea;
  expect(radiusM / (100 + 40 * metresPerPixel)).toBeCloseTo(1, 1);
  const movedM = distance(clear.position, coordinates, { units: 'meters' });
  expect(movedM / (100 * metresPerPixel)).toBeCloseTo(1, 1);
});

test('a typed radius over the limit is explained and not applied', async ({ app, planner }) => {
  await planner.openAt(clear.position);
  await planner.getValueButton(app.t('planner.radius.title')).click();
  const field = app.getField(app.t('planner.radius.field'));
  await field.clear();
  await field.pressSequentially('2500');
  await expect(planner.dialog).toContainText('Enter a number from 10 m to 2,000 m.');
  await app.getButton(app.t('common.close')).click();
  await expect(planner.map.locator('.length')).toHaveText('100 m');
});

test('vertices are inserted, deleted and restored by undo', async ({ app, planner }) => {
  await planner.openAt(clear.position);
  await planner.drawPolygon(SQUARE_OFFSETS);
  const vertices = planner.getHandles('vertex');
  await expect(planner.map.locator('.length')).toHaveText(Array(4).fill(/^88\d m$/));

  await planner.dragBy(planner.getHandles('midpoint').first(), [0, -50]);
  await expect(vertices).toHaveCount(5);
  await vertices.last().click();
  await app.saveScreenshot('planner-vertex');
  await app.getButton(app.t('common.delete')).click();
  await expect(vertices).toHaveCount(4);
  await app.getButton(app.t('planner.undo')).click();
  await expect(vertices).toHaveCount(5);
});

test('a polygon whose sides cross says so and cannot be saved', async ({ app, planner }) => {
  await planner.openAt(clear.position);
  await planner.drawPolygon(SQUARE_OFFSETS);
  await planner.dragBy(planner.getHandles('vertex').first(), [170, 50]);
  await expect(app.getText(app.t('planner.areaErrors.selfIntersecting'))).toBeVisible();
  await expect(app.getButton(app.t('common.save'))).toBeDisabled();
  await app.saveScreenshot('planner-invalid');
});

test('denied location opens search, and the chosen place titles the flight', async ({
  app,
  planner,
  pilot,
}) => {
  await app.setDeviceState({ isLocationDenied: true });
  await planner.open();
  await expect(planner.dialog).toContainText(app.t('planner.location.missing'));
  await app.saveScreenshot('planner-denied');
  await app.getField(app.t('planner.search.field')).fill('gerona');
  await app
    .getButton(/^Girona/)
    .first()
    .click();

  expect(await planner.saveFlight(pilot)).toMatchObject({
    title: 'Girona',
    geometry: { coordinates: [expect.closeTo(2.82, 1), expect.closeTo(41.98, 1)] },
  });
});

test('denied location centres the map on Madrid', async ({ app, planner, pilot }) => {
  await app.setDeviceState({ isLocationDenied: true });
  await planner.open();
  await app.getButton(app.t('common.close')).click();
  await expect(planner.map.locator('.scale-bar')).toHaveText('5 km');
  await app.saveScreenshot('planner-empty');
  await planner.tapMap([0, 0]);

  expect((await planner.saveFlight(pilot)).geometry.coordinates).toEqual([
    expect.closeTo(-3.7, 1),
    expect.closeTo(40.42, 1),
  ]);
});

test('offline, a name search fails and coordinates still work', async ({ app, planner }) => {
  await planner.openAt(clear.position);
  await app.setDeviceState({ isOffline: true });
  await planner.search('Sevilla');
  await expect(planner.dialog).toContainText(app.t('planner.search.failedTitle'));
  await app.saveScreenshot('planner-search-failed');

  await app.getField(app.t('planner.search.field')).fill(`37°23'24"N 5°59'24"W`);
  await app.getButton('37.39000, -5.99000').click();
  await expect(planner.banner).toContainText(app.t('airspace.verdicts.check_incomplete'));
  await app.saveScreenshot('planner-incomplete');
});

test('the pilot picks among imported outlines, and an oversized one is refused', async ({
  app,
  planner,
}) => {
  const outlines = featureCollection([
    circle(clear.position, 2, { properties: { name: 'Estate' } }),
    circle(restricted.position, 0.2, { steps: 5, properties: { name: '<b>Range</b>' } }),
  ]);
  await planner.openAt(clear.position);
  await planner.importFile('fields.geojson', JSON.stringify(outlines));
  await expect(planner.dialog).toContainText('It must be under 10 km².');
  await expect(app.getButton(/^Estate/)).toHaveCount(0);
  await app.saveScreenshot('planner-import');

  await app.getButton(/^<b>Range<\/b>/).click();
  await expect(planner.getHandles('vertex')).toHaveCount(5);
  await expect(planner.banner).toContainText(restricted.name);
});

test('an imported outline of 5,000 vertices shows few handles and is saved whole', async ({
  app,
  planner,
  pilot,
}) => {
  await planner.openAt(clear.position);
  await planner.importFile(
    'lake.geojson',
    JSON.stringify(circle(clear.position, 0.4, { steps: 5000 })),
  );
  await expect(planner.getHandles('vertex').first()).toBeVisible();
  expect(await planner.getHandles('vertex').count()).toBeLessThan(30);
  await app.saveScreenshot('planner-dense');

  const { coordinates } = (await planner.saveFlight(pilot)).geometry as PolygonArea;
  expect(coordinates[0]).toHaveLength(5001);
});

test('an unreadable file is reported with its cause', async ({ app, planner }) => {
  await planner.open();
  await planner.importFile('field.kml', '<kml><Placemark>');
  await expect(app.getText(app.t('planner.import.errors.malformedFile'))).toBeVisible();
});

test('a coarse location fix is flagged until the circle is moved', async ({ app, planner }) => {
  const warning = app.getText(app.t('planner.location.coarse', { accuracy: '2,000 m' }));
  await app.setDeviceState({ accuracyM: 2000 });
  await planner.openAt(clear.position);
  await expect(warning).toBeVisible();
  await app.saveScreenshot('planner-coarse');
  await planner.tapMap([-60, 60]);
  await expect(warning).toBeHidden();
});

test('leaving an unsaved drawing asks first', async ({ app, planner }) => {
  await planner.openAt(clear.position);
  await planner.drawPolygon(SQUARE_OFFSETS.slice(0, 2));
  await app.getButton(app.t('common.back')).click();
  await app.getButton(app.t('common.unsaved.keepEditing')).click();
  await expect(planner.getHandles('vertex')).toHaveCount(2);
});
