import { MS_PER_DAY, MS_PER_HOUR } from '@vencejo/core';
import { describe, expect } from 'vitest';
import { createAppStoreSigner } from '../support/stores/appStoreSigner';
import { APP_STORE_STATUS } from '../support/stores/appStoreStandIn';
import { fetchPlan, postReceipt, test, TESTER_EMAIL } from '../support/stores/billingServer';

describe('verification', () => {
  test('a signed transaction grants its plan', async ({ server, account }) => {
    const { receipt } = await server.appStore.createPurchase(account.user.id.toUpperCase());
    const { body } = await postReceipt(account, receipt).expect(200);
    expect(body.user.plan).toBe('pro');
  });

  test.for([
    { bundleId: 'com.example.other' },
    { productId: 'es.vencejo.app.other' },
    { environment: 'Xcode' },
  ])('a transaction with %o is invalid', async (overrides, { server, account }) => {
    const { receipt } = await server.appStore.createPurchase(account.user.id, overrides);
    const { body } = await postReceipt(account, receipt).expect(400);
    expect(body.error.code).toBe('invalid_receipt');
  });

  test('a transaction signed under another root is invalid', async ({ server, account }) => {
    const { subscription } = await server.appStore.createPurchase(account.user.id);
    const receipt = await (await createAppStoreSigner()).signPayload(subscription.transaction);
    await postReceipt(account, { store: 'apple', receipt }).expect(400);
    expect(await fetchPlan(account)).toBe('free');
  });

  test('text that is not a JWS is invalid', async ({ account }) => {
    const { body } = await postReceipt(account, { store: 'apple', receipt: 'a.b.c' }).expect(400);
    expect(body.error.code).toBe('invalid_receipt');
  });

  test('a receipt saved before a refund grants nothing', async ({ server, account }) => {
    const { receipt, subscription } = await server.appStore.createPurchase(account.user.id);
    subscription.status = APP_STORE_STATUS.revoked;
    await postReceipt(account, receipt).expect(410);
    expect(await fetchPlan(account)).toBe('free');
  });

  test('a sandbox purchase grants nothing', async ({ server, account }) => {
    const { receipt } = await server.appStore.createPurchase(account.user.id, {
      environment: 'Sandbox',
    });
    await postReceipt(account, receipt).expect(403);
    expect(await fetchPlan(account)).toBe('free');
  });

  test('a sandbox purchase grants its plan to a listed tester', async ({ server }) => {
    const tester = await server.createAccount({ email: TESTER_EMAIL });
    const { receipt } = await server.appStore.createPurchase(tester.user.id, {
      environment: 'Sandbox',
    });
    await postReceipt(tester, receipt).expect(200);
    expect(await fetchPlan(tester)).toBe('pro');
  });
});

describe('ownership', () => {
  test("another account cannot use the buyer's receipt, even by sending it first", async ({
    server,
    account,
  }) => {
    const { receipt } = await server.appStore.createPurchase(account.user.id.toUpperCase());
    const { body } = await postReceipt(await server.createAccount(), receipt).expect(409);
    expect(body.error.code).toBe('purchase_in_use');
  });

  test('a purchase that names no account goes to one of ten simultaneous callers', async ({
    server,
  }) => {
    const { receipt } = await server.appStore.createPurchase(undefined);
    const callers = await Promise.all(Array.from({ length: 10 }, () => server.createAccount()));
    const responses = await Promise.all(callers.map(caller => postReceipt(caller, receipt)));
    expect(responses.map(response => response.status).sort()).toEqual([200, ...Array(9).fill(409)]);
  });

  test('a subscription can be restored after its account is deleted', async ({
    server,
    account,
  }) => {
    const { receipt } = await server.appStore.createPurchase(account.user.id);
    await postReceipt(account, receipt).expect(200);
    await account.api.delete('/account').expect(204);
    const newAccount = await server.createAccount({ email: account.user.email });
    expect((await postReceipt(newAccount, receipt)).body.user.plan).toBe('pro');
  });

  test('a subscription bought again from another account moves to it', async ({
    server,
    account,
  }) => {
    const { receipt, subscription } = await server.appStore.createPurchase(account.user.id);
    await postReceipt(account, receipt).expect(200);
    const otherAccount = await server.createAccount();
    subscription.transaction.appAccountToken = otherAccount.user.id;
    await postReceipt(otherAccount, receipt).expect(200);
    expect([await fetchPlan(account), await fetchPlan(otherAccount)]).toEqual(['free', 'pro']);
  });
});

describe('periodic refresh', () => {
  test.for([
    ['expired', 'free'],
    ['revoked', 'free'],
    ['billingRetry', 'free'],
    ['gracePeriod', 'pro'],
  ] as const)(
    'status %s leaves the plan %s',
    async ([status, expectedPlan], { server, account }) => {
      const { receipt, subscription } = await server.appStore.createPurchase(account.user.id);
      await postReceipt(account, receipt).expect(200);
      subscription.status = APP_STORE_STATUS[status];
      await server.refreshPurchasesAfter(7);
      expect(await fetchPlan(account)).toBe(expectedPlan);
    },
  );

  test('a renewal into another product is read as soon as the period ends', async ({
    server,
    account,
  }) => {
    const { receipt, subscription } = await server.appStore.createPurchase(account.user.id, {
      productId: 'es.vencejo.app.business.monthly',
      expiresDate: Date.now() + MS_PER_HOUR,
    });
    await postReceipt(account, receipt).expect(200);
    subscription.transaction.productId = 'es.vencejo.app.pro.monthly';
    subscription.transaction.expiresDate = Date.now() + 30 * MS_PER_DAY;
    await server.refreshPurchasesAfter(1);
    expect(await fetchPlan(account)).toBe('pro');
  });

  test('a recovered payment restores the plan', async ({ server, account }) => {
    const { receipt, subscription } = await server.appStore.createPurchase(account.user.id);
    subscription.status = APP_STORE_STATUS.billingRetry;
    await postReceipt(account, receipt).expect(410);
    subscription.status = APP_STORE_STATUS.active;
    await server.refreshPurchasesAfter(7);
    expect(await fetchPlan(account)).toBe('pro');
  });

  test.for([200, 401, 404, 500])(
    'an outage (HTTP %i) past the expiry date keeps the plan',
    async (status, { server, account }) => {
      const { receipt } = await server.appStore.createPurchase(account.user.id);
      await postReceipt(account, receipt).expect(200);
      server.startOutage(status);
      await server.refreshPurchasesAfter(40 * 24);
      expect(await fetchPlan(account)).toBe('pro');
    },
  );
});
