import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../common';
import { Button } from '../ui';

export interface RecordFormActions {
  /** False while the form creates a record, which hides the delete button. */
  isEditing: boolean;
  onSubmit(): Promise<void>;
  onDelete(): Promise<void>;
}

interface RecordFormScreenProps extends RecordFormActions, PropsWithChildren {
  title: string;
  deleteLabel: string;
}

export function RecordFormScreen({
  title,
  deleteLabel,
  isEditing,
  onSubmit,
  onDelete,
  children,
}: RecordFormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      background="surface"
      header={<Header title={title} />}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}
    >
      {children}
      {isEditing && (
        <Button compact variant="dangerText" icon={Trash2} label={deleteLabel} onPress={onDelete} />
      )}
    </Screen>
  );
}
