import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  runQuery,
} from '../../../dev/server/database';
import { startMailbox } from '../../../dev/server/mailbox';

/** Creates what a server needs: an empty database, a mailbox and a files directory. */
export async function createTestDeployment() {
  const databaseName = `vencejo_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  const mailbox = await startMailbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), 'vencejo-files-'));

  return {
    mailbox,
    /** The required settings, and no others. */
    environment: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Vencejo <no-reply@vencejo.test>',
      AUTH_SECRET: String(randomUUID()),
      PUBLIC_URL: 'https://api.vencejo.test',
      FILES_DIR: filesDirectory,
    },

    /** Terminates the backends of this database only. */
    terminateConnections: () =>
      runQuery(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${databaseName}' and usename = current_user`),

    allowConnections: (isAllowed: boolean) =>
      runQuery(`alter database ${databaseName} allow_connections ${isAllowed}`),

    async remove() {
      await mailbox.stop();
      await dropDatabase(databaseName);
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;
