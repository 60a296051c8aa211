import type { FileRef } from '@vencejo/core';
import { useStore } from 'zustand';
import { useRecordStore } from '../../../store';
import { findSavedAttachment } from '../recordAttachments';

/** The attachment as its record holds it now. Forms and route parameters hold older copies. */
export function useSavedAttachment(id: string): FileRef | undefined {
  const store = useRecordStore();
  return useStore(store.state, () => findSavedAttachment(store, id));
}
