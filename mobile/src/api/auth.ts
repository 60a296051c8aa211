import { sessionSchema } from '@vencejo/core';
import type { Session, SignInProof, SignInRequest } from '@vencejo/core';
import type { ApiClient } from './client';

export async function requestSignIn(api: ApiClient, request: SignInRequest): Promise<void> {
  await api.http.post('/auth/request', request);
}

export function verifySignIn(api: ApiClient, proof: SignInProof): Promise<Session> {
  return api.requestJson(sessionSchema, { method: 'POST', url: '/auth/verify', data: proof });
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.http.delete('/auth/session');
}
