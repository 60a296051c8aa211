import type { ChecklistPhase, EntityInput, FileRef, PlanId } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import type { TestServer } from '../../server/test/support/testServer';
import { TestPhone } from './TestPhone';

export const TAKE_OFF = { status: 'in_progress', actualStart: '2027-03-01T10:00:00.000Z' } as const;
export const LANDING = { status: 'completed', actualEnd: '2027-03-01T10:25:00.000Z' } as const;

export function buildChecklistRun(flightId: string, phase: ChecklistPhase = 'planning') {
  const items = ['site', 'weather', 'battery'].map(code => ({
    code,
    text: `Check the ${code}`,
    checked: false,
    note: null,
  }));
  return { flightId, phase, items };
}

export function buildIncident(flightId: string): EntityInput<'incident'> {
  return {
    date: '2027-03-01',
    type: 'collision',
    severity: 'low',
    description: 'Bird strike',
    flightIds: [flightId],
  };
}

export function buildAttachment(name: string): FileRef {
  return {
    id: randomUUID(),
    name,
    storageKey: null,
    mime: 'application/pdf',
    sizeBytes: 1000,
    uploadState: 'queued',
  };
}

export function answerChecklistItem(
  phone: TestPhone,
  runId: string,
  code: string,
  answer: { checked?: boolean; note?: string },
) {
  return phone.store.updateRecord('checklistRun', runId, ({ items }) => ({
    items: items.map(item => (item.code === code ? { ...item, ...answer } : item)),
  }));
}

/** Queues the changes that the screens make from the pre-flight checklist to completion. */
export async function flyFlight(phone: TestPhone, flightId: string) {
  const finishChecklist = (phase: ChecklistPhase) =>
    phone.createRecord('checklistRun', {
      ...buildChecklistRun(flightId, phase),
      completedAt: TAKE_OFF.actualStart,
    });
  if (phone.getRecord('flight', flightId)?.status === 'draft')
    await phone.updateRecord('flight', flightId, { status: 'planned' });
  await finishChecklist('preflight');
  await phone.updateRecord('flight', flightId, TAKE_OFF);
  await finishChecklist('postflight');
  await phone.updateRecord('flight', flightId, LANDING);
}

/** Two synced phones of a new account that has a drone, a draft flight and its planning checklist. */
export async function openPhonePair(
  server: TestServer,
  { plan, flight }: { plan?: PlanId; flight?: Partial<EntityInput<'flight'>> } = {},
) {
  const account = await server.createAccount({ plan });
  const first = await TestPhone.open(server.url, account);
  const droneId = await first.createRecord('drone', buildDroneFields());
  const flightId = await first.createRecord('flight', buildFlightFields({ droneId, ...flight }));
  const runId = await first.createRecord('checklistRun', buildChecklistRun(flightId));
  await first.sync();
  return {
    account,
    first,
    second: await TestPhone.open(server.url, account),
    droneId,
    flightId,
    runId,
  };
}
