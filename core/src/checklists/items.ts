import type { ChecklistItem, ChecklistRun } from '../records';
import type { ChecklistCode } from './catalogue';

/** An item is done when it is ticked or has a note. */
export function isChecklistItemDone({ checked, note }: ChecklistItem): boolean {
  return checked || Boolean(note);
}

/**
 * The items for `codes`, with the ticks and notes of the stored `run`. An item that is no longer
 * needed is dropped unless the pilot wrote a note on it. A completed run keeps its items.
 */
export function buildChecklistItems(
  codes: readonly ChecklistCode[],
  run: Pick<ChecklistRun, 'items' | 'completedAt'> | undefined,
  getText: (code: ChecklistCode) => string,
): ChecklistItem[] {
  if (run?.completedAt) return run.items;
  const storedItems = run?.items ?? [];
  const neededItems = codes.map(code => {
    const { checked = false, note = null } = storedItems.find(item => item.code === code) ?? {};
    return { code, text: getText(code), checked, note };
  });
  return [
    ...neededItems,
    ...storedItems.filter(item => item.note && !codes.some(code => code === item.code)),
  ];
}
