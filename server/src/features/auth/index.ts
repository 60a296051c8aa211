import { MS_PER_HOUR } from '@vencejo/core';
import { eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { rateLimits, sessions, signInChallenges } from '../../db/schema/auth';
import type { ServerFeature } from '../feature';
import { addSignInRoutes, addSignOutRoute } from './routes';

export { findAccountLanguage, signInVerifiedEmail } from './service';
export { createAuthentication } from './sessions';

async function deleteExpiredRows({ db, getNow }: AppContext): Promise<void> {
  const now = getNow();
  await db.delete(signInChallenges).where(lt(signInChallenges.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}

export function createAuthFeature(context: AppContext): ServerFeature {
  return {
    addPublicRoutes: router => addSignInRoutes(router, context),
    addRoutes: router => addSignOutRoute(router, context),
    jobs: [
      { name: 'auth-cleanup', intervalMs: MS_PER_HOUR, run: () => deleteExpiredRows(context) },
    ],
    async deleteUserData(transaction, { email }) {
      await transaction.delete(signInChallenges).where(eq(signInChallenges.email, email));
    },
  };
}
