import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useProfile, useRecordStore } from '../../../store';
import type { DocumentContext } from '../documents/createDocument';

export function useDocumentContext(): DocumentContext {
  return {
    store: useRecordStore(),
    profile: useProfile(),
    formatter: useFormatter(),
    nowMs: useNow(),
  };
}
