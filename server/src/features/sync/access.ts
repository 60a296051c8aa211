import type { Entity, Fields, User } from '@vencejo/core';
import type { RecordRow } from '../../db/schema/records';

export type Sharing = Pick<RecordRow, 'teamId' | 'audience' | 'assigneeId'>;
type AccessFields = Sharing & Pick<RecordRow, 'ownerId'>;

/** The entities whose audience, when they are shared, is every member. */
const FLEET_ENTITIES: Entity[] = ['drone', 'maintenanceLog', 'maintenanceAction'];

function isSharedWithTeamOf(user: User, row: AccessFields): boolean {
  return row.audience !== null && row.teamId === user.teamId;
}

export function canWriteRecord(user: User, row: AccessFields): boolean {
  return row.ownerId === user.id || (isSharedWithTeamOf(user, row) && row.assigneeId === user.id);
}

export function canReadRecord(user: User, row: AccessFields): boolean {
  if (canWriteRecord(user, row)) return true;
  return isSharedWithTeamOf(user, row) && (row.audience === 'members' || user.role !== 'pilot');
}

/**
 * Whether a row of the user's or their team's streams can be on their phone, because they read it
 * now or once did. A change of role resets the phone's copy, so only the present role counts.
 */
export function canHoldRecord(user: User, row: RecordRow): boolean {
  if (canReadRecord(user, row) || user.role !== 'pilot') return true;
  return FLEET_ENTITIES.includes(row.entity) || row.formerEditorIds.includes(user.id);
}

/** Whether records of `entity` are shared exactly as the record that they refer to is. */
export function inheritsSharing(entity: Entity): boolean {
  return entity !== 'drone' && entity !== 'flight';
}

/** Returns null for a record that only its owner reads. */
export function computeSharing(
  record: { entity: Entity; ownerId: string; fields: Fields },
  referencedRows: RecordRow[],
): Sharing | null {
  const { entity, ownerId, fields } = record;
  if (inheritsSharing(entity)) {
    const parent = referencedRows.find(row => row.audience !== null);
    if (!parent) return null;
    // A flight's owner and its pilot work on each other's checklists and permits.
    const partnerId = parent.assigneeId === ownerId ? parent.ownerId : parent.assigneeId;
    return {
      teamId: parent.teamId,
      audience: parent.audience,
      assigneeId: entity === 'incident' ? null : partnerId,
    };
  }
  const { teamId, pilotId } = fields;
  if (typeof teamId !== 'string') return null;
  if (entity === 'drone') return { teamId, audience: 'members', assigneeId: null };
  return {
    teamId,
    audience: 'admins',
    assigneeId: typeof pilotId === 'string' && pilotId !== ownerId ? pilotId : null,
  };
}
