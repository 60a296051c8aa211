import {
  MS_PER_MINUTE,
  profileSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
} from '@vencejo/core';
import type { Language, Session, SignInProof, SignInRequest } from '@vencejo/core';
import { and, eq, gt, lt } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/client';
import { signInChallenges } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { runTransaction } from '../../db/transaction';
import { HttpError } from '../../http/errors';
import { createToken, hashSecret } from '../../http/secrets';
import { loadUser } from '../account/loadUser';
import { writeRecord } from '../sync/recordRepository';
import { composeSignInMail } from './messages';
import { createSession } from './sessions';

const MAX_FAILED_ATTEMPTS = 5;

type Challenge = typeof signInChallenges.$inferSelect;

function hashCode(context: AppContext, email: string, code: string): string {
  return hashSecret(context.settings, `${email}:${code}`);
}

export async function findAccountLanguage(
  db: Queryable,
  email: string,
): Promise<Language | undefined> {
  const [user] = await db
    .select({ language: users.language })
    .from(users)
    .where(eq(users.email, email));
  return user?.language;
}

export async function sendSignInChallenge(
  context: AppContext,
  request: SignInRequest,
): Promise<void> {
  const { db, settings, mailer, getNow } = context;
  const { email } = request;
  const language = request.language ?? (await findAccountLanguage(db, email)) ?? 'es';
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const linkToken = createToken();
  const challenge: Challenge = {
    email,
    language,
    codeHash: hashCode(context, email, code),
    linkTokenHash: hashSecret(settings, linkToken),
    failedAttemptCount: 0,
    expiresAt: new Date(getNow().getTime() + SIGN_IN_CODE_LIFETIME_MIN * MS_PER_MINUTE),
  };
  const link = `${settings.PUBLIC_URL}/auth/link?language=${language}&token=${linkToken}`;
  await mailer.sendMail({ to: email, ...composeSignInMail(language, code, link) });
  // Stored after delivery, so that a failed mail does not invalidate the previous code.
  await db
    .insert(signInChallenges)
    .values(challenge)
    .onConflictDoUpdate({ target: signInChallenges.email, set: challenge });
}

/** Deletes and returns the challenge that `proof` answers. A wrong code counts as a failed attempt. */
async function consumeChallenge(
  context: AppContext,
  transaction: Transaction,
  proof: SignInProof,
): Promise<Challenge | null> {
  const [challenge] = await transaction
    .select()
    .from(signInChallenges)
    .where(
      and(
        'token' in proof
          ? eq(signInChallenges.linkTokenHash, hashSecret(context.settings, proof.token))
          : eq(signInChallenges.email, proof.email),
        gt(signInChallenges.expiresAt, context.getNow()),
        lt(signInChallenges.failedAttemptCount, MAX_FAILED_ATTEMPTS),
      ),
    )
    .for('update');
  if (!challenge) return null;

  const isThisChallenge = eq(signInChallenges.email, challenge.email);
  if ('code' in proof && hashCode(context, proof.email, proof.code) !== challenge.codeHash) {
    const failedAttemptCount = challenge.failedAttemptCount + 1;
    await transaction.update(signInChallenges).set({ failedAttemptCount }).where(isThisChallenge);
    return null;
  }
  await transaction.delete(signInChallenges).where(isThisChallenge);
  return challenge;
}

/** Opens a session for a verified address, creating its account and profile on first use. */
export async function signInVerifiedEmail(
  context: AppContext,
  transaction: Transaction,
  { email, language }: Pick<Challenge, 'email' | 'language'>,
): Promise<Session> {
  const now = context.getNow();
  const newUserId = randomUUID();
  const [user] = await transaction
    .insert(users)
    .values({ id: newUserId, email, language, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error('The upsert into users returned no row');
  if (user.id === newUserId) {
    const fields = profileSchema.parse({ language });
    await writeRecord(
      { transaction, now },
      { id: user.id, entity: 'profile', ownerId: user.id, fields },
    );
  }
  return {
    token: await createSession(context, transaction, user.id),
    user: await loadUser(transaction, user.id),
  };
}

export async function verifySignIn(context: AppContext, proof: SignInProof): Promise<Session> {
  // The error is thrown after the commit, so that a failed attempt stays counted.
  const session = await runTransaction(context.db, async transaction => {
    const challenge = await consumeChallenge(context, transaction, proof);
    return challenge && signInVerifiedEmail(context, transaction, challenge);
  });
  if (!session)
    throw new HttpError(401, 'invalid_code', 'The code or link is wrong, used or expired');
  return session;
}
