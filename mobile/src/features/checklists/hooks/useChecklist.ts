import { buildChecklistItems, isChecklistItemDone, selectChecklistCodes } from '@vencejo/core';
import type { ChecklistItem, ChecklistPhase, ChecklistRun, Operation } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as createNameBasedUuid } from 'uuid';
import { useRecordStore } from '../../../store';
import { useChecklistRuns } from './useChecklistRuns';

const RUN_ID_NAMESPACE = '5d0f7a52-3b0c-4c5e-9a41-6f1e8c2d7b93';

export type ChecklistItemPatch = Partial<Pick<ChecklistItem, 'checked' | 'note'>>;
type RunContent = Pick<ChecklistRun, 'items' | 'completedAt'>;

export interface Checklist extends RunContent {
  isEveryItemDone: boolean;
  updateItem(index: number, patch: ChecklistItemPatch): Promise<void>;
  /** Freezes the run. It does nothing while an item is open. */
  completeRun(): Promise<void>;
}

/** A flight's checklist for one phase. Its record is created by the first tick or note. */
export function useChecklist(
  flightId: string,
  phase: ChecklistPhase,
  operation: Operation,
): Checklist {
  const { t } = useTranslation();
  const store = useRecordStore();
  const run = useChecklistRuns(flightId)[phase];
  const [writeMutex] = useState(() => new Mutex());
  // Two phones derive the same id, so their ticks merge into one run.
  const runId = run?.id ?? createNameBasedUuid(`${flightId}:${phase}`, RUN_ID_NAMESPACE);

  function buildItems(storedRun: ChecklistRun | undefined): ChecklistItem[] {
    return buildChecklistItems(selectChecklistCodes(phase, operation), storedRun, code =>
      t(`checklists.items.${code}`),
    );
  }

  function writeRun(computeContent: (items: ChecklistItem[]) => RunContent | null): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const storedRun = store.getRecord('checklistRun', runId);
      const content = storedRun?.completedAt ? null : computeContent(buildItems(storedRun));
      if (!content) return;
      if (storedRun) await store.updateRecord('checklistRun', runId, content);
      else await store.createRecord('checklistRun', { flightId, phase, ...content }, runId);
    });
  }

  const currentItems = buildItems(run);
  return {
    items: currentItems,
    completedAt: run?.completedAt ?? null,
    isEveryItemDone: currentItems.every(isChecklistItemDone),
    updateItem: (itemIndex, patch) =>
      writeRun(items => ({
        items: items.map((item, index) => (index === itemIndex ? { ...item, ...patch } : item)),
        completedAt: null,
      })),
    completeRun: () =>
      writeRun(items =>
        items.every(isChecklistItemDone) ? { items, completedAt: new Date().toISOString() } : null,
      ),
  };
}
