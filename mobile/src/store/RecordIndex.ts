import {
  ENTITIES,
  getReferencedIds,
  isFinishedStatus,
  isSameValue,
  listEntitiesByDeleteRule,
} from '@vencejo/core';
import type { ChecklistRun, Entity, EntityRecord, Fields, Flight } from '@vencejo/core';

type AnyRecord = Fields & { id: string };

/** The records as screens see them. Records and lists keep their identity until they change. */
export class RecordIndex {
  private readonly recordsByEntity = new Map(
    ENTITIES.map(entity => [entity, new Map<string, AnyRecord>()]),
  );
  private readonly cachedLists = new Map<Entity, AnyRecord[]>();
  private readonly cachedRunsByFlightId = new Map<string, ChecklistRun[]>();
  private cachedUnfinishedFlights: Flight[] | null = null;

  getRecord<E extends Entity>(entity: E, id: string): EntityRecord<E> | undefined {
    return this.recordsByEntity.get(entity)?.get(id) as EntityRecord<E> | undefined;
  }

  listRecords<E extends Entity>(entity: E): readonly EntityRecord<E>[] {
    const list = this.cachedLists.get(entity) ?? [
      ...(this.recordsByEntity.get(entity)?.values() ?? []),
    ];
    this.cachedLists.set(entity, list);
    return list as EntityRecord<E>[];
  }

  listUnfinishedFlights(): readonly Flight[] {
    this.cachedUnfinishedFlights ??= this.listRecords('flight').filter(
      flight => !isFinishedStatus(flight.status),
    );
    return this.cachedUnfinishedFlights;
  }

  listChecklistRuns(flightId: string): readonly ChecklistRun[] {
    const runs =
      this.cachedRunsByFlightId.get(flightId) ??
      this.listRecords('checklistRun').filter(run => run.flightId === flightId);
    this.cachedRunsByFlightId.set(flightId, runs);
    return runs;
  }

  /** Null `fields` removes the record. */
  setRecord(entity: Entity, id: string, fields: Fields | null): void {
    const records = this.recordsByEntity.get(entity);
    const record = fields && { ...fields, id };
    if (isSameValue(records?.get(id), record)) return;
    if (record) records?.set(id, record);
    else records?.delete(id);
    this.cachedLists.delete(entity);
    if (entity === 'flight') this.cachedUnfinishedFlights = null;
    if (entity === 'checklistRun') this.cachedRunsByFlightId.clear();
  }

  /** The ids of the records that are deleted together with record `id`. */
  findCascadingIds(id: string): string[] {
    return listEntitiesByDeleteRule('cascade').flatMap(entity =>
      this.listRecords(entity)
        .filter(record => getReferencedIds(entity, record).includes(id))
        .map(record => record.id),
    );
  }
}
