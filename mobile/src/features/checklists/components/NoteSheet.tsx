import { checklistItemSchema } from '@vencejo/core';
import type { ChecklistItem } from '@vencejo/core';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField, useSchemaForm } from '../../../components/form';
import { Button, Sheet } from '../../../components/ui';
import { showErrorToast } from '../../../feedback';
import { useExclusiveAction, useSaveOnLeave } from '../../../hooks';

const noteFormSchema = checklistItemSchema.pick({ note: true });

export interface NoteTarget {
  item: ChecklistItem;
  onSave(note: string | null): Promise<void>;
}

interface NoteSheetProps extends NoteTarget {
  onClose(): void;
}

/** Saves the note when the sheet closes in any way, and when the app goes to the background. */
export function NoteSheet({ item, onSave, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit } = useSchemaForm(noteFormSchema, { note: item.note });
  const savedNote = useRef(item.note);

  async function saveNote({ note }: Pick<ChecklistItem, 'note'>): Promise<void> {
    if (note === savedNote.current) return;
    await onSave(note);
    savedNote.current = note;
  }

  const { runAction: saveAndClose } = useExclusiveAction(
    handleSubmit(values => saveNote(values).then(onClose)),
  );
  useSaveOnLeave(() => {
    const { data: values } = noteFormSchema.safeParse(getValues());
    if (values) saveNote(values).catch(showErrorToast);
  });

  return (
    <Sheet
      title={item.text}
      onClose={saveAndClose}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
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
