import { CHECKLIST_PHASES, createWeatherSnapshot, MS_PER_HOUR } from '@vencejo/core';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlownFlightFields,
} from '../../core/test/support/records';
import { buildWeather, MIDDAY_FLIGHT } from '../../core/test/support/weather';
import { buildCircle } from '../../core/test/support/zones';
import { SAMPLE_SITES } from '../../dev/providers/enaire';
import { loadUser } from '../../server/src/features/account/loadUser';
import { grantPlan } from '../../server/src/features/billing/grantPlan';
import {
  buildCreation,
  buildEdit,
  createRecord,
  postChanges,
} from '../../server/test/support/syncRequests';
import { setMembership } from '../../server/test/support/teamAccounts';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, openFlightFromLogbook, signInWithFlight } from '../support/flights';
import {
  createReport,
  getChoice,
  MARKUP_LIKE_TITLE,
  openFromMore,
  readSharedPdf,
} from '../support/paperwork';

const LONG_NOTE = 'Replaced the rear left propeller. '.repeat(6).slice(0, 196) + ' END';

async function choosePilot(app: AppDriver, name: string) {
  await app.getButton(/^Pilot: /).click();
  await getChoice(app, name).click();
}

test('acceptance 8: the report of a completed flight has its map, weather and checklists', async ({
  app,
}) => {
  const site = SAMPLE_SITES.restricted;
  const { pilot, flightId } = await signInWithFlight(app, {
    title: MARKUP_LIKE_TITLE,
    geometry: buildCircle(site.position),
  });
  await openFlightFromLogbook(app, MARKUP_LIKE_TITLE);
  await app.getButton(app.t('flights.actions.submit')).click();
  await expect.poll(() => fetchServerFields(pilot, flightId)).toMatchObject({ status: 'planned' });
  const { status, actualStart, actualEnd } = buildFlownFlightFields(25);
  for (const phase of CHECKLIST_PHASES) {
    const items = [
      { text: `Item of ${phase}`, checked: true, note: phase === 'preflight' ? LONG_NOTE : null },
    ];
    await createRecord(pilot, 'checklistRun', { flightId, phase, items, completedAt: actualEnd });
  }
  const startWeatherSnapshot = createWeatherSnapshot(
    buildWeather({ patchHour: () => ({ gustMs: 13 }) }),
    MIDDAY_FLIGHT,
  );
  await postChanges(
    pilot,
    buildEdit(
      'flight',
      flightId,
      { status: 'in_progress', actualStart, startWeatherSnapshot },
      { status: 'planned', actualStart: null, startWeatherSnapshot: null },
    ),
    buildEdit(
      'flight',
      flightId,
      { status, actualEnd },
      { status: 'in_progress', actualEnd: null },
    ),
  ).expect(200);
  await app.launch();
  await openFlightFromLogbook(app, MARKUP_LIKE_TITLE);
  await app.getButton(app.t('flights.actions.exportPdf')).click();

  const { pdf, text } = await createReport(app);

  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  expect(height / width).toBeCloseTo(297 / 210, 2);
  expect(text).toMatch(/Map extent \(WGS 84\): 39\.71\d+, -2\.60\d+ to 39\.72\d+, -2\.59\d+/);
  expect(text).not.toContain(app.t('reports.map.warning'));
  for (const expected of [
    MARKUP_LIKE_TITLE,
    'Time flown 25 min',
    'Permission needed',
    `${site.identifier} ${site.name}`,
    'Sample data, not for flight',
    'Forecast at take-off',
    'Gusts 13 m/s',
    ...CHECKLIST_PHASES.map(phase => `Item of ${phase} Yes`),
    LONG_NOTE,
    app.t('common.guidance'),
  ])
    expect(text).toContain(expected);
});

