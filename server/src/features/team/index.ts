import type { AppContext } from '../../context';
import { loadUser } from '../account/loadUser';
import type { ServerFeature } from '../feature';
import { removeFormerEditor } from '../sync/recordRepository';
import { deleteTeamData } from './accountDeletion';
import { approvalHandler } from './approvalHandler';
import { parentWriteHandler } from './parentWriteHandler';
import { addTeamRoutes } from './routes';

export function createTeamFeature(context: AppContext): ServerFeature {
  return {
    addRoutes: router => addTeamRoutes(router, context),
    recordHandlers: {
      flight: approvalHandler,
      checklistRun: parentWriteHandler,
      permitApplication: parentWriteHandler,
      maintenanceLog: parentWriteHandler,
      maintenanceAction: parentWriteHandler,
    },
    async deleteUserData(transaction, { id }) {
      const user = await loadUser(transaction, id);
      await deleteTeamData({ transaction, user, now: context.getNow() });
      await removeFormerEditor(transaction, id);
    },
  };
}
