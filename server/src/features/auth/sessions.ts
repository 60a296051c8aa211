import { MS_PER_DAY } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { sessions } from '../../db/schema/auth';
import { setCaller } from '../../http/caller';
import { HttpError } from '../../http/errors';
import { createToken, hashSecret } from '../../http/secrets';
import { findSessionUser } from '../account/loadUser';

const SESSION_IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;

function getSessionExpiry(context: AppContext): Date {
  return new Date(context.getNow().getTime() + SESSION_IDLE_TIMEOUT_MS);
}

function hashBearerToken(context: AppContext, request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError(401, 'unauthenticated', 'A bearer token is required');
  return hashSecret(context.settings, token);
}

export async function createSession(
  context: AppContext,
  db: Queryable,
  userId: string,
): Promise<string> {
  const token = createToken();
  await db.insert(sessions).values({
    tokenHash: hashSecret(context.settings, token),
    userId,
    expiresAt: getSessionExpiry(context),
  });
  return token;
}

export async function deleteSession(context: AppContext, request: Request): Promise<void> {
  await context.db
    .delete(sessions)
    .where(eq(sessions.tokenHash, hashBearerToken(context, request)));
}

export function createAuthentication(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    const tokenHash = hashBearerToken(context, request);
    const session = await findSessionUser(context.db, tokenHash);
    if (!session || session.expiresAt <= context.getNow()) {
      throw new HttpError(401, 'unauthenticated', 'The session is unknown or has expired');
    }
    // Extending at most once a day keeps most requests free of writes.
    const expiresAt = getSessionExpiry(context);
    if (expiresAt.getTime() - session.expiresAt.getTime() > MS_PER_DAY) {
      await context.db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    setCaller(response, session.user);
    next();
  };
}
