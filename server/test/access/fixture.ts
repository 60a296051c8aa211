import { ENTITIES } from '@vencejo/core';
import type { Entity, Fields } from '@vencejo/core';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../../core/test/support/records';
import { uploadAttachment } from '../support/fileRequests';
import { createRecord } from '../support/syncRequests';
import { createTeamAccounts } from '../support/teamAccounts';
import { assignTask, createInvite, createTestTeam } from '../support/teamRequests';
import type { TestServer } from '../support/testServer';

/** `pilot` owns the records under test. `teamMate` is another pilot of the same team. */
export const MEMBERS = ['owner', 'admin', 'pilot', 'teamMate'] as const;
/** `invitee` has not accepted. `otherOwner` owns another team. `formerMember` was an admin. */
export const OUTSIDERS = ['stranger', 'invitee', 'otherOwner', 'formerMember'] as const;
export const CALLERS = [...MEMBERS, ...OUTSIDERS];
export type Caller = (typeof CALLERS)[number];

const CREATABLE_ENTITIES = ENTITIES.filter(entity => entity !== 'profile');

/** Valid fields for `entity`, referring to the given drone or flight. */
export function buildFields(entity: Entity, ids: { drone?: string; flight?: string }): Fields {
  const { drone: droneId, flight: flightId } = ids;
  const date = '2027-01-04';
  return {
    profile: { name: 'Ana Ruiz' },
    drone: buildDroneFields(),
    maintenanceLog: { droneId, date, kind: 'repair' },
    maintenanceAction: { droneId, title: 'Replace propellers' },
    credential: buildCredentialFields(),
    flight: buildFlightFields({ droneId }),
    checklistRun: { flightId, phase: 'planning', items: [] },
    incident: { flightIds: [flightId], date, type: 'other', severity: 'low', description: 'Bird' },
    permitApplication: { flightId },
  }[entity];
}

/** A team whose pilot has one record of every entity, shared wherever sharing is possible. */
export async function createAccessFixture(server: TestServer) {
  const { owner, pilot, teamId, addMember, createFlight } = await createTestTeam(server);
  const [admin, teamMate, formerMember, stranger, invitee, otherTeam] = await Promise.all([
    addMember('admin'),
    addMember('pilot'),
    addMember('admin'),
    server.createAccount(),
    server.createAccount({ plan: 'pro' }),
    createTeamAccounts(server),
  ]);
  const files = {
    credential: await uploadAttachment(pilot),
    incident: await uploadAttachment(pilot),
  };
  const overrides: Partial<Record<Entity, Fields>> = {
    drone: { teamId },
    flight: { status: 'pending_approval' },
    credential: { attachments: [files.credential] },
    incident: { attachments: [files.incident] },
  };
  const recordIds = { profile: pilot.user.id } as Record<Entity, string>;
  for (const entity of CREATABLE_ENTITIES) {
    const fields = { ...buildFields(entity, recordIds), ...overrides[entity] };
    recordIds[entity] = await createRecord(pilot, entity, fields);
  }
  await owner.api.delete(`/team/members/${formerMember.user.id}`).expect(204);
  return {
    accounts: {
      owner,
      admin,
      pilot,
      teamMate,
      stranger,
      invitee,
      otherOwner: otherTeam.owner,
      formerMember,
    },
    teamId,
    recordIds,
    files,
    draftId: await createFlight(pilot, { status: 'draft' }),
    privateDroneId: await createRecord(pilot, 'drone', buildDroneFields()),
    taskId: await assignTask(owner, pilot),
    inviteId: await createInvite(owner, invitee.user.email),
  };
}

export type AccessFixture = Awaited<ReturnType<typeof createAccessFixture>>;
