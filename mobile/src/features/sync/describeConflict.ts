import {
  attachmentsSchema,
  checklistRunSchema,
  flightAreaSchema,
  getAreaCenter,
  computeAreaM2,
  getChecklistItemKey,
  getSiteTimeZone,
} from '@vencejo/core';
import type { ChecklistItem, Fields, FlightArea } from '@vencejo/core';
import { UNIT_SYMBOLS } from '../../i18n/format';
import type { Formatter } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { appendTimeZone } from '../../i18n/siteTime';
import { getLocalFields } from '../../store/entry';
import type { LostEdit, RecordEntry } from '../../store/entry';
import type { RecordStore } from '../../store/RecordStore';
import { getLostValues, listEditedFields } from '../../sync/lostEdit';
import { describeRecordName, describeText } from './describeRecord';

export interface DescriptionScope {
  store: RecordStore;
  formatter: Formatter;
}

export interface FieldComparison {
  label: string;
  lostValue: string;
  currentValue: string;
}

const DATE_FIELDS = ['date', 'dueDate', 'issuedOn', 'expiresOn', 'insuranceExpiry'];
const INSTANT_FIELDS = ['plannedStart', 'actualStart', 'actualEnd', 'submittedAt'];
const UNIT_FIELDS = ['speedUnit', 'heightUnit', 'temperatureUnit'];

function describeArea(formatter: Formatter, area: FlightArea): string {
  const [longitude, latitude] = getAreaCenter(area);
  const position = `${latitude.toFixed(4)}, ${longitude.toFixed(4)}`;
  return area.type === 'Point'
    ? i18n.t('sync.values.circle', { position, radius: formatter.formatDistance(area.radiusM) })
    : i18n.t('sync.values.polygon', { position, area: formatter.formatArea(computeAreaM2(area)) });
}

function describeNumber(formatter: Formatter, name: string, value: number): string {
  if (name === 'maxHeightM') return formatter.formatHeight(value);
  if (name === 'durationMin') return formatter.formatDuration(value);
  if (name === 'windLimitMs') return formatter.formatSpeed(value);
  if (name === 'massGrams') return formatter.formatQuantity(value, 'g');
  return formatter.formatNumber(value, 2);
}

/** A flight's times are shown in its site's time zone. */
function describeInstant(formatter: Formatter, fields: Fields, instant: string): string {
  if (!fields.geometry) return formatter.formatDateTime(instant);
  const timeZone = getSiteTimeZone(flightAreaSchema.parse(fields.geometry));
  return appendTimeZone(formatter.formatDateTime(instant, timeZone), instant, timeZone);
}

function describeString(
  { store, formatter }: DescriptionScope,
  fields: Fields,
  name: string,
  value: string,
): string {
  const unitSymbols: Record<string, string | undefined> = UNIT_SYMBOLS;
  if (DATE_FIELDS.includes(name)) return formatter.formatDate(value);
  if (INSTANT_FIELDS.includes(name)) return describeInstant(formatter, fields, value);
  if (UNIT_FIELDS.includes(name)) return unitSymbols[value] ?? value;
  if (name === 'droneId' || name === 'flightId') return describeRecordName(store, value);
  if (name === 'pilotId') return String(fields.pilotName);
  return name === 'teamId' ? i18n.t('common.yes') : describeText(name, value);
}

/** Empty if the field has no value. */
function describeValue(scope: DescriptionScope, fields: Fields, name: string): string {
  const value = fields[name];
  if (typeof value === 'boolean') return i18n.t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') return describeNumber(scope.formatter, name, value);
  if (typeof value === 'string') return describeString(scope, fields, name, value);
  if (name === 'geometry') return describeArea(scope.formatter, flightAreaSchema.parse(value));
  if (name === 'attachments')
    return attachmentsSchema
      .parse(value)
      .map(file => file.name)
      .join(', ');
  return Array.isArray(value)
    ? value.map(id => describeRecordName(scope.store, String(id))).join(', ')
    : '';
}

function describeChecklistAnswer(item: ChecklistItem | undefined): string {
  const state = i18n.t(item?.checked ? 'sync.values.checked' : 'sync.values.unchecked');
  return item?.note ? `${state} · ${item.note}` : state;
}

function compareChecklistItems(lost: Fields, current: Fields): FieldComparison[] {
  const currentItems = new Map(
    checklistRunSchema.parse(current).items.map(item => [getChecklistItemKey(item), item]),
  );
  return checklistRunSchema
    .parse(lost)
    .items.map(item => ({
      label: item.text,
      lostValue: describeChecklistAnswer(item),
      currentValue: describeChecklistAnswer(currentItems.get(getChecklistItemKey(item))),
    }))
    .filter(({ lostValue, currentValue }) => lostValue !== currentValue);
}

/** Each lost value beside the one that the record has now. */
export function describeConflict(
  scope: DescriptionScope,
  entry: RecordEntry,
  lostEdit: LostEdit,
): FieldComparison[] {
  const current = getLocalFields(entry);
  if (!current) return [];
  const lost = { ...current, ...getLostValues(entry.entity, current, lostEdit) };
  const labels: Record<string, string | undefined> = i18n.t('sync.fields', { returnObjects: true });
  return listEditedFields(entry.entity, current, lost).flatMap(name =>
    name === 'items'
      ? compareChecklistItems(lost, current)
      : {
          label: labels[name] ?? i18n.t('sync.fields.other'),
          lostValue: describeValue(scope, lost, name) || i18n.t('common.notSet'),
          currentValue: describeValue(scope, current, name) || i18n.t('common.notSet'),
        },
  );
}
