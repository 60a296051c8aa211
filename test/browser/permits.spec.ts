import { filedPlanSchema, URBAN_NOTICE_URL } from '@vencejo/core';
import { buildCircle } from '../../core/test/support/zones';
import { createRecord } from '../../server/test/support/syncRequests';
import { PILOT_PROFILE } from '../support/AppDriver';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, signInWithFlight } from '../support/flights';
import { getChoice, listServerFields, MARKUP_LIKE_TITLE, openFromMore } from '../support/paperwork';

const REFERENCE = 'REGAGE40e00012345678';
const TENERIFE_FLIGHT = {
  title: MARKUP_LIKE_TITLE,
  status: 'planned',
  plannedStart: '2040-01-12T17:30:00Z',
  geometry: buildCircle([-16.2546, 28.4682], 150),
} as const;

function pressContinue(app: AppDriver) {
  return app.getButton(app.t('common.continue')).click();
}

async function openReviewStep(app: AppDriver) {
  await openFromMore(app, 'Permits');
  await app.getButton(app.t('permits.add')).click();
  await getChoice(app, MARKUP_LIKE_TITLE).click();
  await pressContinue(app);
  await expect(app.getText('Last day to file: 7 Jan 2040')).toBeVisible();
}

test('acceptance 11: the copy step has the name, operator number, drone and area', async ({
  app,
}) => {
  await signInWithFlight(app, TENERIFE_FLIGHT);
  await openReviewStep(app);
  await pressContinue(app);
  await expect(app.getText(app.t('permits.steps.copy.title'))).toBeVisible();

  for (const [field, value] of Object.entries({
    pilotName: PILOT_PROFILE.name,
    operatorNumber: PILOT_PROFILE.operatorRegNo,
    manufacturer: 'DJI',
    model: 'Mini 4 Pro',
    municipality: 'Santa Cruz de Tenerife',
    coordinates: '28.46820, -16.25460',
    radius: '150',
    startTime: '17:30',
  }))
    await expect(app.page.getByTestId(`permit-field-${field}`)).toContainText(value);
  await app.page.getByTestId('permit-field-operatorNumber').getByRole('button').click();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    PILOT_PROFILE.operatorRegNo,
  );
  await app.getButton(app.t('permits.openSite')).click();
  expect((await app.getDeviceState()).lastOpenedUrl).toBe(URBAN_NOTICE_URL);
});

test('the signing step mails the summary, and the wizard resumes at the reference', async ({
  app,
}) => {
  const { pilot } = await signInWithFlight(app, TENERIFE_FLIGHT);
  await openReviewStep(app);
  await pressContinue(app);
  await expect(app.getText(app.t('permits.steps.copy.title'))).toBeVisible();
  await pressContinue(app);
  await app.getButton(app.t('permits.mailSummary')).click();
  await expect(app.getText(app.t('permits.mailSent', { email: pilot.user.email }))).toBeVisible();
  const mail = app.server.mailbox.findLatestMail(pilot.user.email)!;
  for (const expected of [MARKUP_LIKE_TITLE, PILOT_PROFILE.operatorRegNo, 'AutoFirma'])
    expect(mail.text).toContain(expected);

  await app.getButton(app.t('permits.finishLater')).click();
  await app.getButton(/Ready to sign/).click();
  await expect(app.getField(app.t('permits.reference'))).toBeVisible();
});

test('offline, pre-fill needs a connection but a reference and a status are kept', async ({
  app,
}) => {
  const { pilot } = await signInWithFlight(app, TENERIFE_FLIGHT);
  await app.setDeviceState({ isOffline: true });
  await openReviewStep(app);
  await expect(app.getText(app.t('common.needsConnection'))).toBeVisible();
  await app.getButton(app.t('permits.recordReference')).click();
  await app.getField(app.t('permits.reference')).fill(REFERENCE);
  await app.getButton(app.t('permits.markSubmitted')).click();
  await app.getButton(new RegExp(REFERENCE)).click();
  await getChoice(app, app.t('permits.statuses.granted')).click();
  await app.getButton(app.t('common.save')).click();
  await expect(app.getButton(/^Granted/)).toBeVisible();

  await app.launch();
  await app.setDeviceState({ isOffline: false });
  await expect
    .poll(() => listServerFields(pilot, 'permitApplication'))
    .toMatchObject([
      {
        status: 'granted',
        reference: REFERENCE,
        filedPlan: { geometry: TENERIFE_FLIGHT.geometry },
      },
    ]);
});

test('a flight that moved after filing is flagged, and a new notice keeps the old one', async ({
  app,
}) => {
  const { pilot, flightId } = await signInWithFlight(app, TENERIFE_FLIGHT);
  const filedPlan = filedPlanSchema.parse({
    ...(await fetchServerFields(pilot, flightId)),
    plannedStart: '2040-01-11T17:30:00Z',
  });
  await createRecord(pilot, 'permitApplication', {
    flightId,
    filedPlan,
    status: 'submitted',
    reference: REFERENCE,
    submittedAt: new Date().toISOString(),
  });
  await app.launch();
  await openFromMore(app, 'Permits');
  await app.getText(/The flight changed after you notified/).click();
  await expect(app.getField(app.t('permits.reference'))).toHaveValue(REFERENCE);
  await app.getButton(app.t('permits.add')).click();
  await app.getButton(app.t('permits.recordReference')).click();
  await app.getField(app.t('permits.reference')).fill('REGAGE-2');
  await app.getButton(app.t('permits.markSubmitted')).click();

  await expect(app.getButton(/REGAGE/)).toHaveCount(2);
  await expect(app.getText(/The flight changed/)).toHaveCount(0);
});
