import type { PlanId } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createLocalReceipt } from '../../../dev/billing/localReceipt';
import { createLocalVerifiers } from '../../../dev/billing/localVerifiers';
import { teams } from '../../src/db/schema/users';
import { grantPlan } from '../../src/features/billing/grantPlan';
import { createStoreVerifiers } from '../../src/providers/stores';
import { fetchPlan, postReceipt } from '../support/stores/billingServer';
import { buildEdit, postChanges } from '../support/syncRequests';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ storeVerifiers: createLocalVerifiers() });
});
afterAll(() => server.stop());

function setGrant({ user }: TestAccount, plan: PlanId) {
  return grantPlan(server.db, user.email, plan, new Date());
}

function runSetPlan(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/setPlan.ts', ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: server.context.settings.DATABASE_URL },
    },
  );
}

describe('store settings', () => {
  test('an unconfigured store grants nothing', async () => {
    const account = await server.createAccount();
    const { body } = await postReceipt(account, { store: 'apple', receipt: 'a.b.c' }).expect(503);
    expect(body.error.code).toBe('store_not_configured');
    expect(await fetchPlan(account)).toBe('free');
  });

  test('no store is configured by default', () => {
    expect(createStoreVerifiers(server.context.settings)).toEqual({});
  });

  test('a partly configured store names the missing setting', () => {
    const settings = { ...server.context.settings, APP_STORE_URL: server.url };
    expect(() => createStoreVerifiers(settings)).toThrow('APP_STORE_ISSUER_ID');
  });
});

describe('grants', () => {
  test('a purchase does not lower a granted plan', async () => {
    const account = await server.createAccount();
    await setGrant(account, 'business');
    const { body } = await postReceipt(account, createLocalReceipt('pro', account.user.id));
    expect(body.user.plan).toBe('business');
  });

  test('withdrawing a grant leaves the purchased plan', async () => {
    const account = await server.createAccount();
    await setGrant(account, 'business');
    await postReceipt(account, createLocalReceipt('pro', account.user.id)).expect(200);
    expect((await setGrant(account, 'free')).plan).toBe('pro');
  });

  test('Business creates a team named after its owner', async () => {
    const account = await server.createAccount({ language: 'es' });
    await postChanges(
      account,
      buildEdit('profile', account.user.id, { name: 'Ana Ruiz' }, { name: '' }),
    );
    const { id, teamId, role } = await setGrant(account, 'business');
    expect(role).toBe('owner');
    expect(await server.db.select().from(teams).where(eq(teams.ownerId, id))).toMatchObject([
      { id: teamId, name: 'Equipo de Ana Ruiz', seatLimit: 10 },
    ]);
  });

  test('returning to Business keeps the same team', async () => {
    const account = await server.createAccount();
    const { teamId } = await setGrant(account, 'business');
    await setGrant(account, 'free');
    expect((await setGrant(account, 'business')).teamId).toBe(teamId);
  });
});

describe('plan:set', () => {
  test('grants a plan, whatever the letter case', async () => {
    const account = await server.createAccount();
    await runSetPlan(account.user.email.toUpperCase(), 'Pro');
    expect(await fetchPlan(account)).toBe('pro');
  });

  test.each([
    ['nobody@example.test', 'pro', 'No account has the address'],
    ['nobody@example.test', 'gold', 'Usage:'],
  ])('fails for %s %s', async (email, plan, expectedMessage) => {
    await expect(runSetPlan(email, plan)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
