import { ENTITIES } from '@vencejo/core';
import type { CircleArea, Flight } from '@vencejo/core';
import { expect } from 'vitest';
import type { TestPhone } from '../TestPhone';
import { findTokens } from './ActionLog';
import type { ActionLog, LoggedEdit } from './ActionLog';
import type { RecordWrite } from './writeHistory';

export const FREE_FLIGHT_ALLOWANCE = 2;

export interface SimulationResult {
  phones: TestPhone[];
  log: ActionLog;
  writes: RecordWrite[];
}

function listLiveRecords(writes: RecordWrite[]) {
  return [...new Map(writes.map(write => [write.id, write])).values()].filter(
    write => !write.deleted,
  );
}

/** Each write that replaced an earlier one of the same record. */
function listTransitions(writes: RecordWrite[]) {
  return writes.flatMap((after, index) => {
    const before = writes.slice(0, index).findLast(write => write.id === after.id);
    return before ? { before, after } : [];
  });
}

function expectClientsToAgree({ phones, writes }: SimulationResult) {
  const expected = Object.fromEntries(
    listLiveRecords(writes).map(({ id, fields }) => [id, { ...fields, id }]),
  );
  for (const phone of phones) {
    const records = ENTITIES.flatMap(entity => phone.store.listRecords(entity));
    expect(phone.unsyncedEntries).toEqual([]);
    expect(Object.fromEntries(records.map(record => [record.id, record]))).toEqual(expected);
  }
}

function expectNoEditAppliedTwice({ log, writes }: SimulationResult) {
  const edits = listTransitions(writes).filter(
    ({ before, after }) => !before.deleted && !after.deleted,
  );
  // A take-off restates the plan that was flown, and an undeletion restates a whole record.
  const undeletedIds = listTransitions(writes)
    .filter(({ before }) => before.deleted)
    .map(({ after }) => after.id);
  const plainEdits = edits.filter(
    ({ before, after }) =>
      before.fields.actualStart === after.fields.actualStart && !undeletedIds.includes(after.id),
  );
  const addedTokens = plainEdits.flatMap(({ before, after }) =>
    findTokens(after).filter(token => !findTokens(before).includes(token)),
  );
  expect(addedTokens).toEqual([...new Set(addedTokens)]);
  for (const { id } of listLiveRecords(writes)) {
    const toggles = plainEdits.filter(
      ({ before, after }) => after.id === id && before.fields.hasCamera !== after.fields.hasCamera,
    );
    expect(toggles.length).toBeLessThanOrEqual(log.listEvents(id, 'toggled').length);
  }
}

/** Only a real flight or the pilot's own choice brings a deleted record back. */
function expectNoDeletedRecordToReturn({ log, writes }: SimulationResult) {
  const isJustified = ({ id, fields }: RecordWrite) =>
    [id, String(fields.flightId)].some(
      recordId => log.listEvents(recordId, 'flown', 'restored').length > 0,
    );
  const returns = listTransitions(writes).filter(
    ({ before, after }) => before.deleted && !after.deleted,
  );
  expect(returns.filter(({ after }) => !isJustified(after))).toEqual([]);
}

function expectEveryEditAccountedFor({ log, writes }: SimulationResult) {
  const knownTokens = new Set([...findTokens(writes), ...log.lostTokens, ...log.discardedTokens]);
  const isReplacedByAuthor = ({ phone, recordId, target }: LoggedEdit, index: number) =>
    log.listEvents(recordId, 'deleted').some(event => event.phone === phone) ||
    log.edits
      .slice(index + 1)
      .some(
        later => later.phone === phone && later.recordId === recordId && later.target === target,
      );
  const missingEdits = log.edits.filter(
    (edit, index) => !knownTokens.has(edit.token) && !isReplacedByAuthor(edit, index),
  );
  expect(
    missingEdits.map(({ token, target }) => `${token} ${target}`),
    'edits neither applied nor shown',
  ).toEqual([]);
}

function expectOnlyRealConflicts({ log, writes }: SimulationResult) {
  const isContested = ({ phone, recordId, target }: LoggedEdit) => {
    const flightId = writes.find(write => write.id === recordId)?.fields.flightId;
    const rivals = [
      ...log.edits.filter(edit => edit.recordId === recordId && edit.target === target),
      ...log.listEvents(recordId, 'deleted', 'finished'),
      ...log.listEvents(String(flightId), 'deleted'),
      ...(target === 'plan' ? log.listEvents(recordId, 'flown') : []),
    ];
    return rivals.some(rival => rival.phone !== phone);
  };
  const falseConflicts = log.edits.filter(
    edit => log.lostTokens.has(edit.token) && !isContested(edit),
  );
  expect(
    falseConflicts.map(({ token, target }) => `${token} ${target}`),
    'false conflicts',
  ).toEqual([]);
}

function expectFlownFlightsToSurvive({ log, writes }: SimulationResult) {
  const records = listLiveRecords(writes);
  for (const { recordId } of log.events.filter(event => event.kind === 'flown')) {
    const record = records.find(({ id }) => id === recordId);
    expect(record, 'a flown flight, its drone or its checklist').toBeDefined();
    if (record?.entity === 'flight') expect(record.fields.status).toBe('completed');
  }
}

function expectHitsToMatchPlans({ writes }: SimulationResult) {
  for (const { fields } of writes.filter(write => write.entity === 'flight' && !write.deleted)) {
    const { geometry, maxHeightM, zoneHits } = fields as Flight;
    expect(zoneHits[0]?.zoneId).toBe(`${(geometry as CircleArea).radiusM}/${maxHeightM}`);
  }
}

function expectFreeLimitsToHold({ writes }: SimulationResult) {
  const freeWrites = writes.filter(write => write.plan === 'free');
  const submissions = freeWrites.filter(
    ({ fields }) => fields.status === 'planned' || fields.actualStart,
  );
  const droneCounts = freeWrites.map(
    (_, index) =>
      listLiveRecords(freeWrites.slice(0, index + 1)).filter(
        ({ fields }) => fields.status === 'active',
      ).length,
  );
  expect(new Set(submissions.map(write => write.id)).size).toBeLessThanOrEqual(
    FREE_FLIGHT_ALLOWANCE,
  );
  expect(Math.max(...droneCounts)).toBeLessThanOrEqual(2);
}

export function expectInvariants(result: SimulationResult) {
  expectClientsToAgree(result);
  expectNoEditAppliedTwice(result);
  expectNoDeletedRecordToReturn(result);
  expectEveryEditAccountedFor(result);
  expectOnlyRealConflicts(result);
  expectFlownFlightsToSurvive(result);
  expectHitsToMatchPlans(result);
  expectFreeLimitsToHold(result);
}
