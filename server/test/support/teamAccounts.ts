import type { TeamRole } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { users } from '../../src/db/schema/users';
import { loadUser } from '../../src/features/account/loadUser';
import { grantPlan } from '../../src/features/billing/grantPlan';
import type { TestAccount, TestServer } from './testServer';

export async function setMembership(
  server: TestServer,
  account: TestAccount,
  teamId: string | null,
  role: TeamRole | null,
) {
  await server.db.update(users).set({ teamId, role }).where(eq(users.id, account.user.id));
}

/** A Business team with its owner and one pilot. */
export async function createTeamAccounts(server: TestServer) {
  const owner = await server.createAccount();
  const pilot = await server.createAccount();
  await grantPlan(server.db, owner.user.email, 'business', server.clock.getNow());
  const teamId = (await loadUser(server.db, owner.user.id)).teamId!;
  await setMembership(server, pilot, teamId, 'pilot');
  return { owner, pilot, teamId };
}
