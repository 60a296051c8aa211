import { MS_PER_DAY } from '@vencejo/core';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { createAppStoreSigner } from './appStoreSigner';

export const APP_STORE_STATUS = {
  active: 1,
  expired: 2,
  billingRetry: 3,
  gracePeriod: 4,
  revoked: 5,
};

interface Subscription {
  status: number;
  transaction: Record<string, unknown>;
}

/** The App Store Server API's subscription status call, under `/Production` and `/Sandbox`. */
export async function createAppStoreStandIn() {
  const signer = await createAppStoreSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = { issuerId: 'test-issuer', keyId: 'test-key' };
  const subscriptions = new Map<string, Subscription>();

  async function isAuthorized(header = '') {
    const token = await jwtVerify(header.replace('Bearer ', ''), apiKeys.publicKey, {
      issuer: credentials.issuerId,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return (
      token?.payload.bid === 'es.vencejo.app' && token.protectedHeader.kid === credentials.keyId
    );
  }

  const router = Router().get(
    '/:environment/inApps/v1/subscriptions/:id',
    async (request, response) => {
      if (!(await isAuthorized(request.headers.authorization))) return response.sendStatus(401);
      const subscription = subscriptions.get(request.params.id);
      if (subscription?.transaction.environment !== request.params.environment)
        return response.sendStatus(404);
      const lastTransaction = {
        originalTransactionId: request.params.id,
        status: subscription.status,
        signedTransactionInfo: await signer.signPayload(subscription.transaction),
      };
      return response.json({ data: [{ lastTransactions: [lastTransaction] }] });
    },
  );

  return {
    router,
    ...credentials,
    keyFileContent: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootFingerprint: signer.rootFingerprint,

    /** Buys a month of Pro. Changes to the returned `subscription` show in later API responses. */
    async createPurchase(userId: string | undefined, overrides: object = {}) {
      const transaction = {
        bundleId: 'es.vencejo.app',
        environment: 'Production',
        originalTransactionId: String(2_000_000_000 + subscriptions.size),
        productId: 'es.vencejo.app.pro.monthly',
        expiresDate: Date.now() + 30 * MS_PER_DAY,
        appAccountToken: userId,
        ...overrides,
      };
      const subscription: Subscription = { status: APP_STORE_STATUS.active, transaction };
      subscriptions.set(transaction.originalTransactionId, subscription);
      return {
        subscription,
        receipt: { store: 'apple', receipt: await signer.signPayload(transaction) },
      };
    },
  };
}
