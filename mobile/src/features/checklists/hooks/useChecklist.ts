import {
  buildChecklistItems,
  getChecklistSubject,
  isChecklistItemDone,
  selectChecklistCodes,
} from '@vencejo/core';
import type { ChecklistItem, ChecklistPhase, ChecklistRun, Flight, Operation } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as createNameBasedUuid } from 'uuid';
import { useRecordStore } from '../../../store';
import type { RecordPatch } from '../../../store';
import { useChecklistRuns } from './useChecklistRuns';

const RUN_ID_NAMESPACE = '5d0f7a52-3b0c-4c5e-9a41-6f1e8c2d7b93';

export type ChecklistItemPatch = Partial<Pick<ChecklistItem, 'checked' | 'note'>>;
type RunContent = Pick<ChecklistRun, 'items'> & RecordPatch<'checklistRun'>;

export interface Checklist extends Pick<ChecklistRun, 'items' | 'completedAt'> {
  isEveryItemDone: boolean;
  updateItem(item: ChecklistItem, patch: ChecklistItemPatch): Promise<void>;
  /** Freezes the run unless an item is open, and resolves to whether the run is complete. */
  completeRun(): Promise<boolean>;
}

/** Appends `target` if it left the list while its note was being typed. */
function patchItem(
  items: ChecklistItem[],
  target: ChecklistItem,
  patch: ChecklistItemPatch,
): ChecklistItem[] {
  const isTarget = (item: ChecklistItem): boolean =>
    (item.code ?? item.text) === (target.code ?? target.text);
  const allItems = items.some(isTarget) ? items : [...items, target];
  return allItems.map(item => (isTarget(item) ? { ...item, ...patch } : item));
}

/** A flight's checklist for one phase. Its record is created by the first tick or note. */
export function useChecklist(
  flight: Flight,
  phase: ChecklistPhase,
  operation: Operation,
): Checklist {
  const { t } = useTranslation();
  const store = useRecordStore();
  const flightId = flight.id;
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
      const content = computeContent(buildItems(storedRun));
      if (!content) return;
      if (storedRun) await store.updateRecord('checklistRun', runId, content);
      else await store.createRecord('checklistRun', { flightId, phase, ...content }, runId);
    });
  }

  function isRunComplete(): boolean {
    return Boolean(store.getRecord('checklistRun', runId)?.completedAt);
  }

  const currentItems = buildItems(run);
  return {
    items: currentItems,
    completedAt: run?.completedAt ?? null,
    isEveryItemDone: currentItems.every(isChecklistItemDone),
    // If another phone completed the run meanwhile, sync shows the edit as a conflict.
    updateItem: (item, patch) => writeRun(items => ({ items: patchItem(items, item, patch) })),
    async completeRun() {
      await writeRun(items =>
        !isRunComplete() && items.every(isChecklistItemDone)
          ? { items, completedAt: new Date().toISOString(), subject: getChecklistSubject(flight) }
          : null,
      );
      return isRunComplete();
    },
  };
}
