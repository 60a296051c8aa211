import type { FileRef } from '@vencejo/core';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { EmptyState, LoadingState } from '../../../components/ui';
import type { Device } from '../../../device';
import { ZoomableImage } from '../components/ZoomableImage';
import { isImageAttachment } from '../recordAttachments';

const FAILURE_ICONS = { remote: Clock, offline: CloudOff, download: CloudAlert, display: FileX };
export type ViewerFailure = keyof typeof FAILURE_ICONS;

interface AttachmentViewerViewProps extends Pick<Device, 'PdfViewer'> {
  attachment: FileRef;
  uri: string | undefined;
  failure: ViewerFailure | null;
  onDisplayError(): void;
  onRetry(): Promise<unknown>;
}

export function AttachmentViewerView({
  attachment,
  uri,
  failure,
  PdfViewer,
  onDisplayError,
  onRetry,
}: AttachmentViewerViewProps): ReactNode {
  const { t } = useTranslation();
  const name = attachment.name || t('attachments.untitled');
  const header = <Header title={name} />;

  if (failure) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FAILURE_ICONS[failure]}
          tone="neutral"
          title={t(`attachments.viewer.${failure}.title`)}
          hint={t(`attachments.viewer.${failure}.hint`)}
          action={
            failure === 'download' ? { label: t('common.retry'), onPress: onRetry } : undefined
          }
        />
      </Screen>
    );
  }
  if (!uri) {
    return (
      <Screen header={header}>
        <LoadingState label={t('common.loading')} />
      </Screen>
    );
  }
  return (
    <Screen header={header} scrollable={false}>
      {isImageAttachment(attachment) ? (
        <ZoomableImage uri={uri} label={name} onError={onDisplayError} />
      ) : (
        <PdfViewer uri={uri} onError={onDisplayError} />
      )}
    </Screen>
  );
}
