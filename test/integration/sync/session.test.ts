import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { buildCredentialFields } from '../../../core/test/support/records';
import { getAccountPath, getAttachmentsDirectory } from '../../../mobile/src/store/accountStorage';
import { pullAllRecords } from '../../../server/test/support/syncRequests';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { buildAttachment, openPhonePair } from '../../support/syncScenarios';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openPhoneWithUnsentEdit() {
  const { account, first: phone, flightId } = await openPhonePair(server);
  await phone.updateRecord('flight', flightId, { notes: 'Unsent' });
  const createSession = () => server.createAccount({ email: account.user.email });
  async function pullServerNotes() {
    const records = await pullAllRecords(await createSession());
    return records.find(record => record.id === flightId)?.fields.notes;
  }
  return { account, phone, flightId, createSession, pullServerNotes };
}

test('an unsent edit survives a restart', async () => {
  const { phone, pullServerNotes } = await openPhoneWithUnsentEdit();
  await phone.restart();
  await phone.sync();
  expect(await pullServerNotes()).toBe('Unsent');
});

test('an edit that cannot be stored is rejected and not shown', async () => {
  const { phone, flightId } = await openPhoneWithUnsentEdit();
  phone.device.storage.setMany = () => Promise.reject(new Error('Disk full'));
  await expect(phone.updateRecord('flight', flightId, { notes: 'Later' })).rejects.toThrow(
    'Disk full',
  );
  expect(phone.getRecord('flight', flightId)?.notes).toBe('Unsent');
});

test('a store in another format is left unopened', async () => {
  const { account, phone } = await openPhoneWithUnsentEdit();
  await phone.device.storage.setItem(getAccountPath(account.user.id, 'format'), '99');
  await phone.restart();
  expect(phone.manager.state.getState().status).toBe('restoreFailed');
});

test('a 401 returns to sign-in, and the next session sends the unsent edit', async () => {
  const { account, phone, createSession, pullServerNotes } = await openPhoneWithUnsentEdit();
  await account.api.delete('/auth/session');
  await phone.account.sync.syncNow();
  expect(phone.manager.state.getState()).toEqual({
    status: 'signedOut',
    expiredEmail: account.user.email,
  });
  await phone.signIn(await createSession());
  await phone.sync();
  expect(await pullServerNotes()).toBe('Unsent');
});

test("another account neither sees nor sends the first one's work", async () => {
  const { phone, pullServerNotes } = await openPhoneWithUnsentEdit();
  const otherAccount = await server.createAccount();
  await phone.signIn(otherAccount);
  await phone.sync();
  expect(phone.store.listEntries().map(entry => entry.id)).toEqual([otherAccount.user.id]);
  expect(await pullServerNotes()).toBe('');
});

test('a late 401 for an earlier session does not end the current one', async () => {
  const { account, phone, createSession } = await openPhoneWithUnsentEdit();
  const earlierApi = phone.account.api;
  await account.api.delete('/auth/session');
  await phone.signIn(await createSession());
  await expect(earlierApi.http.get('/sync')).rejects.toMatchObject({ status: 401 });
  await phone.sync();
  expect(phone.manager.state.getState().status).toBe('signedIn');
});

describe('signing out', () => {
  test('keeps an unsent edit for the next sign-in', async () => {
    const { phone, createSession, pullServerNotes } = await openPhoneWithUnsentEdit();
    await phone.signOut();
    await phone.signIn(await createSession());
    await phone.sync();
    expect(await pullServerNotes()).toBe('Unsent');
  });

  test.each([
    ['everything is synced', false],
    ['the pilot discards unsent work', true],
  ])('leaves no key or file when %s', async (_name, discardLocalWork) => {
    const { account, phone } = await openPhoneWithUnsentEdit();
    await phone.device.files.writeText(`${getAttachmentsDirectory(account.user.id)}/copy.pdf`, '');
    if (!discardLocalWork) await phone.sync();
    await phone.signOut({ discardLocalWork });
    expect([...(await phone.device.storage.getAllKeys()), ...phone.device.filePaths]).toEqual([]);
  });

  test('keeps only the file that is not uploaded yet', async () => {
    const { account, phone } = await openPhoneWithUnsentEdit();
    const attachment = buildAttachment('licence.pdf');
    const paths = [attachment.id, 'copy'].map(
      name => `${getAttachmentsDirectory(account.user.id)}/${name}.pdf`,
    );
    for (const path of paths) await phone.device.files.writeText(path, '');
    await phone.createRecord('credential', buildCredentialFields({ attachments: [attachment] }));
    await phone.sync();
    await phone.signOut();
    expect([...phone.device.filePaths]).toEqual([paths[0]]);
  });

  test('drops cache writes that arrive afterwards', async () => {
    const { account, phone } = await openPhoneWithUnsentEdit();
    const { storage, files } = phone.account.sessionStorage;
    await phone.signOut({ discardLocalWork: true });
    await storage.setItem(getAccountPath(account.user.id, 'weather'), '{}');
    await files.writeText(getAccountPath(account.user.id, 'zones.json'), '{}');
    expect([...(await phone.device.storage.getAllKeys()), ...phone.device.filePaths]).toEqual([]);
  });

  test('stores nothing from a sync that was in flight', async () => {
    const { phone } = await openPhoneWithUnsentEdit();
    let signOut: Promise<void> | undefined;
    phone.handleRequest = async sendRequest => {
      const response = await sendRequest();
      signOut ??= phone.signOut({ discardLocalWork: true });
      return response;
    };
    await phone.account.sync.syncNow();
    await signOut;
    expect(await phone.device.storage.getAllKeys()).toEqual([]);
  });
});
