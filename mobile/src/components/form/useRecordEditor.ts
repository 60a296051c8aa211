import { diffFields } from '@vencejo/core';
import type { Entity, EntityFields, EntityInput, EntityRecord } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showToast } from '../../feedback';
import { useDiscardGuard, useRootNavigation } from '../../hooks';
import { useRecordStore } from '../../store';
import type { RecordPatch } from '../../store';

/** Returns the fields that must be merged with the stored record instead of replacing its values. */
type FieldMerger<E extends Entity> = (
  current: EntityRecord<E>,
  initial: EntityRecord<E>,
) => RecordPatch<E>;

interface RecordEditor<E extends Entity> {
  /** Creates the record or stores the fields that differ from `initial`, and resolves to its id. */
  saveRecord(
    values: EntityFields<E> & EntityInput<E>,
    mergeFields?: FieldMerger<E>,
  ): Promise<string>;
  /** Asks first, then deletes the record and closes the screen. */
  deleteRecord(confirmation: { title: string; message: string }): Promise<void>;
  releaseGuard(): void;
}

/** The record as it was when the screen opened, so that a sync cannot disturb a form. */
export function useInitialRecord<E extends Entity>(
  entity: E,
  id: string | undefined,
): EntityRecord<E> | undefined {
  const store = useRecordStore();
  const [record] = useState(() => (id ? store.getRecord(entity, id) : undefined));
  return record;
}

/** Saves and deletes the record behind a form screen, and guards its unsaved input. */
export function useRecordEditor<E extends Entity>(
  entity: E,
  initial: EntityRecord<E> | undefined,
  hasUnsavedInput: boolean,
): RecordEditor<E> {
  const { t } = useTranslation();
  const store = useRecordStore();
  const navigation = useRootNavigation();
  const { releaseGuard } = useDiscardGuard(hasUnsavedInput);

  const writeRecord: RecordEditor<E>['saveRecord'] = async (values, mergeFields) => {
    // A record that was deleted elsewhere meanwhile is saved as a new one, so the input survives.
    if (!initial || !store.getRecord(entity, initial.id)) return store.createRecord(entity, values);
    const changedFields = diffFields(entity, initial, values)?.fields;
    await store.updateRecord(
      entity,
      initial.id,
      current => ({ ...changedFields, ...mergeFields?.(current, initial) }) as RecordPatch<E>,
    );
    return initial.id;
  };

  return {
    releaseGuard,
    async saveRecord(values, mergeFields) {
      const id = await writeRecord(values, mergeFields);
      releaseGuard();
      showToast(t('common.saved'));
      return id;
    },
    async deleteRecord(confirmation) {
      const isConfirmed = await requestConfirmation({
        ...confirmation,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed || !initial) return;
      await store.deleteRecord(initial.id);
      releaseGuard();
      navigation.goBack();
    },
  };
}
