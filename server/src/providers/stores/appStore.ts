import { MS_PER_MINUTE } from '@vencejo/core';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { fetchJson } from '../request';
import { verifyAppStoreSignature } from './appStoreSignature';
import { APP_ID, getProductPlan, InvalidReceiptError } from './storeVerifier';
import type { PurchaseReference, StoreSubscription, StoreVerifier } from './storeVerifier';

interface AppStoreOptions {
  origin: string;
  sandboxOrigin: string | undefined;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootFingerprint: string;
}

const API_TOKEN_LIFETIME_MS = 5 * MS_PER_MINUTE;
const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

const transactionSchema = z.object({
  bundleId: z.literal(APP_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
});
type AppStoreTransaction = z.output<typeof transactionSchema>;

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int().min(1).max(5),
  signedTransactionInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

/** `status` decides, not `expiresDate`: that date has already passed during a grace period. */
function isEntitled(status: number, transaction: AppStoreTransaction): boolean {
  if (transaction.revocationDate !== undefined || transaction.isUpgraded) return false;
  return status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD;
}

export class AppStoreVerifier implements StoreVerifier {
  constructor(private readonly options: AppStoreOptions) {}

  /** A signed transaction cannot show a later refund, so it only identifies the subscription. */
  async verifyReceipt(receipt: string, now: Date): Promise<StoreSubscription> {
    const transaction = await this.decodeTransaction(receipt).catch((cause: unknown) => {
      throw new InvalidReceiptError(String(cause));
    });
    const isSandbox = transaction.environment === 'Sandbox';
    return this.readSubscription({ purchaseId: transaction.originalTransactionId, isSandbox }, now);
  }

  async readSubscription(purchase: PurchaseReference, now: Date): Promise<StoreSubscription> {
    const { status, signedTransactionInfo } = await this.fetchStatus(purchase, now);
    const transaction = await this.decodeTransaction(signedTransactionInfo);
    return {
      purchaseId: purchase.purchaseId,
      plan: getProductPlan(transaction.productId),
      state: isEntitled(status, transaction) ? 'active' : 'inactive',
      expiresAt: new Date(transaction.expiresDate),
      accountId: transaction.appAccountToken ?? null,
      isSandbox: transaction.environment === 'Sandbox',
      replacedPurchaseId: null,
    };
  }

  private async decodeTransaction(jws: string): Promise<AppStoreTransaction> {
    return transactionSchema.parse(
      await verifyAppStoreSignature(jws, this.options.rootFingerprint),
    );
  }

  private async fetchStatus(
    { purchaseId, isSandbox }: PurchaseReference,
    now: Date,
  ): Promise<z.output<typeof statusSchema>> {
    const origin = isSandbox ? this.options.sandboxOrigin : this.options.origin;
    if (!origin) throw new InvalidReceiptError('A sandbox receipt needs APP_STORE_SANDBOX_URL');
    const body = await fetchJson(`${origin}/inApps/v1/subscriptions/${purchaseId}`, {
      headers: { Authorization: `Bearer ${await this.signApiToken(now)}` },
    });
    const { data } = statusResponseSchema.parse(body);
    const status = data
      .flatMap(group => group.lastTransactions)
      .find(item => item.originalTransactionId === purchaseId);
    if (!status) throw new Error('The App Store response omits the requested subscription');
    return status;
  }

  private signApiToken(now: Date): Promise<string> {
    return new SignJWT({ bid: APP_ID })
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId, typ: 'JWT' })
      .setIssuer(this.options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + API_TOKEN_LIFETIME_MS))
      .sign(this.options.privateKey);
  }
}
