import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { invites } from '../../db/schema/invites';
import type { ServerFeature } from '../feature';

export function createTeamFeature(_context: AppContext): ServerFeature {
  return {
    async deleteUserData(transaction, { email }) {
      await transaction.delete(invites).where(eq(invites.email, email));
    },
  };
}
