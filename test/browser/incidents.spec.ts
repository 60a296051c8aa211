import {
  buildDroneFields,
  buildFlightFields,
  buildFlownFlightFields,
  buildIncidentFields,
} from '../../core/test/support/records';
import { PNG_CONTENT, uploadAttachment } from '../../server/test/support/fileRequests';
import { buildEdit, createRecord, postChanges } from '../../server/test/support/syncRequests';
import { createTeamAccounts } from '../../server/test/support/teamAccounts';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook } from '../support/flights';
import {
  getChoice,
  listServerFields,
  MARKUP_LIKE_TITLE,
  openFromMore,
  readSharedPdf,
} from '../support/paperwork';

test('acceptance 9: an incident linked to 2 flights opens the mail composer with its PDF', async ({
  app,
}) => {
  const pilot = await app.createPilot();
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const titles = ['Field survey', MARKUP_LIKE_TITLE];
  const flightIds: string[] = [];
  for (const title of titles)
    flightIds.push(
      await createRecord(pilot, 'flight', buildFlownFlightFields(20, { droneId, title })),
    );
  await app.signIn(pilot);
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.incident')).click();
  await getChoice(app, app.t('incidents.types.injury')).click();
  await expect(app.getText(app.t('incidents.occurrence.title'))).toBeVisible();
  await getChoice(app, app.t('incidents.severities.medium')).click();
  await app.getField(app.t('incidents.fields.description')).fill('A propeller cut my hand.');
  await app.getButton(app.t('incidents.linkFlights')).click();
  await app.getField(app.t('reports.picker.search')).fill('cadiz');
  await expect(app.page.getByRole('checkbox')).toHaveCount(1);
  await app.page.getByRole('checkbox').click();
  await app.getButton(app.t('common.done')).click();
  await app.getButton(app.t('common.save')).click();
  await expect
    .poll(() => listServerFields(pilot, 'incident'))
    .toMatchObject([{ flightIds, date: '2026-01-15' }]);

  await app.getButton(/Injury/).click();
  await expect(app.getButton(app.t('common.edit'))).toBeVisible();
  await app.getButton(app.t('flights.actions.exportPdf')).click();
  await app.getButton(app.t('incidents.export.targets.email')).click();

  const { text } = await readSharedPdf(app, 'Mail composer');
  for (const expected of [...titles, 'Severity Medium', 'A propeller cut my hand.'])
    expect(text).toContain(expected);
  expect((await pilot.api.get('/account')).body.usage.used.reports).toBe(0);
});

test('the history goes to WhatsApp with its photos, and names other attachments', async ({
  app,
}) => {
  const pilot = await app.createPilot();
  const attachments = [await uploadAttachment(pilot, PNG_CONTENT), await uploadAttachment(pilot)];
  await createRecord(pilot, 'incident', buildIncidentFields({ attachments }));
  await createRecord(
    pilot,
    'incident',
    buildIncidentFields({ type: 'flyaway', date: '2025-06-01' }),
  );
  await app.signIn(pilot);
  await openFromMore(app, 'Incidents');
  await app.getButton(app.t('incidents.export.history')).click();
  await app.getButton(app.t('incidents.export.targets.whatsapp')).click();
  await app.getButton(app.t('incidents.export.confirm')).click();

  const { content, text } = await readSharedPdf(app, 'WhatsApp');
  expect(text).toMatch(/Lost link.*not shown here: licence\.pdf.*Flyaway/);
  expect(content.includes('/Subtype /Image\n/Width 1\n/Height 1\n')).toBe(true);
});

test("a team mate's incident is read-only", async ({ app }) => {
  const { owner, pilot } = await createTeamAccounts(app.server);
  await postChanges(owner, buildEdit('profile', owner.user.id, { name: 'Marta' }, { name: '' }));
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const flightId = await createRecord(
    pilot,
    'flight',
    buildFlightFields({ droneId, status: 'pending_approval' }),
  );
  await createRecord(pilot, 'incident', buildIncidentFields({ flightIds: [flightId] }));
  await app.signIn(owner);
  await openFromMore(app, 'Incidents');
  await app.getButton(/Lost link/).click();
  await expect(app.getText(app.t('incidents.readOnly'))).toBeVisible();
  await expect(app.getButton(app.t('common.edit'))).toHaveCount(0);
  await expect(app.getButton(app.t('incidents.delete'))).toHaveCount(0);
});
