import { describe, expect } from 'vitest';
import { fetchPlan, postReceipt, test } from '../support/stores/billingServer';
import { buildLineItem } from '../support/stores/googlePlayStandIn';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

describe('verification', () => {
  test.for([
    ['ACTIVE', 30, 'pro'],
    ['IN_GRACE_PERIOD', 3, 'pro'],
    ['CANCELED', 3, 'pro'],
    ['CANCELED', -1, 'free'],
    ['PENDING', 30, 'free'],
    ['PAUSED', 30, 'free'],
    ['ON_HOLD', -1, 'free'],
    ['EXPIRED', 30, 'free'],
    ['PENDING_PURCHASE_CANCELED', 30, 'free'],
  ] as const)(
    'state %s with %i days left gives the plan %s',
    async ([state, remainingDays, expectedPlan], { server, account }) => {
      const { receipt } = server.googlePlay.createPurchase(account.user.id, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [buildLineItem('pro', remainingDays)],
      });
      await postReceipt(account, receipt);
      expect(await fetchPlan(account)).toBe(expectedPlan);
    },
  );

  test.for(['unknown-token', '..', 'two words', '\ud800'])(
    'the token %j is invalid',
    async (receipt, { account }) => {
      const { body } = await postReceipt(account, { store: 'google', receipt }).expect(400);
      expect(body.error.code).toBe('invalid_receipt');
    },
  );

  test('a test purchase grants nothing', async ({ server, account }) => {
    const { receipt } = server.googlePlay.createPurchase(account.user.id, { testPurchase: {} });
    await postReceipt(account, receipt).expect(403);
    expect(await fetchPlan(account)).toBe('free');
  });

  test("another account cannot use the buyer's token", async ({ server, account }) => {
    const { receipt } = server.googlePlay.createPurchase(account.user.id);
    const { body } = await postReceipt(await server.createAccount(), receipt).expect(409);
    expect(body.error.code).toBe('purchase_in_use');
  });

  test('an outage is not reported as an invalid receipt', async ({ server, account }) => {
    const { receipt } = server.googlePlay.createPurchase(account.user.id);
    server.startOutage(503);
    const { body } = await postReceipt(account, receipt).expect(503);
    expect(body.error.code).toBe('store_unavailable');
  });

  test('the log of a failed verification omits the token', async ({ server, account }) => {
    const { receipt } = server.googlePlay.createPurchase(account.user.id);
    server.startOutage(503);
    await postReceipt(account, receipt).expect(503);
    expect(server.logLines.join()).not.toContain(receipt.receipt);
  });
});

describe('acknowledgement', () => {
  test('a granted purchase is acknowledged', async ({ server, account }) => {
    const { receipt, subscription } = server.googlePlay.createPurchase(account.user.id);
    await postReceipt(account, receipt).expect(200);
    expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
  });

  test('a refused purchase is not acknowledged', async ({ server, account }) => {
    const { receipt, subscription } = server.googlePlay.createPurchase(account.user.id);
    await postReceipt(await server.createAccount(), receipt).expect(409);
    expect(subscription.acknowledgementState).not.toBe(ACKNOWLEDGED);
  });

  test('a failed acknowledgement is repeated by the refresh', async ({ server, account }) => {
    const { receipt, subscription } = server.googlePlay.createPurchase(account.user.id);
    server.startOutage(500, /:acknowledge$/);
    await postReceipt(account, receipt).expect(200);
    expect(subscription.acknowledgementState).not.toBe(ACKNOWLEDGED);
    server.endOutage();
    await server.refreshPurchasesAfter(7);
    expect(subscription.acknowledgementState).toBe(ACKNOWLEDGED);
  });
});

describe('plan changes', () => {
  test('a replaced token grants nothing, even when it is sent again', async ({
    server,
    account,
  }) => {
    const business = server.googlePlay.createPurchase(account.user.id, {
      lineItems: [buildLineItem('business')],
    });
    const pro = server.googlePlay.createPurchase(account.user.id, {
      linkedPurchaseToken: business.receipt.receipt,
    });
    await postReceipt(account, business.receipt).expect(200);
    await postReceipt(account, pro.receipt).expect(200);
    await postReceipt(account, business.receipt).expect(410);
    expect(await fetchPlan(account)).toBe('pro');
  });

  test('a pending upgrade leaves the current plan in place', async ({ server, account }) => {
    const pro = server.googlePlay.createPurchase(account.user.id);
    const business = server.googlePlay.createPurchase(account.user.id, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [buildLineItem('business')],
      linkedPurchaseToken: pro.receipt.receipt,
    });
    await postReceipt(account, pro.receipt).expect(200);
    await postReceipt(account, business.receipt).expect(409);
    expect(await fetchPlan(account)).toBe('pro');
  });

  test('a deferred change grants the product that has not expired', async ({ server, account }) => {
    const { receipt } = server.googlePlay.createPurchase(account.user.id, {
      lineItems: [buildLineItem('business', -1), buildLineItem('pro')],
    });
    expect((await postReceipt(account, receipt)).body.user.plan).toBe('pro');
  });
});

describe('periodic refresh', () => {
  test('a pending purchase is granted once it is paid', async ({ server, account }) => {
    const { receipt, subscription } = server.googlePlay.createPurchase(account.user.id, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    });
    await postReceipt(account, receipt).expect(409);
    subscription.subscriptionState = 'SUBSCRIPTION_STATE_ACTIVE';
    await server.refreshPurchasesAfter(0.25);
    expect(await fetchPlan(account)).toBe('pro');
  });

  test('a token that the store has dropped ends the plan', async ({ server, account }) => {
    await postReceipt(account, server.googlePlay.createPurchase(account.user.id).receipt).expect(
      200,
    );
    server.startOutage(410, /subscriptionsv2/);
    await server.refreshPurchasesAfter(7);
    expect(await fetchPlan(account)).toBe('free');
  });

  test.for([200, 401, 403, 404, 500])(
    'an outage (HTTP %i) past the expiry date keeps the plan',
    async (status, { server, account }) => {
      await postReceipt(account, server.googlePlay.createPurchase(account.user.id).receipt).expect(
        200,
      );
      server.startOutage(status, /subscriptionsv2/);
      await server.refreshPurchasesAfter(40 * 24);
      expect(await fetchPlan(account)).toBe('pro');
    },
  );
});
