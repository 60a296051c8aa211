import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../../feedback';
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
  const savePendingEdits = useEffectEvent(() => {
    if (isEnabled && editor.hasValidEdits) editor.saveEdits(extraFields).catch(showErrorToast);
  });

  useEffect(() => {
    const timer = setTimeout(() => savePendingEdits(), isFocused ? AUTOSAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [editor.editedFlight, isFocused]);

  useEffect(() => focusManager.subscribe(() => savePendingEdits()), []);
  useEffect(() => () => savePendingEdits(), []);
}
