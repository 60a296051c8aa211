import { PNG_CONTENT } from '../../../server/test/support/fileRequests';
import type { TourDriver } from './TourDriver';

const PERMIT_REFERENCE = 'REGAGE27e00012345678';

async function visitDroneWizard(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  await tour.pressButton(t('fleet.addDrone'));
  await tour.pressButton(t('common.continue'));
  await tour.checkStop('DroneWizard', 'invalid', t('validation.required'));
  await app.getField(t('fleet.drone.manufacturer')).fill('Autel');
  await app.getField(t('fleet.drone.model')).fill('EVO Lite+');
  await app.getField(t('fleet.drone.serial')).fill('1748FEV3HMA923041');
  await tour.pressButton(t('common.continue'));
  await page.getByRole('radio', { name: 'C2' }).click();
  await app.getField(t('fleet.wizard.massGrams')).fill('835');
  await tour.checkStop('DroneWizard', 'traits');
  for (const step of ['requirements', 'paperwork'] as const) {
    await tour.pressButton(t('common.continue'));
    await tour.checkStop('DroneWizard', step, t(`fleet.wizard.steps.${step}.hint`));
  }
}

export async function visitFleet(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  await tour.signInWithHistory('pro');
  await app.getTab('Fleet').click();
  await tour.checkStop('Fleet', 'full', 'DJI Air 3S');
  await tour.pressButton('DJI Air 3S');
  await tour.checkStop('DroneDetail', 'maintenance');
  await tour.pressButton(t('fleet.actions.add'));
  await tour.checkStop('MaintenanceActionForm', 'empty');
  await tour.goBack();
  await tour.pressButton(t('fleet.logs.add'));
  await tour.checkStop('MaintenanceLogForm', 'empty');
  await tour.goBack();
  await page.getByRole('tab', { name: t('fleet.detail.tabs.details') }).click();
  await tour.checkStop('DroneDetail', 'details', t('fleet.drone.serial'));
  await tour.goBack();
  await visitDroneWizard(tour);
}

async function visitCredentials(tour: TourDriver) {
  const { t, page } = tour.app;
  await tour.openFromMore('Credentials');
  await tour.pressButton(t('credentials.names.A2'));
  const fileChooser = page.waitForEvent('filechooser');
  await tour.pressButton(t('attachments.sources.files'));
  await (
    await fileChooser
  ).setFiles({ name: 'A2.png', mimeType: 'image/png', buffer: PNG_CONTENT });
  await tour.checkStop('CredentialForm', 'full', 'A2.png');
  await tour.app.getButton(t('common.save')).click();
  await tour.checkStop('Credentials', 'full', t('attachments.status.done'));
  await tour.pressButton(/^A2\.png/);
  await tour.checkStop('AttachmentViewer', 'image');
  await tour.goBack();
  await tour.goBack();
}

async function visitPermits(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  await tour.openFromMore('Permits');
  await tour.pressButton(t('permits.add'));
  await page.getByRole('radio', { name: 'Nave en Paracuellos' }).click();
  await tour.checkStop('PermitWizard', 'flight');
  await tour.pressButton(t('common.continue'));
  await tour.checkStop('PermitWizard', 'review', 'Marcos Ibáñez');
  for (const step of ['copy', 'sign'] as const) {
    await tour.pressButton(t('common.continue'));
    await tour.checkStop('PermitWizard', step, t(`permits.steps.${step}.title`));
  }
  await tour.pressButton(t('common.continue'));
  await app.getField(t('permits.reference')).fill(PERMIT_REFERENCE);
  await tour.checkStop('PermitWizard', 'record');
  await tour.pressButton(t('permits.markSubmitted'));
  await tour.checkStop('Permits', 'full', PERMIT_REFERENCE);
  await tour.pressButton(PERMIT_REFERENCE);
  await tour.checkStop('PermitDetail', 'submitted');
  await tour.goBack();
  await tour.goBack();
}

async function visitIncidents(tour: TourDriver) {
  const { t } = tour.app;
  await tour.openFromMore('Incidents');
  await tour.checkStop('Incidents', 'full', t('incidents.types.lost_link'));
  await tour.checkSheet('Incidents', 'export', t('incidents.export.history'));
  await tour.pressButton(t('incidents.types.lost_link'));
  await tour.checkStop('IncidentDetail', 'full');
  await tour.pressButton(t('common.edit'));
  await tour.checkStop('IncidentForm', 'full');
  await tour.checkSheet('IncidentForm', 'flights', t('incidents.linkFlights'));
  await tour.goBack();
  await tour.goBack();
  await tour.goBack();
}

export async function visitPaperwork(tour: TourDriver) {
  await tour.signInWithHistory('pro');
  await visitCredentials(tour);
  await visitPermits(tour);
  await visitIncidents(tour);
  await tour.openFromMore('Reports');
  await tour.checkStop('Reports', 'full');
}
