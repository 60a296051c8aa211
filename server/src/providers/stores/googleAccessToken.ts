import { MS_PER_HOUR, MS_PER_MINUTE } from '@vencejo/core';
import { SignJWT } from 'jose';
import type { KeyObject } from 'node:crypto';
import { z } from 'zod';
import { fetchJson } from '../request';

interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

export type AccessTokenSource = (now: Date) => Promise<string>;

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_MS = MS_PER_HOUR;
const EXPIRY_MARGIN_MS = MS_PER_MINUTE;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

function signAssertion(account: ServiceAccount, tokenUrl: string, now: Date): Promise<string> {
  return new SignJWT({ scope: PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
    .sign(account.privateKey);
}

/** Obtains access tokens with the JWT bearer grant (RFC 7523) and reuses each until it expires. */
export function createAccessTokenSource(
  origin: string,
  account: ServiceAccount,
): AccessTokenSource {
  const tokenUrl = `${origin}/token`;
  let cached = { token: '', expiresAtMs: 0 };

  return async now => {
    if (now.getTime() < cached.expiresAtMs - EXPIRY_MARGIN_MS) return cached.token;
    const json = await fetchJson(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: await signAssertion(account, tokenUrl, now),
      }),
    });
    const body = tokenResponseSchema.parse(json);
    cached = { token: body.access_token, expiresAtMs: now.getTime() + body.expires_in * 1000 };
    return cached.token;
  };
}
