import { isSameValue, mergeListField } from '@vencejo/core';
import type { Entity, EntityFields, EntityInput, EntityRecord, Fields } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, showToast } from '../../feedback';
import { useDiscardGuard, useRootNavigation } from '../../hooks';
import { useRecordStore } from '../../store';
import type { RecordPatch } from '../../store';

interface RecordEditor<E extends Entity> {
  /** Creates the record or stores the fields that differ from `initial`, and resolves to its id. */
  saveRecord(values: EntityFields<E> & EntityInput<E>): Promise<string>;
  /** Asks first, then deletes the record and closes the screen. */
  deleteRecord(confirmation: { title: string; message: string }): Promise<void>;
  releaseGuard(): void;
}

/** The fields that the form changed. Lists keep what changed in `current` while it was open. */
function createPatch(initial: Fields, edited: Fields, current: Fields): Fields {
  const patch: Fields = {};
  for (const [name, value] of Object.entries(edited)) {
    if (isSameValue(value, initial[name])) continue;
    const versions = { base: initial[name], preferred: value, other: current[name] };
    patch[name] = mergeListField(name, versions)?.items ?? value;
  }
  return patch;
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

  async function writeRecord(values: EntityFields<E> & EntityInput<E>): Promise<string> {
    // A record that was deleted elsewhere meanwhile is saved as a new one, so the input survives.
    if (!initial || !store.getRecord(entity, initial.id)) return store.createRecord(entity, values);
    await store.updateRecord(
      entity,
      initial.id,
      current => createPatch(initial, values, current) as RecordPatch<E>,
    );
    return initial.id;
  }

  return {
    releaseGuard,
    async saveRecord(values) {
      const id = await writeRecord(values);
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
