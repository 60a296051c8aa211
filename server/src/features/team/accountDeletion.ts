import { eq } from 'drizzle-orm';
import { invites } from '../../db/schema/invites';
import type { LockedAccount } from '../account/lockAccount';
import { deleteTeam } from './members';
import { replacePilotIds, separateRecords } from './separateRecords';
import { matchField } from './teamFlights';
import { loadTeam } from './teamScope';

/** Leaves the other members their records. Foreign keys remove the user's tasks and activity. */
export async function deleteTeamData(account: LockedAccount): Promise<void> {
  const { transaction, user } = account;
  await transaction.delete(invites).where(eq(invites.email, user.email));
  if (user.teamId === null) return;

  const scope = { ...account, team: await loadTeam(transaction, user.teamId) };
  // First, so that no flight is transferred to the account that is being deleted.
  await replacePilotIds(scope, matchField('pilotId', user.id));
  if (user.role === 'owner') await deleteTeam(scope);
  else await separateRecords(scope, user.id);
}
