import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDevice } from '../../../device';
import { useIsOnline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useAttachmentFiles } from '../AttachmentsProvider';
import { useSavedAttachment } from '../hooks/useSavedAttachment';
import { AttachmentViewerView } from './AttachmentViewerScreen.view';
import type { ViewerFailure } from './AttachmentViewerScreen.view';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactNode {
  const device = useDevice();
  const attachmentFiles = useAttachmentFiles();
  const isOnline = useIsOnline();
  const attachment = useSavedAttachment(route.params.attachment.id) ?? route.params.attachment;
  const [hasDisplayFailed, setHasDisplayFailed] = useState(false);
  const uriQuery = useQuery({
    queryKey: ['attachmentUri', attachment.id, attachment.storageKey],
    queryFn: async () => device.files.getUri(await attachmentFiles.ensureLocalPath(attachment)),
    staleTime: Infinity,
    gcTime: 0,
  });

  function getFailure(): ViewerFailure | null {
    if (hasDisplayFailed) return 'display';
    if (!uriQuery.isError) return null;
    if (!attachment.storageKey) return 'remote';
    return isOnline ? 'download' : 'offline';
  }

  return (
    <AttachmentViewerView
      attachment={attachment}
      uri={uriQuery.data}
      failure={getFailure()}
      PdfViewer={device.PdfViewer}
      onDisplayError={() => setHasDisplayFailed(true)}
      onRetry={() => uriQuery.refetch()}
    />
  );
}
