import { checklistItemSchema } from '@vencejo/core';
import type { ChecklistItem } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, useSchemaForm } from '../../../components/form';
import { Button, Sheet } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks';

const noteFormSchema = checklistItemSchema.pick({ note: true });

interface NoteSheetProps {
  item: ChecklistItem;
  onSave(note: string | null): Promise<void>;
}

/** Closing the sheet in any way saves the note. */
export function NoteSheet({ item, onSave }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(noteFormSchema, { note: item.note });
  const { runAction: saveNote } = useExclusiveAction(handleSubmit(({ note }) => onSave(note)));
  return (
    <Sheet
      title={item.text}
      onClose={saveNote}
      footer={<Button label={t('common.save')} onPress={saveNote} />}
    >
      <FormTextField
        autoFocus
        multiline
        nullable
        control={control}
        name="note"
        label={t('checklists.note')}
      />
    </Sheet>
  );
}
