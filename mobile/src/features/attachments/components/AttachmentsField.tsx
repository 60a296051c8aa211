import { MAX_ATTACHMENT_COUNT, MAX_FILE_BYTES } from '@vencejo/core';
import type { FileRef } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormField } from '../../../components/form';
import {
  Banner,
  DividedList,
  FieldMessage,
  Icon,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useDevice } from '../../../device';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { LimitNotice } from '../../plans';
import { useAttachmentPicker } from '../hooks/useAttachmentPicker';
import type { AttachmentSource } from '../hooks/useAttachmentPicker';
import { AttachmentRow } from './AttachmentRow';

const SOURCES: { source: AttachmentSource; icon: LucideIcon }[] = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
];

interface AttachmentsFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  /** A field of type `FileRef[]`. */
  name: FieldPath<Values>;
  label?: string;
}

/** Edits a form's attachments. They upload once the form has saved them in a record. */
export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  label,
}: AttachmentsFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { links } = useDevice();
  const { failure, pickAttachment } = useAttachmentPicker();
  const { value, onChange, error } = useFormField({ control, name });
  const attachments: FileRef[] = value;
  const isFull = attachments.length >= MAX_ATTACHMENT_COUNT;

  // The list can change while a picked file is being copied.
  const latestAttachments = useRef(attachments);
  useLayoutEffect(() => {
    latestAttachments.current = attachments;
  }, [attachments]);

  async function addAttachment(source: AttachmentSource): Promise<void> {
    const attachment = await pickAttachment(source, attachments);
    if (attachment) onChange([...latestAttachments.current, attachment]);
  }

  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="captionStrong" color="textSecondary">
          {label ?? t('attachments.label')}
        </Text>
        <DividedList>
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onRemove={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
            />
          ))}
        </DividedList>
      </Stack>
      {failure && (
        <Banner
          tone={failure.isPermissionDenied ? 'warning' : 'danger'}
          message={failure.message}
          action={
            failure.isPermissionDenied
              ? { label: t('attachments.openSettings'), onPress: () => links.openSystemSettings() }
              : undefined
          }
        />
      )}
      {!isFull && (
        <Row wrap align="stretch">
          {SOURCES.map(({ source, icon }) => (
            <Touchable key={source} onPress={() => addAttachment(source)} style={styles.source}>
              <Icon icon={icon} color="accent" size={22} />
              <Text variant="bodyStrong" color="accent" align="center">
                {t(`attachments.sources.${source}`)}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      <FieldMessage
        error={error}
        hint={
          isFull
            ? t('attachments.countReached', { count: MAX_ATTACHMENT_COUNT })
            : t('attachments.hint', { size: formatter.formatBytes(MAX_FILE_BYTES) })
        }
      />
      <LimitNotice limit="storage" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  source: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
