import type { Entity, Fields } from '@vencejo/core';
import { i18n } from '../../i18n/i18n';
import { getCascadeParentId, getLastKnownFields, getServerFields } from '../../store/entry';
import type { RecordEntry } from '../../store/entry';
import type { RecordStore } from '../../store/RecordStore';

/** Joined, the values of these fields identify a record to the user. */
const NAME_FIELDS: Record<Entity, string[]> = {
  profile: ['name'],
  drone: ['manufacturer', 'model'],
  maintenanceLog: ['kind'],
  maintenanceAction: ['title'],
  credential: ['type', 'number'],
  flight: ['title'],
  checklistRun: ['phase'],
  incident: ['type'],
  permitApplication: ['reference'],
};

const ENUM_FIELDS = [
  'status',
  'category',
  'classMark',
  'kind',
  'type',
  'severity',
  'phase',
  'language',
];

export interface RecordLabel {
  id: string;
  entity: Entity;
  title: string;
  subtitle: string;
}

/** Translates the value of an enumerated field. Any other text is the user's own. */
export function describeText(name: string, text: string): string {
  if (!ENUM_FIELDS.includes(name)) return text;
  const labels: Record<string, string | undefined> = {
    ...i18n.t('common.flightStatus', { returnObjects: true }),
    ...i18n.t('common.category', { returnObjects: true }),
    ...i18n.t('checklists.phases', { returnObjects: true }),
    ...i18n.t('credentials.types', { returnObjects: true }),
    ...i18n.t('fleet.logs.kinds', { returnObjects: true }),
    ...i18n.t('permits.statuses', { returnObjects: true }),
    ...i18n.t('incidents.types', { returnObjects: true }),
    ...i18n.t('incidents.severities', { returnObjects: true }),
    ...i18n.t('sync.options', { returnObjects: true }),
  };
  return labels[text] ?? text;
}

function getDisplayedFields(entry: RecordEntry): Fields {
  return getLastKnownFields(entry) ?? getServerFields(entry) ?? entry.queue[0]?.fields ?? {};
}

/** Empty if the record is unknown or has no name. */
export function describeRecordName(store: RecordStore, id: string | undefined): string {
  const entry = id ? store.getEntry(id) : undefined;
  if (!entry) return '';
  const fields = getDisplayedFields(entry);
  return NAME_FIELDS[entry.entity]
    .filter(name => fields[name])
    .map(name => describeText(name, String(fields[name])))
    .join(' ');
}

export function describeRecord(store: RecordStore, entry: RecordEntry): RecordLabel {
  const { id, entity } = entry;
  const [title = '', ...details] = [
    describeRecordName(store, id),
    i18n.t(`sync.entities.${entity}`),
    describeRecordName(store, getCascadeParentId(entry)),
    getLastKnownFields(entry) ? '' : i18n.t('sync.pendingDeletion'),
  ].filter(Boolean);
  return { id, entity, title, subtitle: details.join(' · ') };
}
