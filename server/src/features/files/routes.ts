import { idSchema } from '@vencejo/core';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { getCaller, getCallerId } from '../../http/caller';
import { HttpError } from '../../http/errors';
import type { DiskStorage } from '../../providers/disk';
import { runWithAccountLock } from '../account/lockAccount';
import { findReadableFile } from './fileRepository';
import { receiveUpload } from './receiveUpload';
import { storeUpload } from './storeUpload';

export function addFileRoutes(router: Router, context: AppContext, disk: DiskStorage): void {
  router.post('/files', async (request, response) => {
    const temporaryFile = await disk.openTemporaryFile();
    try {
      const upload = await receiveUpload(request, temporaryFile);
      const storageKey = await runWithAccountLock(context, getCallerId(response), account =>
        storeUpload(account, disk, upload),
      );
      response.json({ storageKey, mime: upload.mime, sizeBytes: upload.sizeBytes });
    } finally {
      await temporaryFile.close();
    }
  });

  router.get('/files/:key', async (request, response) => {
    const storageKey = idSchema.safeParse(request.params.key).data;
    const file =
      storageKey && (await findReadableFile(context.db, getCaller(response), storageKey));
    if (!file) throw new HttpError(404, 'not_found', 'No such file');
    response.sendFile(disk.getPath(file), {
      // FILES_DIR may be inside a hidden directory.
      dotfiles: 'allow',
      headers: {
        'Content-Type': file.mime,
        'Content-Disposition': 'attachment',
        'Cache-Control': 'private, no-store',
      },
    });
  });
}
