import type { FlightArea, LonLat } from '@vencejo/core';
import { exec } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import { buildCircleRing, buildUasZone } from '../../dev/providers/enaire';
import { findSavedAttachment } from '../../mobile/src/features/attachments/recordAttachments';
import { buildPdfContent } from '../../server/test/support/fileRequests';
import { connectAccount, signInByMail } from '../../server/test/support/mailSignIn';
import {
  BUILT_ENTRY_PATH,
  buildProductionServer,
  startServerProcess,
} from '../../server/test/support/serverProcess';
import type { ServerProcess } from '../../server/test/support/serverProcess';
import { buildCreation, pullAllRecords } from '../../server/test/support/syncRequests';
import { createTestDeployment } from '../../server/test/support/testDeployment';
import type { TestDeployment } from '../../server/test/support/testDeployment';
import { openAirspaceClient } from '../support/airspaceClient';
import { TestPhone } from '../support/TestPhone';
import { openUploadClient } from '../support/uploadClient';
import type { UploadClient } from '../support/uploadClient';

const SITE: LonLat = [-3.5, 39.95];
const AREA: FlightArea = { type: 'Point', coordinates: SITE, radiusM: 100 };
const ZONE_ATTRIBUTES = {
  identifier: 'LER999',
  name: 'Ocaña',
  extendedProperties: 'R-Restringida',
};

let workDirectory: string;
let deployment: TestDeployment;
let server: ServerProcess;

function runShell(script: string, environment: Record<string, string>) {
  return promisify(exec)(`set -e\n${script}`, { env: { ...process.env, ...environment } });
}

function startBuiltServer(environment: Record<string, string>) {
  return startServerProcess(environment, [BUILT_ENTRY_PATH]);
}

beforeAll(async () => {
  buildProductionServer();
  workDirectory = await mkdtemp(join(tmpdir(), 'vencejo-production-'));
  deployment = await createTestDeployment();
  server = await startBuiltServer(deployment.environment);
  const ZONES_FILE = join(workDirectory, 'aero.json');
  const zone = buildUasZone(ZONE_ATTRIBUTES, buildCircleRing(SITE, 20_000));
  await writeFile(ZONES_FILE, JSON.stringify({ features: [zone] }));
  await runShell('npm run airspace:import -- --source aero "$ZONES_FILE"', {
    ...deployment.environment,
    ZONES_FILE,
  });
});

afterAll(async () => {
  await server.stop();
  await deployment.remove();
  await rm(workDirectory, { recursive: true });
});

test('a pilot signs in over SMTP and plans a flight on imported zones', async () => {
  const account = await signInByMail(server.url, deployment.mailbox);
  const { hits } = await openAirspaceClient(server.url, account.token).checkArea(AREA);
  const phone = await TestPhone.open(server.url, account);
  const droneId = await phone.createRecord('drone', buildDroneFields());
  const fields = buildFlightFields({ droneId, geometry: AREA, zoneHits: hits });
  const flightId = await phone.createRecord('flight', fields);
  await phone.updateRecord('flight', flightId, { status: 'planned' });
  await phone.sync();

  expect((await pullAllRecords(account)).find(({ id }) => id === flightId)?.fields).toMatchObject({
    status: 'planned',
    zoneHits: [{ identifier: 'LER999', applies: 'yes' }],
  });
});