test("a Free pilot's second report is refused with the reason, and the first can be shared again", async ({
  app,
}) => {
  const { pilot } = await signInWithFlight(app);
  await openFromMore(app, 'Reports');
  await expect(app.getText(app.t('plans.remaining.reports', { count: 1 }))).toBeVisible();
  const firstReport = await createReport(app);

  await app.getButton(app.t('reports.create')).click();
  await expect(app.getButton(app.t('plans.purchase.upgrade', { plan: 'Pro' }))).toBeVisible();
  await expect(app.getText(app.t('plans.exhausted.reports'))).toBeVisible();

  await app.launch();
  await openFromMore(app, 'Reports');
  await app.getButton(app.t('reports.shareAgain')).click();
  expect((await readSharedPdf(app)).text).toBe(firstReport.text);
  expect((await pilot.api.get('/account')).body.usage.used.reports).toBe(1);
});

test('a report that fails to print is not counted', async ({ app }) => {
  const { pilot } = await signInWithFlight(app);
  await app.page.route('**/control/pdf', route => route.abort());
  await openFromMore(app, 'Reports');
  await app.getButton(app.t('reports.create')).click();
  await expect(app.getText(app.t('reports.pdfFailed'))).toBeVisible();
  expect((await pilot.api.get('/account')).body.usage.used.reports).toBe(0);
});

test("two pilots' histories show 20 and 35 min, and their drone's 55 min", async ({ app }) => {
  const owner = await app.createPilot();
  const member = await app.createPilot({ name: 'Luis Gil' });
  await grantPlan(app.server.db, owner.user.email, 'business', app.server.clock.getNow());
  const { teamId } = await loadUser(app.server.db, owner.user.id);
  await setMembership(app.server, member, teamId, 'admin');
  const droneId = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  const credential = buildCredentialFields();
  await createRecord(owner, 'credential', credential);
  await createRecord(owner, 'maintenanceLog', {
    droneId,
    date: '2026-01-16',
    kind: 'repair',
    notes: 'New gimbal',
  });
  await createRecord(owner, 'flight', buildFlownFlightFields(20, { droneId }));
  await createRecord(
    member,
    'flight',
    buildFlownFlightFields(35, { droneId, pilotName: 'Luis Gil' }),
  );
  await app.signIn(owner);
  await openFromMore(app, 'Reports');

  await getChoice(app, app.t('reports.kinds.pilot.name')).click();
  const ownHistory = await createReport(app);
  expect(ownHistory.text).toContain('20 min Time flown in the period');
  expect(ownHistory.text).toContain(credential.number);

  await choosePilot(app, 'Luis Gil');
  const memberHistory = await createReport(app);
  expect(memberHistory.text).toContain('35 min Time flown in the period');
  expect(memberHistory.text).not.toContain(credential.number);

  await getChoice(app, app.t('reports.kinds.equipment.name')).click();
  const droneHistory = await createReport(app);
  expect(droneHistory.text).toContain('55 min Time flown in the period');
  expect(droneHistory.text).toContain('Repair New gimbal');
});

test('a 500-flight logbook has every flight once, and the table header on each of its pages', async ({
  app,
}) => {
  const pilot = await app.createPilot({ plan: 'pro' });
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const titles = Array.from({ length: 500 }, (_, index) => `Survey ${index}`);
  const changes = titles.map((title, index) => {
    const plannedStart = new Date(Date.UTC(2025, 0, 1) + index * 25 * MS_PER_HOUR).toISOString();
    return buildCreation('flight', buildFlownFlightFields(12, { droneId, title, plannedStart }));
  });
  while (changes.length > 0) await postChanges(pilot, ...changes.splice(0, 50)).expect(200);
  await app.signIn(pilot);
  await openFromMore(app, 'Reports');
  await expect(app.getText(/^500 flights/)).toBeVisible();

  const { pages, text } = await createReport(app);

  expect(text.match(/Survey \d+/g)).toEqual(titles);
  expect(pages[0]).toContain('100 h Time flown');
  for (const page of pages.filter(pageText => pageText.includes('Survey')))
    expect(page).toContain(app.t('reports.document.localTime'));
});
