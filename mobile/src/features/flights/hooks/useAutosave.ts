import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../../feedback';
import { useSaveOnLeave } from '../../../hooks';
import type { RecordPatch } from '../../../store';
import type { FlightEditor } from './useFlightEditor';

const AUTOSAVE_DELAY_MS = 500;

/** Saves valid edits after a pause in typing, and at once when the screen or the app is left. */
export function useAutosave(
  editor: FlightEditor,
  {
    isEnabled = true,
    extraFields,
  }: { isEnabled?: boolean; extraFields?: RecordPatch<'flight'> } = {},
): void {
  const isFocused = useIsFocused();
  function savePendingEdits(): void {
    if (isEnabled && editor.hasValidEdits) editor.saveEdits(extraFields).catch(showErrorToast);
  }
  const saveLatestEdits = useEffectEvent(savePendingEdits);

  useEffect(() => {
    const timer = setTimeout(() => saveLatestEdits(), isFocused ? AUTOSAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [editor.editedFlight, isFocused]);

  useSaveOnLeave(savePendingEdits);
}
