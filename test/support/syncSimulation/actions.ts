import type { Entity, EntityRecord } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../../core/test/support/records';
import {
  discardHeldChange,
  discardLostEdit,
  isRetiredOnDiscard,
  reapplyLostEdit,
  restoreDeletedRecord,
} from '../../../mobile/src/sync/resolutions';
import type { SyncIssue } from '../../../mobile/src/sync/syncSummary';
import {
  answerChecklistItem,
  buildAttachment,
  buildChecklistRun,
  flyFlight,
  TAKE_OFF,
} from '../syncScenarios';
import type { TestPhone } from '../TestPhone';
import { findLostTokens, findTokens } from './ActionLog';
import type { ActionLog } from './ActionLog';
import type { Random } from './random';

export interface ActionScope {
  phone: TestPhone;
  random: Random;
  log: ActionLog;
}
type Action = (scope: ActionScope) => Promise<unknown>;

/** Before the history is loaded, screens show only unfinished flights and their checklists. */
function listVisibleRecords<E extends Entity>({ store }: TestPhone, entity: E) {
  if (store.history.isLoaded(entity)) return store.listRecords(entity);
  const flights = store.listUnfinishedFlights();
  const records =
    entity === 'flight' ? flights : flights.flatMap(({ id }) => store.listChecklistRuns(id));
  return records as readonly EntityRecord<E>[];
}

/** Runs `action` on a random record of `entity`, if the phone has one. */
function withRecord<E extends Entity>(
  entity: E,
  action: (scope: ActionScope, record: EntityRecord<E>) => Promise<unknown>,
): Action {
  return async scope => {
    const record = scope.random.pickItem(listVisibleRecords(scope.phone, entity));
    if (record) await action(scope, record);
  };
}

/** The hit's `zoneId` names the radius and height that it was computed for. */
function buildPlan({ phone, random, log }: ActionScope, flightId: string) {
  const radiusM = 10 + log.edits.length;
  const maxHeightM = 30 * (1 + random.drawInteger(3));
  const { geometry, zoneHits } = buildFlightFields({
    geometry: { type: 'Point', coordinates: [-2.75, 39.62], radiusM },
    zoneHits: [
      {
        layer: 'nature',
        zoneId: `${radiusM}/${maxHeightM}`,
        name: log.logEdit(phone, flightId, 'plan'),
      },
    ],
  });
  return { geometry, maxHeightM, zoneHits };
}

function listRunIds(phone: TestPhone, flightId: string) {
  return listVisibleRecords(phone, 'checklistRun')
    .filter(run => run.flightId === flightId)
    .map(run => run.id);
}

const createDrone: Action = ({ phone, log }) => {
  const id = randomUUID();
  return phone.createRecord(
    'drone',
    buildDroneFields({ model: log.logEdit(phone, id, 'model') }),
    id,
  );
};

const createCredential: Action = ({ phone, log }) => {
  const id = randomUUID();
  return phone.createRecord(
    'credential',
    buildCredentialFields({ number: log.logEdit(phone, id, 'number') }),
    id,
  );
};

const createFlight = withRecord('drone', async (scope, drone) => {
  const { phone, log } = scope;
  if (drone.status === 'retired') return;
  const id = randomUUID();
  const title = log.logEdit(phone, id, 'title');
  await phone.createRecord(
    'flight',
    buildFlightFields({ droneId: drone.id, title, ...buildPlan(scope, id) }),
    id,
  );
  await phone.createRecord('checklistRun', buildChecklistRun(id));
});

function editText(entity: 'flight' | 'drone' | 'credential', name: string) {
  return withRecord(entity, ({ phone, log }, { id }) =>
    phone.updateRecord(entity, id, { [name]: log.logEdit(phone, id, name) }),
  );
}

const editPlan = withRecord('flight', async (scope, { id, status }) => {
  if (status === 'draft' || status === 'planned')
    await scope.phone.updateRecord('flight', id, buildPlan(scope, id));
});

const advanceStatus = withRecord('flight', async ({ phone }, { id, status }) => {
  if (status === 'draft') await phone.updateRecord('flight', id, { status: 'planned' });
  if (status === 'planned') await phone.updateRecord('flight', id, { status: 'cancelled' });
});

