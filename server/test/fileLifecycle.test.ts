import { MAX_FILE_BYTES, MS_PER_DAY } from '@vencejo/core';
import type { FileRef, TeamRole } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../core/test/support/records';
import { teams, users } from '../src/db/schema/users';
import {
  buildPdfContent,
  fillStorage,
  getUsedBytes,
  uploadAttachment,
} from './support/fileRequests';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  createRecord,
  postChanges,
} from './support/syncRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

let server: TestServer;
let account: TestAccount;
let attachment: FileRef;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.createAccount();
  attachment = await uploadAttachment(account);
});
afterAll(() => server.stop());

function getFile(caller: TestAccount) {
  return caller.api.get(`/files/${attachment.storageKey}`);
}

function getOwnerDirectory() {
  return join(server.context.settings.FILES_DIR, account.user.id);
}

async function postCredential(caller = account, attachments = [attachment]) {
  const change = buildCreation('credential', buildCredentialFields({ attachments }));
  const { body } = await postChanges(caller, change);
  return { id: change.recordId, result: body.results[0], fields: body.records[0]?.fields };
}

async function attachAndDelete(attachments = [attachment]) {
  const { id } = await postCredential(account, attachments);
  await postChanges(account, buildDeletion('credential', id)).expect(200);
}

async function runCleanupAfter(dayCount: number) {
  server.clock.advanceBy(dayCount * MS_PER_DAY);
  await server.runJob('files-cleanup');
  server.clock.reset();
}

describe('access', () => {
  async function createTeam() {
    const owner = await server.createAccount({ plan: 'business' });
    const otherPilot = await server.createAccount();
    const teamId = randomUUID();
    await server.db
      .insert(teams)
      .values({ id: teamId, name: 'Team', ownerId: owner.user.id, seatLimit: 10 });
    const members: [TestAccount, TeamRole][] = [
      [owner, 'owner'],
      [account, 'pilot'],
      [otherPilot, 'pilot'],
    ];
    for (const [member, role] of members)
      await server.db.update(users).set({ teamId, role }).where(eq(users.id, member.user.id));
    return { owner, otherPilot };
  }

  test('a signed-out caller gets a 401', async () => {
    await server.anonymous.get(`/files/${attachment.storageKey}`).expect(401);
  });

  test.each(['unknown', '..%2F..%2Fpackage.json', '00000000-0000-4000-8000-000000000000'])(
    'the key %s gets a 404',
    async key => {
      await account.api.get(`/files/${key}`).expect(404);
    },
  );

  test('attaching a foreign key is refused and grants no access', async () => {
    const stranger = await server.createAccount();
    expect((await postCredential(stranger)).result).toMatchObject({
      outcome: 'refused',
      code: 'forbidden',
    });
    await getFile(stranger).expect(404);
  });

  test('the team owner cannot read the file of a member’s credential', async () => {
    const { owner } = await createTeam();
    await postCredential();
    await getFile(owner).expect(404);
  });

  test('the file of a team flight’s incident is readable by the team owner but not by other pilots', async () => {
    const { owner, otherPilot } = await createTeam();
    const droneId = await createRecord(account, 'drone', buildDroneFields());
    const flightId = await createRecord(
      account,
      'flight',
      buildFlightFields({ droneId, status: 'pending_approval' }),
    );
    await createRecord(account, 'incident', {
      date: '2027-01-05',
      type: 'collision',
      severity: 'low',
      description: 'Clipped a branch',
      flightIds: [flightId],
      attachments: [attachment],
    });
    await getFile(owner).expect(200);
    await getFile(otherPilot).expect(404);
  });
});

describe('references', () => {
  test('the stored size and type replace those that the client sent', async () => {
    const { fields } = await postCredential(account, [
      { ...attachment, sizeBytes: 1, mime: 'text/html' },
    ]);
    expect(fields.attachments).toEqual([attachment]);
  });

  test('a reference to a file that the server lacks is queued again', async () => {
    const { fields } = await postCredential(account, [{ ...attachment, storageKey: randomUUID() }]);
    expect(fields.attachments).toMatchObject([{ storageKey: null, uploadState: 'queued' }]);
  });
});

describe('deletion', () => {
  test('deleting a record frees its bytes and stops serving the file', async () => {
    await attachAndDelete();
    expect(await getUsedBytes(account)).toBe(0);
    await getFile(account).expect(404);
  });

  test('removing an attachment frees its bytes', async () => {
    const { id } = await postCredential();
    await postChanges(
      account,
      buildEdit('credential', id, { attachments: [] }, { attachments: [attachment] }),
    );
    expect(await getUsedBytes(account)).toBe(0);
  });

  test('a file survives while another record uses it', async () => {
    await postCredential();
    await attachAndDelete();
    await runCleanupAfter(100);
    await getFile(account).expect(200);
  });

  test('a change that arrives a month after the deletion restores the file', async () => {
    await attachAndDelete();
    await runCleanupAfter(32);
    await postCredential();
    await getFile(account).expect(200);
    expect(await getUsedBytes(account)).toBe(attachment.sizeBytes);
  });

  test('restoring a file is subject to the quota', async () => {
    await attachAndDelete();
    await fillStorage(server, account, { freeBytes: attachment.sizeBytes - 1 });
    expect((await postCredential()).result).toMatchObject({ code: 'plan_limit', limit: 'storage' });
  });

  test('deleting the account removes its directory', async () => {
    await account.api.delete('/account');
    expect(await readdir(server.context.settings.FILES_DIR)).not.toContain(account.user.id);
  });
});

describe('cleanup job', () => {
  test('purges a deleted file after 45 days', async () => {
    await attachAndDelete();
    await runCleanupAfter(46);
    expect(await readdir(getOwnerDirectory())).toEqual([]);
  });

  test('purges the oldest deleted files beyond the size of the quota', async () => {
    await attachAndDelete();
    for (let fileCount = 0; fileCount < 5; fileCount++)
      await attachAndDelete([await uploadAttachment(account, buildPdfContent(MAX_FILE_BYTES))]);
    await runCleanupAfter(0);
    const storageKeys = await readdir(getOwnerDirectory());
    expect(storageKeys).toHaveLength(5);
    expect(storageKeys).not.toContain(attachment.storageKey);
  });

  test('keeps a recent upload that no record uses yet', async () => {
    await runCleanupAfter(0);
    await getFile(account).expect(200);
  });

  test('frees the quota of an upload that no record used within a day', async () => {
    await runCleanupAfter(2);
    expect(await getUsedBytes(account)).toBe(0);
  });

  test('keeps the files of an owner that the database does not know', async () => {
    await server.db.delete(users).where(eq(users.id, account.user.id));
    await runCleanupAfter(100);
    expect(await readdir(getOwnerDirectory())).toEqual([attachment.storageKey]);
  });

  test('removes content whose row was never committed', async () => {
    await writeFile(join(getOwnerDirectory(), randomUUID()), buildPdfContent());
    await runCleanupAfter(0);
    expect(await readdir(getOwnerDirectory())).toEqual([attachment.storageKey]);
  });
});
