import type { Incident } from '@vencejo/core';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import type { ShareRequest } from '../../../device';
import { requestConfirmation } from '../../../feedback';
import { useRecordStore } from '../../../store';
import { useAttachmentFiles } from '../../attachments';
import { createIncidentReport } from '../documents/incidentReport';
import { loadPhotoUris } from '../loadPhotoUris';
import { useDocumentContext } from './useDocumentContext';
import { usePdfSharing } from './usePdfSharing';

/** Incident exports do not count against the plan's report limit. */
export function useIncidentExport(): (
  incidents: readonly Incident[],
  target: ShareRequest['target'],
) => Promise<void> {
  const { t } = useTranslation();
  const { files } = useDevice();
  const store = useRecordStore();
  const attachmentFiles = useAttachmentFiles();
  const context = useDocumentContext();
  const shareAsPdf = usePdfSharing();

  return async (incidents, target) => {
    await store.loadHistory();
    const attachments = incidents.flatMap(incident => incident.attachments);
    const photoUris = await loadPhotoUris(attachments, async attachment =>
      files.readBase64(await attachmentFiles.ensureLocalPath(attachment)),
    );
    const omittedCount = attachments.filter(({ id }) => !photoUris.has(id)).length;
    const shouldExport =
      omittedCount === 0 ||
      (await requestConfirmation({
        title: t('incidents.export.omittedTitle', { count: omittedCount }),
        message: t('incidents.export.omittedMessage'),
        confirmLabel: t('incidents.export.confirm'),
      }));
    if (shouldExport)
      await shareAsPdf(createIncidentReport(context, incidents, photoUris), { target });
  };
}
