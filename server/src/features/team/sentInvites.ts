import { INVITE_LIFETIME_DAYS, isTeamManager, MS_PER_DAY } from '@vencejo/core';
import type { TeamInvite } from '@vencejo/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { invites } from '../../db/schema/invites';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import type { Mail } from '../../providers/mailer';
import { findAccountLanguage } from '../auth';
import { recordActivity } from './activity';
import { composeInviteMail } from './inviteMail';
import { listMembers } from './members';
import { assertPermitted, enforceTeamPlan, runInTeam } from './teamScope';
import type { TeamScope } from './teamScope';

const selectSentInvites = defineStatement('select_sent_invites', db =>
  db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.teamId, sql.placeholder('teamId')),
        inArray(invites.status, ['pending', 'declined']),
      ),
    )
    .orderBy(desc(invites.expiresAt)),
);

/** The invites that are neither accepted nor revoked, newest first. An address has at most one. */
export async function listSentInvites(
  db: Queryable,
  teamId: string,
  now: Date,
): Promise<TeamInvite[]> {
  const rows = await selectSentInvites(db, { teamId });
  return rows.map(({ id, email, status, expiresAt }) => ({
    id,
    email,
    status: status === 'pending' && expiresAt <= now ? 'expired' : status,
    expiresAt: expiresAt.toISOString(),
  }));
}

/** Renews the address's earlier invite, if it has one. Returns the invite's id if it took a seat. */
async function storeInvite(scope: TeamScope, email: string): Promise<string | null> {
  const { transaction, user, team, now } = scope;
  assertPermitted(isTeamManager(user));
  if ((await listMembers(transaction, team.id)).some(member => member.email === email))
    throw new HttpError(409, 'already_member', 'email: the address belongs to a team member');
  const sentInvites = await listSentInvites(transaction, team.id, now);
  const earlierInvite = sentInvites.find(invite => invite.email === email);
  const hasSeat = earlierInvite?.status === 'pending';
  await enforceTeamPlan(scope, hasSeat ? 0 : 1);

  const id = earlierInvite?.id ?? randomUUID();
  const expiresAt = new Date(now.getTime() + INVITE_LIFETIME_DAYS * MS_PER_DAY);
  await transaction
    .insert(invites)
    .values({ id, teamId: team.id, email, status: 'pending', expiresAt })
    .onConflictDoUpdate({ target: invites.id, set: { status: 'pending', expiresAt } });
  if (hasSeat) return null;
  await recordActivity(scope, {
    verb: 'invite_sent',
    targetId: id,
    targetName: email,
    inviteId: id,
  });
  return id;
}

/** Written in the invitee's language if they have an account, and otherwise in the inviter's. */
async function prepareMail({ transaction, user, team }: TeamScope, email: string): Promise<Mail> {
  const language = (await findAccountLanguage(transaction, email)) ?? user.language;
  const inviter = user.name ? `${user.name} (${user.email})` : user.email;
  return composeInviteMail(language, { to: email, inviter, teamName: team.name });
}

/** Mails after the commit, so that a slow SMTP server does not hold the team's lock. */
export async function sendInvite(
  context: AppContext,
  userId: string,
  email: string,
): Promise<void> {
  const { newInviteId, mail } = await runInTeam(context, userId, async scope => ({
    newInviteId: await storeInvite(scope, email),
    mail: await prepareMail(scope, email),
  }));
  try {
    await context.mailer.sendMail(mail);
  } catch (error) {
    if (newInviteId) await context.db.delete(invites).where(eq(invites.id, newInviteId));
    throw error;
  }
}

/** Also dismisses an invite that expired or was declined. */
export async function revokeInvite(scope: TeamScope, inviteId: string): Promise<void> {
  const { transaction, user, team, now } = scope;
  assertPermitted(isTeamManager(user));
  const sentInvites = await listSentInvites(transaction, team.id, now);
  const invite = sentInvites.find(({ id }) => id === inviteId);
  if (!invite) throw new HttpError(404, 'invite_not_found', `The team has no invite ${inviteId}`);
  await transaction.update(invites).set({ status: 'revoked' }).where(eq(invites.id, inviteId));
  if (invite.status !== 'pending') return;
  await recordActivity(scope, {
    verb: 'invite_revoked',
    targetId: inviteId,
    targetName: invite.email,
    inviteId,
  });
}
