import {
  buildChecklistItems,
  getChecklistSubject,
  isChecklistItemDone,
  isPreflightRunValid,
  selectChecklistCodes,
} from '@vencejo/core';
import type { ChecklistItem, Flight, Operation } from '@vencejo/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks';
import { useRecordStore } from '../../../store';
import { useChecklistRuns } from './useChecklistRuns';

interface TakeOffChecklist {
  /** The items that `operation` needs and that the completed pre-flight run does not cover. */
  uncoveredItems: ChecklistItem[];
  isEveryItemDone: boolean;
  setItemChecked(item: ChecklistItem, checked: boolean): void;
  /** Stores the whole list as a new run, unless the earlier run covers it. */
  saveRun(): Promise<void>;
}

/** A completed run never changes, but the plan, the drone and the conditions can. */
export function useTakeOffChecklist(flight: Flight, operation: Operation): TakeOffChecklist {
  const { t } = useTranslation();
  const store = useRecordStore();
  const nowMs = useNow();
  const run = useChecklistRuns(flight.id).preflight;
  const [checkedCodes, setCheckedCodes] = useState<ChecklistItem['code'][]>([]);

  const subject = getChecklistSubject(flight);
  const validItems = run && isPreflightRunValid(run, subject, nowMs) ? run.items : [];
  const items = buildChecklistItems(
    selectChecklistCodes('preflight', operation),
    { items: validItems, completedAt: null },
    code => t(`checklists.items.${code}`),
  );
  const applyTick = (item: ChecklistItem): ChecklistItem =>
    checkedCodes.includes(item.code) ? { ...item, checked: true } : item;
  const uncoveredItems = items.filter(item => !isChecklistItemDone(item)).map(applyTick);

  return {
    uncoveredItems,
    isEveryItemDone: uncoveredItems.every(isChecklistItemDone),
    setItemChecked: ({ code }, checked) =>
      setCheckedCodes(codes =>
        checked ? [...codes, code] : codes.filter(other => other !== code),
      ),
    async saveRun() {
      if (uncoveredItems.length === 0) return;
      await store.createRecord('checklistRun', {
        flightId: flight.id,
        phase: 'preflight',
        items: items.map(applyTick),
        completedAt: new Date().toISOString(),
        subject,
      });
    },
  };
}