const completeFlight = withRecord('flight', async ({ phone, log }, { id, status, droneId }) => {
  if (!['draft', 'planned'].includes(status) || !phone.getRecord('drone', droneId!)) return;
  await flyFlight(phone, id);
  log.logEvent('flown', phone, [id, droneId!, ...listRunIds(phone, id)]);
});

/** A value that returns to an earlier one is what lets a repeated change apply twice. */
const toggleCamera = withRecord('drone', ({ phone, log }, { id, hasCamera }) => {
  log.logEvent('toggled', phone, [id]);
  return phone.updateRecord('drone', id, { hasCamera: !hasCamera });
});

const toggleRetirement = withRecord('drone', ({ phone }, { id, status }) =>
  phone.updateRecord('drone', id, { status: status === 'active' ? 'retired' : 'active' }),
);

const writeChecklistNote = withRecord('checklistRun', async ({ phone, random, log }, run) => {
  if (run.completedAt) return;
  const code = random.pickItem(run.items)!.code!;
  await answerChecklistItem(phone, run.id, code, { note: log.logEdit(phone, run.id, code) });
});

const finishChecklist = withRecord('checklistRun', ({ phone, log }, { id }) => {
  log.logEvent('finished', phone, [id]);
  return phone.updateRecord('checklistRun', id, { completedAt: TAKE_OFF.actualStart });
});

const addAttachment = withRecord('credential', ({ phone, log }, { id, attachments }) => {
  const attachment = buildAttachment(log.logEdit(phone, id, randomUUID()));
  return phone.updateRecord('credential', id, { attachments: [...attachments, attachment] });
});

function deleteRecord({ phone, log }: ActionScope, { id }: { id: string }) {
  log.logEvent('deleted', phone, [id, ...listRunIds(phone, id)]);
  return phone.store.deleteRecord(id);
}

const deleteDraft = withRecord('flight', async (scope, flight) => {
  if (flight.status === 'draft') await deleteRecord(scope, flight);
});

const deleteUnusedDrone = withRecord('drone', async (scope, drone) => {
  const { droneTotals } = scope.phone.store.state.getState().startupIndex;
  if (!droneTotals[drone.id]) await deleteRecord(scope, drone);
});

export function discardIssue({ phone, log }: ActionScope, { kind, entry, dependents }: SyncIssue) {
  const children = entry.entity === 'flight' ? dependents : [];
  const discardedQueues = [kind === 'held' && entry.queue, children.map(child => child.queue)];
  for (const token of findTokens(discardedQueues)) log.discardedTokens.add(token);
  // The dialog offers to keep a drone that has flights as a retired one.
  if (isRetiredOnDiscard(phone.store, entry)) log.logEvent('restored', phone, [entry.id]);
  return (kind === 'held' ? discardHeldChange : discardLostEdit)(phone.store, entry.id);
}

const resolveIssue: Action = async scope => {
  const { phone, random, log } = scope;
  const issue = random.pickItem(phone.issues);
  if (!issue || issue.kind === 'held') return;
  const { id, lostEdit } = issue.entry;
  if (random.drawInteger(3) === 0) return discardIssue(scope, issue);
  if (issue.kind === 'conflict') {
    const lostTokens = findLostTokens(lostEdit);
    log.edits.push(...log.edits.filter(edit => lostTokens.includes(edit.token)));
    return reapplyLostEdit(phone.store, id);
  }
  const familyIds = [
    id,
    String(lostEdit?.deletedCopy?.droneId),
    ...issue.dependents.map(entry => entry.id),
  ];
  log.logEvent('restored', phone, [...familyIds, ...listRunIds(phone, id)]);
  return restoreDeletedRecord(phone.store, id);
};

export const SETUP_ACTIONS = [
  createDrone,
  createDrone,
  createFlight,
  createFlight,
  createCredential,
];

const ACTION_WEIGHTS: [Action, number][] = [
  [createDrone, 1],
  [createFlight, 3],
  [editText('flight', 'title'), 3],
  [editText('flight', 'notes'), 2],
  [editText('drone', 'model'), 2],
  [editPlan, 3],
  [advanceStatus, 2],
  [completeFlight, 3],
  [toggleCamera, 3],
  [toggleRetirement, 1],
  [writeChecklistNote, 4],
  [finishChecklist, 1],
  [addAttachment, 2],
  [deleteDraft, 3],
  [deleteUnusedDrone, 2],
  [withRecord('credential', deleteRecord), 1],
  [resolveIssue, 3],
];

export const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<Action>(weight).fill(action),
);
