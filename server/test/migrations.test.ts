import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import journal from '../drizzle/meta/_journal.json';
import { connectDatabase } from '../src/db/client';
import type { Database } from '../src/db/client';
import { migrateDatabase } from '../src/db/migrate';
import { runOnConnection } from '../src/db/transaction';
import { loadUser } from '../src/features/account/loadUser';
import { encodeCursor, getMembershipKey } from '../src/features/sync/cursor';
import { pullRecords } from '../src/features/sync/pull';
import { createLogger } from '../src/logger';
import { MIGRATIONS_DIRECTORY } from '../src/paths';
import { createTestDeployment } from './support/testDeployment';

async function applyFirstMigrations(db: Database, migrationCount: number) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'vencejo-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const entries = journal.entries.slice(0, migrationCount);
  await writeFile(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify({ entries }));
  await migrate(db, { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

describe('a database of release 1.0.0', async () => {
  const deployment = await createTestDeployment();
  const settings = { ...deployment.environment, DATABASE_POOL_SIZE: 2 };
  const db = connectDatabase(settings, createLogger('silent'));
  const [ownerId, pilotId, teamId] = [randomUUID(), randomUUID(), randomUUID()];
  const [flightId, pulledRevision, revision] = [randomUUID(), randomUUID(), randomUUID()];

  // The owner took the flight back from the pilot after the pilot's last pull.
  beforeAll(async () => {
    await applyFirstMigrations(db, 1);
    await db.$client.query(`
      insert into users (id, email, language, plan, role, created_at) values
        ('${ownerId}', 'owner@example.test', 'es', 'business', 'owner', now()),
        ('${pilotId}', 'pilot@example.test', 'es', 'free', 'pilot', now());
      insert into teams values ('${teamId}', 'Altavista', '${ownerId}', 10);
      update users set team_id = '${teamId}';
      insert into revisions values
        (default, '${pilotId}', 1),
        ('${pulledRevision}', '${ownerId}', 1),
        ('${revision}', '${ownerId}', 2);
      insert into records values ('${flightId}', 'flight', '${ownerId}', '{"title": "Viñedo"}', 18,
        '{}', false, '${teamId}', 'admins', null, '${revision}', 2, now())`);
    await migrateDatabase(db);
  });
  afterAll(async () => {
    await db.$client.end();
    await deployment.remove();
  });

  async function pullChanges(userId: string) {
    const user = await loadUser(db, userId);
    const positions = [{ ownerId, revision: pulledRevision, version: 1 }];
    const since = encodeCursor({ membership: getMembershipKey(user), positions });
    return runOnConnection(db, connection => pullRecords(connection, user, { since }, new Date()));
  }

  test('keeps its records, and the cursors that phones hold', async () => {
    expect(await pullChanges(ownerId)).toMatchObject({
      reset: null,
      records: [{ id: flightId, revision, fields: { title: 'Viñedo' } }],
    });
  });

  test('still tells a pilot of a flight that was taken from them before the upgrade', async () => {
    expect((await pullChanges(pilotId)).records).toMatchObject([{ id: flightId, deleted: true }]);
  });
});
