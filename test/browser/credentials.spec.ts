import { addDays, BYTES_PER_MB, getLocalDate, MADRID_TIME_ZONE } from '@vencejo/core';
import { buildCredentialFields } from '../../core/test/support/records';
import { getAppUrl } from '../../dev/protocol';
import {
  buildPdfContent,
  fillStorage,
  getUsedBytes,
  PNG_CONTENT,
  uploadAttachment,
} from '../../server/test/support/fileRequests';
import { createRecord } from '../../server/test/support/syncRequests';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openCredentials(app: AppDriver) {
  await app.getTab('More').click();
  await app.getButton(app.t('settings.more.Credentials')).click();
}

async function attachFile(
  app: AppDriver,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton(app.t('attachments.sources.files')).click();
  await (await fileChooser).setFiles(file);
}

async function attachImage(app: AppDriver, name: string) {
  await attachFile(app, { name, mimeType: 'image/png', buffer: PNG_CONTENT });
  await expect(app.getText(name)).toBeVisible();
}

async function signInWithCredential(app: AppDriver, daysToExpiry: number) {
  const account = await app.createPilot();
  const expiresOn = addDays(getLocalDate(Date.now(), MADRID_TIME_ZONE), daysToExpiry);
  await createRecord(account, 'credential', buildCredentialFields({ expiresOn }));
  await app.signIn(account);
}

async function openSavedCredential(app: AppDriver) {
  await openCredentials(app);
  await app.getButton(/A1\/A3 certificate/).click();
}

async function saveImageOffline(app: AppDriver) {
  await signInWithCredential(app, 400);
  await openSavedCredential(app);
  await app.setDeviceState({ isOffline: true });
  await attachImage(app, 'card.png');
  await app.getButton(app.t('common.save')).click();
  await expect(app.getText(app.t('attachments.status.queued'))).toBeVisible();
}

async function listNotificationTitles(app: AppDriver) {
  return (await app.getDeviceState()).notifications.map(({ title }) => title);
}

test('acceptance 6: a Free user with 50 KB used uploads a 3 MB PDF licence', async ({ app }) => {
  const account = await app.createPilot({ plan: 'free' });
  await uploadAttachment(account, buildPdfContent(50 * 1024));
  await app.signIn(account);
  await openCredentials(app);
  await app.getButton(app.t('credentials.add')).click();
  await app.getField(app.t('credentials.number')).fill('ESP-RP-000000123456');
  await app.pickDate(app.t('credentials.issuedOn'), '2024-02-29');
  await attachFile(app, {
    name: 'licence.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdfContent(3 * BYTES_PER_MB),
  });
  await expect(app.getText('licence.pdf')).toBeVisible();
  await app.saveScreenshot('credentials-form');
  await app.getButton(app.t('common.save')).click();

  await expect(app.getText(/^Uploaded · 3\sMB$/)).toBeVisible();
  expect(await getUsedBytes(account)).toBe(50 * 1024 + 3 * BYTES_PER_MB);
  await app.saveScreenshot('credentials-list');
});

test('acceptance 12: a credential that expires in 7 days gets its notifications', async ({
  app,
}) => {
  await signInWithCredential(app, 7);
  await expect
    .poll(() => listNotificationTitles(app))
    .toEqual(['Your licence expires in 7 days', 'Your licence expires tomorrow']);
});

test('the app asks for notifications only once a reminder exists', async ({ app }) => {
  const hasAsked = async () => (await app.getDeviceState()).hasAskedForNotifications;
  const account = await app.createPilot();
  await createRecord(account, 'credential', buildCredentialFields({ expiresOn: null }));
  await app.signIn(account);
  await openSavedCredential(app);
  await app.pickDate(app.t('credentials.expiresOn'), `${new Date().getFullYear() + 2}-06-01`);
  expect(await hasAsked()).toBe(false);
  await app.getButton(app.t('common.save')).click();
  await expect.poll(hasAsked).toBe(true);
});

test('a PDF that another phone attached opens in the viewer', async ({ app, page }) => {
  await page.setContent('<h1>Remote pilot certificate</h1>');
  const content = await page.pdf();
  const account = await app.createPilot();
  const attachments = [await uploadAttachment(account, content)];
  await createRecord(account, 'credential', buildCredentialFields({ attachments }));
  await app.signIn(account);
  await openCredentials(app);
  await app.getButton(/^licence\.pdf/).click();
  const shownFile = await page.getByTitle('PDF').evaluate(async (frame: HTMLIFrameElement) => {
    const { size, type } = await (await fetch(frame.src)).blob();
    return { size, type };
  });
  expect(shownFile).toEqual({ size: content.length, type: 'application/pdf' });
  await app.saveScreenshot('credentials-pdf');
});

