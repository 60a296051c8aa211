import { MS_PER_HOUR } from '@vencejo/core';
import express from 'express';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as baseTest } from 'vitest';
import { listenOnLoopback } from '../../../../dev/server/listen';
import { purchases } from '../../../src/db/schema/billing';
import { createStoreVerifiers } from '../../../src/providers/stores';
import type { StoreVerifiers } from '../../../src/providers/stores';
import { startTestServer } from '../testServer';
import type { TestAccount } from '../testServer';
import { createAppStoreStandIn } from './appStoreStandIn';
import { createGooglePlayStandIn } from './googlePlayStandIn';

export const TESTER_EMAIL = 'review@example.test';

export function postReceipt(account: TestAccount, receipt: object) {
  return account.api.post('/billing/verify').send(receipt);
}

export async function fetchPlan(account: TestAccount): Promise<string> {
  return (await account.api.get('/account').expect(200)).body.user.plan;
}

/** The real server, with both store adapters pointed at loopback stand-ins. */
async function startBillingServer() {
  const appStore = await createAppStoreStandIn();
  const googlePlay = createGooglePlayStandIn();
  let outage: { status: number; pathPattern: RegExp } | null = null;
  const standIn = await listenOnLoopback(
    express()
      .use((request, response, next) =>
        outage?.pathPattern.test(request.path)
          ? response.status(outage.status).send('<html>')
          : next(),
      )
      .use(appStore.router, googlePlay.router),
  );

  const keyDirectory = await mkdtemp(join(tmpdir(), 'vencejo-keys-'));
  const environment = {
    APP_STORE_URL: `${standIn.url}/Production`,
    APP_STORE_SANDBOX_URL: `${standIn.url}/Sandbox`,
    APP_STORE_ISSUER_ID: appStore.issuerId,
    APP_STORE_KEY_ID: appStore.keyId,
    APP_STORE_KEY_FILE: join(keyDirectory, 'app-store.p8'),
    GOOGLE_PLAY_URL: standIn.url,
    GOOGLE_OAUTH_URL: standIn.url,
    GOOGLE_PLAY_KEY_FILE: join(keyDirectory, 'google-play.json'),
    STORE_TESTER_EMAILS: `qa@example.test, ${TESTER_EMAIL.toUpperCase()}`,
  };
  await writeFile(environment.APP_STORE_KEY_FILE, appStore.keyFileContent);
  await writeFile(environment.GOOGLE_PLAY_KEY_FILE, googlePlay.keyFileContent);
  // The verifiers are built from the settings that the server parses on starting.
  const storeVerifiers: StoreVerifiers = {};
  const server = await startTestServer({ environment, storeVerifiers });
  Object.assign(
    storeVerifiers,
    createStoreVerifiers(server.context.settings, appStore.rootFingerprint),
  );

  return {
    ...server,
    appStore,
    googlePlay,
    /** Makes the stores answer `status` with an HTML body. */
    startOutage(status: number, pathPattern = /./) {
      outage = { status, pathPattern };
    },
    endOutage() {
      outage = null;
    },
    async refreshPurchasesAfter(hourCount: number) {
      server.clock.advanceBy(hourCount * MS_PER_HOUR);
      await server.runJob('purchase-refresh');
    },
    async resetState() {
      outage = null;
      server.clock.reset();
      await server.db.delete(purchases);
    },
    async stop() {
      await server.stop();
      await standIn.stop();
      await rm(keyDirectory, { recursive: true });
    },
  };
}

type BillingServer = Awaited<ReturnType<typeof startBillingServer>>;

/** One server for the file, with its state reset and a new Free account for each test. */
export const test = baseTest.extend<{ server: BillingServer; account: TestAccount }>({
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startBillingServer();
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  account: [
    async ({ server }, use) => {
      await use(await server.createAccount());
      await server.resetState();
    },
    { auto: true },
  ],
});
