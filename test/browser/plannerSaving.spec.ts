import { MS_PER_HOUR } from '@vencejo/core';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import { getSampleNotamEndMs, SAMPLE_SITES } from '../../dev/providers/enaire';
import { createRecord } from '../../server/test/support/syncRequests';
import { createTeamAccounts, setMembership } from '../../server/test/support/teamAccounts';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, signInWithFlight } from '../support/flights';
import { PlannerDriver, pullFlights } from '../support/PlannerDriver';

const { aerodromeRing, clear, restricted } = SAMPLE_SITES;

test('a returning pilot submits a flight from Home in three taps, with no typing', async ({
  app,
}) => {
  const { pilot, droneId } = await signInWithFlight(app);
  await app.setDeviceState({ coordinates: clear.position });
  await app.getButton(app.t('home.newFlight')).click();
  await app.getButton(app.t('common.save')).click();
  await app.getButton(app.t('flights.actions.submit')).click();

  const geometry = { type: 'Point', coordinates: clear.position, radiusM: 100 };
  await expect
    .poll(() => pullFlights(pilot))
    .toContainEqual(expect.objectContaining({ status: 'planned', droneId, geometry }));
});

test('planning again copies the area and height into a new draft', async ({ app }) => {
  const earlier = { title: 'Vineyard', maxHeightM: 35 };
  const { pilot } = await signInWithFlight(app, {
    ...earlier,
    plannedStart: '2025-05-01T10:00:00Z',
  });
  const planner = new PlannerDriver(app);
  await planner.openAt(restricted.position);
  await app.getButton(app.t('planner.planAgain.action')).click();
  await app.saveScreenshot('planner-again');
  await planner.dialog.getByText(earlier.title).click();
  await app.getButton(app.t('common.save')).click();

  await expect.poll(() => pullFlights(pilot)).toHaveLength(2);
  const copy = (await pullFlights(pilot)).find(
    flight => Date.parse(flight.plannedStart) > Date.now(),
  );
  expect(copy).toMatchObject({ ...earlier, geometry: { coordinates: clear.position } });
});

test('one tap adopts the height that needs no permission', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app, {
    geometry: { type: 'Point', coordinates: aerodromeRing.position, radiusM: 100 },
    plannedStart: new Date(getSampleNotamEndMs(Date.now()) + 12 * MS_PER_HOUR).toISOString(),
  });
  await new PlannerDriver(app).openFlight();
  await app.saveScreenshot('planner-stay-under');
  await app.getButton(new RegExp(`^${app.t('airspace.stayUnder')}`)).click();
  await app.getButton(app.t('common.save')).click();

  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({ maxHeightM: 25, airspaceSnapshot: { verdict: 'no_published_restriction' } });
});

test('moving a submitted flight renews its hits and forecast', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app, { status: 'planned', isUrban: true });
  const planner = new PlannerDriver(app);
  await planner.openFlight();
  await planner.goToCoordinates(restricted.position);
  await app.getButton(app.t('common.save')).click();

  await expect(app.getText(app.t('flights.title'))).toBeVisible();
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({
      status: 'planned',
      isUrban: false,
      zoneHits: [{ identifier: restricted.identifier }],
      weatherSnapshot: expect.anything(),
    });
});

test('a team pilot confirms before a changed plan goes back for approval', async ({ app }) => {
  const { teamId } = await createTeamAccounts(app.server);
  const pilot = await app.createPilot();
  await setMembership(app.server, pilot, teamId, 'pilot');
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const fields = buildFlightFields({ droneId, status: 'pending_approval' });
  const flightId = await createRecord(pilot, 'flight', fields);
  await app.signIn(pilot);

  const planner = new PlannerDriver(app);
  await planner.openFlight();
  await planner.setHeight(90);
  await app.getButton(app.t('common.save')).click();
  await app.getButton(app.t('planner.resubmit.confirm')).click();
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({ status: 'pending_approval', maxHeightM: 90 });
});
