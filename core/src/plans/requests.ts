import { z } from 'zod';
import { idSchema } from '../records/fields';

const MAX_RECEIPT_LENGTH = 20_000;

/** The body of `POST /billing/verify`. */
export const storeReceiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** An App Store signed transaction or a Google Play purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type StoreReceipt = z.output<typeof storeReceiptSchema>;
export type StoreId = StoreReceipt['store'];

export const REPORT_KINDS = ['flight', 'logbook', 'pilot', 'equipment'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** The body of `POST /reports`. Each `id` is counted once. */
export const reportClaimSchema = z.object({ id: idSchema, kind: z.enum(REPORT_KINDS) });
export type ReportClaim = z.output<typeof reportClaimSchema>;
