import { MS_PER_DAY } from '@vencejo/core';
import { Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';

const PURCHASES_PATH = '/androidpublisher/v3/applications/es.vencejo.app/purchases';
const SERVICE_ACCOUNT_EMAIL = 'billing@vencejo.test';

export function buildLineItem(plan: string, remainingDays = 30) {
  return {
    productId: `es.vencejo.app.${plan}.monthly`,
    expiryTime: new Date(Date.now() + remainingDays * MS_PER_DAY).toISOString(),
  };
}

/** Google's token endpoint and the Play Developer API's subscription calls. */
export function createGooglePlayStandIn() {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const subscriptions = new Map<string, Record<string, unknown>>();
  const router = Router();

  router.post('/token', urlencoded(), async (request, response) => {
    const { payload } = await jwtVerify(request.body.assertion, keys.publicKey, {
      issuer: SERVICE_ACCOUNT_EMAIL,
      audience: `http://${request.host}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    const isValid =
      request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid
      ? response.json({ access_token: accessToken, expires_in: 3599 })
      : response.sendStatus(400);
  });

  router.use(PURCHASES_PATH, (request, response, next) =>
    request.headers.authorization === `Bearer ${accessToken}` ? next() : response.sendStatus(401),
  );

  router.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const subscription = subscriptions.get(request.params.token);
    return subscription ? response.json(subscription) : response.sendStatus(404);
  });

  router.post<{ token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      subscriptions.get(request.params.token)!.acknowledgementState =
        'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.status(204).end();
    },
  );

  return {
    router,
    keyFileContent: JSON.stringify({
      client_email: SERVICE_ACCOUNT_EMAIL,
      private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    }),

    /** Buys a month of Pro. Changes to the returned `subscription` show in later API responses. */
    createPurchase(userId: string, overrides: object = {}) {
      const token = `token.${randomUUID()}`;
      const subscription: Record<string, unknown> = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [buildLineItem('pro')],
        externalAccountIdentifiers: { obfuscatedExternalAccountId: userId },
        ...overrides,
      };
      subscriptions.set(token, subscription);
      return { subscription, receipt: { store: 'google', receipt: token } };
    },
  };
}
