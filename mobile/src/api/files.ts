import { z } from 'zod';
import type { ApiClient } from './client';

/** A 10 MB file takes this long at about 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

const storedFileSchema = z.object({ storageKey: z.string(), mime: z.string(), sizeBytes: z.int() });
export type StoredFile = z.output<typeof storedFileSchema>;

export function uploadFile(
  api: ApiClient,
  body: FormData,
  signal: AbortSignal,
): Promise<StoredFile> {
  return api.requestJson(storedFileSchema, {
    method: 'POST',
    url: '/files',
    data: body,
    // On React Native, axios would otherwise label the body as URL-encoded, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function getFileUrl(api: ApiClient, storageKey: string): string {
  return `${api.baseUrl}/files/${encodeURIComponent(storageKey)}`;
}
