import { TEAM_SEAT_COUNT } from '@vencejo/core';
import type { Language, PlanId } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { teams, users } from '../../db/schema/users';
import type { LockedAccount } from '../account/lockAccount';
import { releasePendingFlights } from './teamFlights';
import { loadTeam } from './teamScope';

const TEAM_NAME_FORMATS: Record<Language, (ownerName: string) => string> = {
  en: ownerName => `${ownerName}’s team`,
  es: ownerName => `Equipo de ${ownerName}`,
};

async function createTeam({ transaction, user }: LockedAccount): Promise<void> {
  const teamId = randomUUID();
  await transaction.insert(teams).values({
    id: teamId,
    name: TEAM_NAME_FORMATS[user.language](user.name || user.email),
    ownerId: user.id,
    seatLimit: TEAM_SEAT_COUNT,
  });
  await transaction.update(users).set({ teamId, role: 'owner' }).where(eq(users.id, user.id));
}

/** Runs when a user's own plan changes to `plan`. `account.user` predates the change. */
export async function applyTeamPlanChange(account: LockedAccount, plan: PlanId): Promise<void> {
  const { transaction, user } = account;
  if (plan === 'business' && user.teamId === null) await createTeam(account);
  if (plan !== 'business' && user.role === 'owner') {
    const team = await loadTeam(transaction, user.teamId);
    await releasePendingFlights({ ...account, team }, 'draft');
  }
}
