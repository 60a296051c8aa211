import type { User } from '../records';

type Member = Pick<User, 'id' | 'role'>;

/** The owner and the admins invite, assign tasks, decide on flights and read the activity feed. */
export function isTeamManager({ role }: Pick<User, 'role'>): boolean {
  return role === 'owner' || role === 'admin';
}

export function canRenameTeam(actor: Member): boolean {
  return actor.role === 'owner';
}

export function canChangeMemberRole(actor: Member, target: Member): boolean {
  return actor.role === 'owner' && target.role !== 'owner';
}

/** A member leaves by removing themselves. A team cannot lose its owner. */
export function canRemoveMember(actor: Member, target: Member): boolean {
  if (target.role === 'owner') return false;
  if (actor.id === target.id || actor.role === 'owner') return true;
  return actor.role === 'admin' && target.role === 'pilot';
}
