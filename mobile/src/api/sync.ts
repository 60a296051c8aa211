import {
  MAX_REVISIONS_PER_REQUEST,
  pullResponseSchema,
  pushResponseSchema,
  revisionListSchema,
} from '@vencejo/core';
import type { PullRequest, PullResponse, PushRequest, PushResponse } from '@vencejo/core';
import type { ApiClient } from './client';

/** A full page of records can take this long on a weak mobile connection. */
const SYNC_TIMEOUT_MS = 60_000;

export function pushChanges(
  api: ApiClient,
  request: PushRequest,
  signal: AbortSignal,
): Promise<PushResponse> {
  return api.requestJson(pushResponseSchema, {
    method: 'POST',
    url: '/sync',
    data: request,
    signal,
    timeout: SYNC_TIMEOUT_MS,
    // A 402 carries the same body: only the changes over a plan limit were refused.
    validateStatus: status => status === 200 || status === 402,
  });
}

export function pullRecords(
  api: ApiClient,
  request: PullRequest,
  signal: AbortSignal,
): Promise<PullResponse> {
  return api.requestJson(pullResponseSchema, {
    url: '/sync',
    params: request,
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
}

export async function findMissingRevisions(
  api: ApiClient,
  revisions: string[],
  signal: AbortSignal,
): Promise<string[]> {
  const missingRevisions: string[][] = [];
  for (let offset = 0; offset < revisions.length; offset += MAX_REVISIONS_PER_REQUEST) {
    const body = await api.requestJson(revisionListSchema, {
      method: 'POST',
      url: '/sync/missing-revisions',
      data: { revisions: revisions.slice(offset, offset + MAX_REVISIONS_PER_REQUEST) },
      signal,
      timeout: SYNC_TIMEOUT_MS,
    });
    missingRevisions.push(body.revisions);
  }
  return missingRevisions.flat();
}
