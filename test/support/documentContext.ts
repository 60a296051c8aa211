import { profileSchema } from '@vencejo/core';
import type { Entity, EntityRecord, Flight } from '@vencejo/core';
import { addId } from '../../core/test/support/records';
import type { DocumentContext } from '../../mobile/src/features/reports/documents/createDocument';
import { Formatter } from '../../mobile/src/i18n/format';

/** An English account whose only records are `flights`. */
export function buildDocumentContext(flights: Flight[]): DocumentContext {
  const records: { [E in Entity]?: EntityRecord<E>[] } = { flight: flights };
  const profile = addId(profileSchema.parse({ name: 'Ana Ruiz', language: 'en' }));
  return {
    store: { listRecords: entity => records[entity] ?? [] },
    profile,
    formatter: new Formatter('en', profile),
    nowMs: Date.now(),
  };
}
