import type { AppContext } from '../../context';
import { DiskStorage } from '../../providers/disk';
import type { ServerFeature } from '../feature';
import { createAttachmentHandler } from './attachmentHandler';
import { createCleanupJob } from './cleanup';
import { addFileRoutes } from './routes';

export function createFilesFeature(context: AppContext): ServerFeature {
  const disk = new DiskStorage(context.settings.FILES_DIR);
  return {
    addRoutes: router => addFileRoutes(router, context, disk),
    jobs: [createCleanupJob(context, disk)],
    recordHandlers: { credential: createAttachmentHandler(), incident: createAttachmentHandler() },
    deleteUserData: (_transaction, user) => disk.removeOwnerDirectory(user.id),
  };
}
