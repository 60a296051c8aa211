import { isSameValue } from '@vencejo/core';
import type { Fields, Flight } from '@vencejo/core';
import { useMemo, useState } from 'react';
import type { NumberFieldValue } from '../../../components/ui';
import { useRecordStore } from '../../../store';
import type { RecordPatch } from '../../../store';
import { validateFlightEdits } from '../flightEdits';
import type { FlightErrors } from '../flightEdits';

type NumberFieldName = 'durationMin' | 'maxHeightM' | 'batteries';
type FlightFormValues = Omit<Flight, NumberFieldName> & Record<NumberFieldName, NumberFieldValue>;

export interface FlightEditor {
  /** What the fields show, valid or not. */
  values: FlightFormValues;
  /** The stored flight with the valid edits applied. */
  editedFlight: Flight;
  errors: FlightErrors;
  hasErrors: boolean;
  hasValidEdits: boolean;
  setFields(fields: Partial<FlightFormValues>): void;
  /** Stores the valid edits and `extraFields` as one change. */
  saveEdits(extraFields?: RecordPatch<'flight'>): Promise<void>;
  discardEdits(): void;
}

/** Holds only the edited fields, so that changes from sync or other screens still show in the rest. */
export function useFlightEditor(flight: Flight): FlightEditor {
  const store = useRecordStore();
  const [edits, setEdits] = useState<Partial<FlightFormValues>>({});
  const { validEdits, errors } = useMemo(() => validateFlightEdits(flight, edits), [flight, edits]);
  const editedFlight = useMemo(() => ({ ...flight, ...validEdits }), [flight, validEdits]);

  async function saveEdits(extraFields: RecordPatch<'flight'> = {}): Promise<void> {
    await store.updateRecord('flight', flight.id, { ...validEdits, ...extraFields });
    // Text that the schema trimmed stays an edit, so that a space just typed does not vanish.
    const stored: Fields = store.getRecord('flight', flight.id) ?? {};
    setEdits(current =>
      Object.fromEntries(
        Object.entries(current).filter(([name, value]) => !isSameValue(value, stored[name])),
      ),
    );
  }

  return {
    values: { ...flight, ...edits },
    editedFlight,
    errors,
    hasErrors: Object.keys(errors).length > 0,
    hasValidEdits: Object.entries(validEdits).some(
      ([name, value]) =>
        !isSameValue(
          typeof value === 'string' ? value.trim() : value,
          flight[name as keyof Flight],
        ),
    ),
    setFields: fields => setEdits(current => ({ ...current, ...fields })),
    saveEdits,
    discardEdits: () => setEdits({}),
  };
}