test('SIGTERM lets a request in flight finish, then exits with 0', async () => {
  const stoppingServer = await startBuiltServer(deployment.environment);
  onTestFinished(() => void stoppingServer.stop('SIGKILL'));
  const { token } = await signInByMail(stoppingServer.url, deployment.mailbox);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const pendingRequest = request(`${stoppingServer.url}/sync`, {
    method: 'POST',
    headers: { ...headers, Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  const exit = stoppingServer.stop('SIGTERM');
  await stoppingServer.waitForLog('Stopping');
  pendingRequest.end(JSON.stringify({ changes: [buildCreation('drone', buildDroneFields())] }));

  const [response] = await once(pendingRequest, 'response');
  expect(await json(response)).toMatchObject({ results: [{ outcome: 'applied' }] });
  expect(await exit).toBe(0);
});

describe('start-up', () => {
  test('names every missing setting in one message', async () => {
    const problems = Object.keys(deployment.environment).map(
      name => `  ${name}: Required, but not set`,
    );
    await expect(startBuiltServer({})).rejects.toThrow(
      new Error(['Exit code 1: Invalid settings (see .env.example):', ...problems].join('\n')),
    );
  });

  test('names a database that does not exist', async () => {
    const url = new URL(deployment.environment.DATABASE_URL);
    url.pathname += '_absent';
    await expect(
      startBuiltServer({ ...deployment.environment, DATABASE_URL: url.href }),
    ).rejects.toThrow(/^Exit code 1: Cannot connect to DATABASE_URL: .*_absent.*$/);
  });

  test('names a files directory that cannot be written', async () => {
    const FILES_DIR = join(workDirectory, 'aero.json', 'files');
    await expect(startBuiltServer({ ...deployment.environment, FILES_DIR })).rejects.toThrow(
      /^Exit code 1: FILES_DIR is not writable: .*$/,
    );
  });
});

describe.skipIf(!which.sync('pg_dump', { nothrow: true }))('a backup', () => {
  async function runDocumentedCommands(heading: string, environment: Record<string, string>) {
    const manual = await readFile('docs/server.md', 'utf8');
    const script = /```sh\n(.*?)```/s.exec(manual.split(`# ${heading}\n`)[1]!)![1]!;
    await runShell(script, environment);
  }

  async function createBackup() {
    const BACKUP_DIR = await mkdtemp(join(workDirectory, 'backup-'));
    await runDocumentedCommands('Backup', { ...deployment.environment, BACKUP_DIR });
    return BACKUP_DIR;
  }

  /** Restores to a new database and directory. */
  async function restoreBackup(BACKUP_DIR: string) {
    const target = await createTestDeployment();
    onTestFinished(() => target.remove());
    await runDocumentedCommands('Restore', { ...target.environment, BACKUP_DIR });
    return { ...target.environment, AUTH_SECRET: deployment.environment.AUTH_SECRET };
  }

  async function startRestoredServer(backupDirectory: string) {
    const restoredServer = await startBuiltServer(await restoreBackup(backupDirectory));
    onTestFinished(async () => void (await restoredServer.stop()));
    return restoredServer;
  }

  async function flushUploads(client: UploadClient) {
    await client.sync();
    await client.queue.resume();
    await client.sync();
  }

  /** A pilot with one synced flight and one uploaded file. */
  async function createPilot() {
    const account = await signInByMail(server.url, deployment.mailbox);
    const client = await openUploadClient(server, account);
    const flightId = await client.store.createRecord('flight', buildFlightFields());
    const content = buildPdfContent();
    const { id } = await client.saveAttachment(content);
    await flushUploads(client);
    return { account, client, flightId, content, file: findSavedAttachment(client.store, id)! };
  }

  test('restores sessions, records, files and zones', async () => {
    const { account, content, file } = await createPilot();
    const { url } = await startRestoredServer(await createBackup());

    const restoredAccount = connectAccount(url, account);
    expect(await pullAllRecords(restoredAccount)).toEqual(await pullAllRecords(account));
    expect((await restoredAccount.api.get(`/files/${file.storageKey}`)).body).toEqual(content);
    const { hits } = await openAirspaceClient(url, account.token).checkArea(AREA);
    expect(hits).toMatchObject([{ identifier: 'LER999' }]);
  });

  test('regains the later edits and uploads when the phone syncs', async () => {
    const { account, client, flightId } = await createPilot();
    const backupDirectory = await createBackup();
    await client.store.updateRecord('flight', flightId, { title: 'After the backup' });
    const laterContent = buildPdfContent();
    const { id: attachmentId } = await client.saveAttachment(laterContent);
    await flushUploads(client);

    const restoredServer = await startRestoredServer(backupDirectory);
    await flushUploads(await openUploadClient(restoredServer, account, client.device));

    const { store } = await TestPhone.open(restoredServer.url, account);
    expect(store.getRecord('flight', flightId)?.title).toBe('After the backup');
    const { storageKey } = findSavedAttachment(store, attachmentId)!;
    const { api } = connectAccount(restoredServer.url, account);
    expect((await api.get(`/files/${storageKey}`)).body).toEqual(laterContent);
  });
});