test('a reminder opens its credential', async ({ app }) => {
  await signInWithCredential(app, 30);
  await expect.poll(() => listNotificationTitles(app)).toHaveLength(2);
  const { notifications } = await app.getDeviceState();
  await app.page.goto(getAppUrl(notifications[0]!.link));
  await expect(app.getField(app.t('credentials.number'))).toHaveValue('ESP-RP-000000123456');
});

test('deleting a credential cancels its reminders', async ({ app }) => {
  await signInWithCredential(app, 30);
  await expect.poll(() => listNotificationTitles(app)).toHaveLength(2);
  await openSavedCredential(app);
  await app.getButton(app.t('credentials.delete')).click();
  await app.getButton(app.t('common.delete')).click();
  await expect.poll(() => listNotificationTitles(app)).toEqual([]);
});

test('the end of the session cancels all reminders', async ({ app }) => {
  await signInWithCredential(app, 30);
  await expect.poll(() => listNotificationTitles(app)).toHaveLength(2);
  await app.setDeviceState({ token: 'revoked' });
  await app.launch();
  await expect(app.getButton(app.t('auth.sendCode'))).toBeVisible();
  await expect.poll(() => listNotificationTitles(app)).toEqual([]);
});

test('the file picker remains when the camera is denied', async ({ app }) => {
  await signInWithCredential(app, 400);
  await app.setDeviceState({ isCameraDenied: true });
  await openSavedCredential(app);
  await app.getButton(app.t('attachments.sources.camera')).click();
  await expect(app.getText(app.t('attachments.denied.camera'))).toBeVisible();
  await attachFile(app, { name: 'card.png', mimeType: 'image/png', buffer: PNG_CONTENT });
  await expect(app.getText('card.png')).toBeVisible();
});

test('an image attached offline opens offline after a restart', async ({ app }) => {
  await saveImageOffline(app);
  await app.launch();
  await openCredentials(app);
  await app.getButton(/^card\.png/).click();
  await expect(app.page.getByRole('img', { name: 'card.png' })).toBeAttached();
});

test('the Sync screen lists a file until it is uploaded', async ({ app }) => {
  await saveImageOffline(app);
  await app.launch();
  await app.page.getByTestId('sync-indicator').click();
  await expect(app.getText('card.png')).toBeVisible();
  await app.saveScreenshot('sync-uploads');
  await app.setDeviceState({ isOffline: false });
  await expect(app.getText(app.t('sync.uploadsTitle'))).toBeHidden();
});

test('saving a form keeps an upload that finished while it was open', async ({ app }) => {
  await signInWithCredential(app, 400);
  await openSavedCredential(app);
  await app.setDeviceState({ isOffline: true });
  await attachImage(app, 'front.png');
  await app.getButton(app.t('common.save')).click();
  await app.getButton(/A1\/A3 certificate/).click();
  await app.setDeviceState({ isOffline: false });
  await expect(app.getButton(/^front\.png Uploaded/)).toBeVisible();

  await app.setDeviceState({ isOffline: true });
  await attachImage(app, 'back.png');
  await app.getButton(app.t('common.save')).click();
  await expect(app.getButton(/^back\.png Waiting to upload/)).toBeVisible();
  await expect(app.getButton(/^front\.png Uploaded/)).toBeVisible();
});

test('a file over the storage quota opens Plans and stays attached', async ({ app }) => {
  const account = await app.createPilot();
  await createRecord(account, 'credential', buildCredentialFields());
  await fillStorage(app.server, account, { freeBytes: 0 });
  await app.signIn(account);
  await openSavedCredential(app);
  await attachFile(app, { name: 'card.png', mimeType: 'image/png', buffer: PNG_CONTENT });
  await expect(app.page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await app.getButton(app.t('common.back')).click();
  await expect(app.getText('card.png')).toBeVisible();
  await app.getButton(app.t('common.save')).click();
  await expect(app.getText(app.t('attachments.status.storageFull'))).toBeVisible();
  await app.saveScreenshot('credentials-storage-full');
});

test('Home shows a banner while notifications are denied, and granting them schedules the reminders', async ({
  app,
}) => {
  await app.launch();
  await app.setDeviceState({ isNotificationDenied: true });
  await signInWithCredential(app, 30);
  await expect(app.getText(app.t('reminders.denied.title'))).toBeVisible();
  await app.saveScreenshot('reminders-denied');
  await app.getButton(app.t('reminders.denied.action')).click();
  await expect(app.getText(app.t('reminders.denied.title'))).toBeHidden();
  await expect.poll(() => listNotificationTitles(app)).toHaveLength(2);
});
