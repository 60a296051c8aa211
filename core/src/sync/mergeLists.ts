import type { z } from 'zod';
import { attachmentsSchema, checklistRunSchema, incidentSchema } from '../records';
import type { ChecklistItem, FileRef } from '../records';
import { isSameValue } from './fieldValues';

/** Two edits of one `base` value. Where they cannot be combined, `preferred` wins. */
interface Versions<Value, Base = Value> {
  base: Base;
  preferred: Value;
  other: Value;
}

export interface ListMerge {
  items: unknown[];
  /** Whether `items` lacks something that the user entered in `other`. */
  hasConflict: boolean;
}

interface ListRule<Item> {
  schema: z.ZodType<Item[]>;
  getKey(item: Item): string;
  /** The text that the user typed into `item`. */
  getText?(item: Item): string | null;
  mergeItem(versions: Versions<Item, Item | undefined>): Item;
}

export function getChecklistItemKey({ code, text }: ChecklistItem): string {
  return code ?? text;
}

const CHECKLIST_RULE: ListRule<ChecklistItem> = {
  schema: checklistRunSchema.shape.items,
  getKey: getChecklistItemKey,
  getText: item => item.note,
  mergeItem: ({ base, preferred, other }) => ({
    ...preferred,
    checked: preferred.checked === (base?.checked ?? false) ? other.checked : preferred.checked,
    note: isSameValue(preferred.note, base?.note) ? other.note : preferred.note,
  }),
};

const ATTACHMENT_RULE: ListRule<FileRef> = {
  schema: attachmentsSchema,
  getKey: attachment => attachment.id,
  mergeItem({ base, preferred, other }) {
    if (preferred.storageKey) return preferred;
    return other.storageKey || isSameValue(preferred, base) ? other : preferred;
  },
};

const FLIGHT_ID_RULE: ListRule<string> = {
  schema: incidentSchema.shape.flightIds,
  getKey: id => id,
  mergeItem: ({ preferred }) => preferred,
};

/** Returns null unless `value` is a valid list with unique keys. */
function indexItems<Item>(rule: ListRule<Item>, value: unknown): Map<string, Item> | null {
  const items = rule.schema.safeParse(value ?? []).data;
  const itemsByKey = new Map(items?.map(item => [rule.getKey(item), item]));
  return itemsByKey.size === items?.length ? itemsByKey : null;
}

/** An undefined version lacks the item. */
function mergeItemVersions<Item>(
  rule: ListRule<Item>,
  { base, preferred, other }: Versions<Item | undefined>,
): { item: Item | undefined; hasConflict: boolean } {
  const getText = (item: Item | undefined): string => (item && rule.getText?.(item)) || '';
  const hasNewText = (item: Item | undefined): boolean =>
    getText(item) !== '' && getText(item) !== getText(base);

  let item: Item | undefined;
  if (preferred && other) item = rule.mergeItem({ base, preferred, other });
  else if (!base || hasNewText(preferred)) item = preferred ?? other;
  return { item, hasConflict: hasNewText(other) && getText(item) !== getText(other) };
}

function mergeList<Item>(rule: ListRule<Item>, versions: Versions<unknown>): ListMerge | null {
  const base = indexItems(rule, versions.base);
  const preferred = indexItems(rule, versions.preferred);
  const other = indexItems(rule, versions.other);
  if (!base || !preferred || !other) return null;
  const results = [...new Set([...preferred.keys(), ...other.keys()])].map(key =>
    mergeItemVersions(rule, {
      base: base.get(key),
      preferred: preferred.get(key),
      other: other.get(key),
    }),
  );
  return {
    items: results.flatMap(({ item }) => item ?? []),
    hasConflict: results.some(result => result.hasConflict),
  };
}

/** Merges field `name` item by item. Returns null if it merges only as a whole value. */
export function mergeListField(name: string, versions: Versions<unknown>): ListMerge | null {
  if (name === 'items') return mergeList(CHECKLIST_RULE, versions);
  if (name === 'attachments') return mergeList(ATTACHMENT_RULE, versions);
  return name === 'flightIds' ? mergeList(FLIGHT_ID_RULE, versions) : null;
}
