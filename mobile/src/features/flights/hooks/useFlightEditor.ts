import { useIsFocused } from '@react-navigation/native';
import { isSameValue } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo, useState } from 'react';
import type { NumberFieldValue } from '../../../components/ui';
import { useRecordStore } from '../../../store';
import type { RecordPatch } from '../../../store';
import { validateFlightEdits } from '../flightEdits';
import type { FlightErrors } from '../flightEdits';

type NumberFieldName = 'durationMin' | 'maxHeightM' | 'batteries';
type FlightFormValues = Omit<Flight, NumberFieldName> & Record<NumberFieldName, NumberFieldValue>;
type FormEdits = Partial<FlightFormValues>;

export interface FlightEditor {
  /** What the fields show, valid or not. */
  values: FlightFormValues;
  /** The stored flight with the valid edits applied. */
  editedFlight: Flight;
  errors: FlightErrors;
  hasErrors: boolean;
  hasValidEdits: boolean;
  setFields(fields: FormEdits): void;
  /** Stores the valid edits and `extraFields` as one change. */
  saveEdits(extraFields?: RecordPatch<'flight'>): Promise<void>;
  discardEdits(): void;
}

function filterEdits(
  edits: FormEdits,
  isKept: (name: keyof Flight, value: unknown) => boolean,
): FormEdits {
  return Object.fromEntries(
    Object.entries(edits).filter(([name, value]) => isKept(name as keyof Flight, value)),
  );
}

/** Holds only the edited fields, so that changes from sync or other screens still show in the rest. */
export function useFlightEditor(flight: Flight): FlightEditor {
  const store = useRecordStore();
  const isFocused = useIsFocused();
  const [edits, setEdits] = useState<FormEdits>({});
  // Shown but never saved again: the schema trims text, and a space just typed must not vanish.
  const [savedEdits, setSavedEdits] = useState<FormEdits>({});
  const { validEdits, errors } = useMemo(() => validateFlightEdits(flight, edits), [flight, edits]);
  const editedFlight = useMemo(() => ({ ...flight, ...validEdits }), [flight, validEdits]);

  // A value stored while another screen is on top, such as the planner, is newer than the edit.
  const [previousFlight, setPreviousFlight] = useState(flight);
  if (flight !== previousFlight) {
    setPreviousFlight(flight);
    if (!isFocused)
      setEdits(filterEdits(edits, name => isSameValue(previousFlight[name], flight[name])));
  }

  function isStored(name: keyof Flight, value: unknown): boolean {
    return isSameValue(typeof value === 'string' ? value.trim() : value, flight[name]);
  }

  async function saveEdits(extraFields: RecordPatch<'flight'> = {}): Promise<void> {
    const storedEdits: FormEdits = validEdits;
    await store.updateRecord('flight', flight.id, { ...validEdits, ...extraFields });
    setSavedEdits(current => ({ ...current, ...storedEdits }));
    setEdits(current => filterEdits(current, (name, value) => value !== storedEdits[name]));
  }

  return {
    values: { ...flight, ...filterEdits(savedEdits, isStored), ...edits },
    editedFlight,
    errors,
    hasErrors: Object.keys(errors).length > 0,
    hasValidEdits: Object.keys(validEdits).length > 0,
    setFields: fields => setEdits(current => ({ ...current, ...fields })),
    saveEdits,
    discardEdits: () => setEdits({}),
  };
}
