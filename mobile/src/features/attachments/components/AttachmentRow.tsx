import type { FileRef } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Icon,
  IconButton,
  IconCircle,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import { useUploadQueue } from '../AttachmentsProvider';
import { useSavedAttachment } from '../hooks/useSavedAttachment';
import { isImageAttachment } from '../recordAttachments';
import { getUploadStatus } from '../uploadState';
import type { UploadStatus } from '../uploadState';

const STATUS_APPEARANCES: Record<UploadStatus, { icon: LucideIcon; tone: Tone }> = {
  unsaved: { icon: CloudUpload, tone: 'neutral' },
  queued: { icon: Clock, tone: 'neutral' },
  remote: { icon: Clock, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'accent' },
  done: { icon: CircleCheck, tone: 'success' },
  storageFull: { icon: CircleAlert, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
  rejected: { icon: CircleAlert, tone: 'danger' },
};

interface AttachmentRowProps {
  attachment: FileRef;
  onRemove?(): void;
}

/** An attachment with its upload status. Pressing it opens the viewer. */
export function AttachmentRow({ attachment, onRemove }: AttachmentRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const queue = useUploadQueue();
  const saved = useSavedAttachment(attachment.id);
  const status = useStore(queue.state, state => getUploadStatus(saved, state));
  const { icon, tone } = STATUS_APPEARANCES[status];
  const name = attachment.name || t('attachments.untitled');

  return (
    <Stack gap="sm" style={styles.row}>
      <Row>
        <Touchable
          onPress={() => navigation.navigate('AttachmentViewer', { attachment })}
          style={styles.target}
        >
          <Row gap="md">
            <IconCircle
              icon={isImageAttachment(attachment) ? ImageIcon : FileText}
              tone="neutral"
            />
            <Stack fill gap="xs">
              <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
                {name}
              </Text>
              <Row gap="xs" align="flex-start" aria-live="polite">
                <Icon icon={icon} tone={tone} size={16} />
                <Text variant="caption" tone={tone}>
                  {`${t(`attachments.status.${status}`)} · ${formatter.formatBytes(attachment.sizeBytes)}`}
                </Text>
              </Row>
            </Stack>
          </Row>
        </Touchable>
        {onRemove && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('attachments.remove', { name })}
            onPress={onRemove}
          />
        )}
      </Row>
      {status === 'failed' && (
        <Button
          compact
          variant="tinted"
          label={t('attachments.retry')}
          onPress={() => queue.retryUpload(attachment.id)}
        />
      )}
      {status === 'storageFull' && (
        <Button
          compact
          variant="tinted"
          label={t('plans.seePlans')}
          onPress={() => navigation.navigate('Plans', { reason: 'storage', amount: 0 })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  target: { flex: 1 },
});
