import { z } from 'zod';
import { fetchJson, ProviderStatusError, requestProvider } from '../request';
import type { AccessTokenSource } from './googleAccessToken';
import { APP_ID, getProductPlan, InvalidReceiptError } from './storeVerifier';
import type { PurchaseReference, StoreSubscription, StoreVerifier } from './storeVerifier';

/** Printable ASCII that cannot be read as a `.` or `..` path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404];
const DROPPED_TOKEN_STATUS = 410;

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.iso.datetime({ offset: true }).pipe(z.coerce.date()).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.enum([
    'SUBSCRIPTION_STATE_ACTIVE',
    'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
    'SUBSCRIPTION_STATE_CANCELED',
    'SUBSCRIPTION_STATE_PENDING',
    'SUBSCRIPTION_STATE_PAUSED',
    'SUBSCRIPTION_STATE_ON_HOLD',
    'SUBSCRIPTION_STATE_EXPIRED',
    'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
  ]),
  acknowledgementState: z.string().optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});
type PlayPurchase = z.output<typeof purchaseSchema>;
type LineItem = z.output<typeof lineItemSchema>;

function isUnexpired({ expiryTime }: LineItem, now: Date): boolean {
  return expiryTime !== undefined && expiryTime > now;
}

function getState(purchase: PlayPurchase, item: LineItem, now: Date): StoreSubscription['state'] {
  switch (purchase.subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return isUnexpired(item, now) ? 'active' : 'inactive';
    case 'SUBSCRIPTION_STATE_PENDING':
      return 'pending';
    default:
      return 'inactive';
  }
}

export class GooglePlayVerifier implements StoreVerifier {
  private readonly purchasesUrl: string;

  constructor(
    origin: string,
    private readonly getAccessToken: AccessTokenSource,
  ) {
    this.purchasesUrl = `${origin}/androidpublisher/v3/applications/${APP_ID}/purchases`;
  }

  async verifyReceipt(token: string, now: Date): Promise<StoreSubscription | null> {
    const purchase = await this.fetchPurchase(token, now);
    if (!purchase) return null;
    // A deferred plan change lists the outgoing and the incoming product.
    const item =
      purchase.lineItems.find(candidate => isUnexpired(candidate, now)) ?? purchase.lineItems[0];
    const state = getState(purchase, item, now);
    const needsAcknowledgement =
      state === 'active' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaseId: token,
      plan: getProductPlan(item.productId),
      state,
      expiresAt: item.expiryTime ?? null,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      isSandbox: purchase.testPurchase !== undefined,
      replacedPurchaseId: purchase.linkedPurchaseToken ?? null,
      acknowledgePurchase: needsAcknowledgement
        ? () => this.acknowledgePurchase(token, item.productId, now)
        : undefined,
    };
  }

  readSubscription(purchase: PurchaseReference, now: Date): Promise<StoreSubscription | null> {
    return this.verifyReceipt(purchase.purchaseId, now);
  }

  private async fetchPurchase(token: string, now: Date): Promise<PlayPurchase | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(token))
      throw new InvalidReceiptError('The purchase token is malformed');
    const url = `${this.purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
    const headers = await this.createHeaders(now);
    try {
      return purchaseSchema.parse(await fetchJson(url, { headers }));
    } catch (error) {
      if (!(error instanceof ProviderStatusError)) throw error;
      if (error.status === DROPPED_TOKEN_STATUS) return null;
      throw UNKNOWN_TOKEN_STATUSES.includes(error.status)
        ? new InvalidReceiptError(error.message)
        : error;
    }
  }

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  private async acknowledgePurchase(token: string, productId: string, now: Date): Promise<void> {
    const url = `${this.purchasesUrl}/subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
    const headers = { ...(await this.createHeaders(now)), 'Content-Type': 'application/json' };
    await requestProvider(url, { method: 'POST', headers, body: '{}' });
  }

  private async createHeaders(now: Date): Promise<Record<string, string>> {
    return { Authorization: `Bearer ${await this.getAccessToken(now)}` };
  }
}
