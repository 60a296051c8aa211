import {
  activityPageSchema,
  receivedInvitesSchema,
  teamSchema,
  unreadableDroneMinutesSchema,
} from '@vencejo/core';
import type {
  ActivityPage,
  ActivityQuery,
  ApprovalRequest,
  AssignableRole,
  ReceivedInvite,
  TaskRequest,
  TaskStatus,
  Team,
  UnreadableDroneMinutes,
} from '@vencejo/core';
import type { ApiClient } from './client';

export function fetchTeam(api: ApiClient): Promise<Team> {
  return api.requestJson(teamSchema, { url: '/team' });
}

export function fetchActivityPage(api: ApiClient, params: ActivityQuery): Promise<ActivityPage> {
  return api.requestJson(activityPageSchema, { url: '/team/activity', params });
}

export function fetchUnreadableDroneMinutes(api: ApiClient): Promise<UnreadableDroneMinutes> {
  return api.requestJson(unreadableDroneMinutesSchema, { url: '/team/drone-minutes' });
}

export async function renameTeam(api: ApiClient, name: string): Promise<void> {
  await api.http.patch('/team', { name });
}

export async function changeMemberRole(
  api: ApiClient,
  memberId: string,
  role: AssignableRole,
): Promise<void> {
  await api.http.patch(`/team/members/${memberId}`, { role });
}

export async function removeMember(api: ApiClient, memberId: string): Promise<void> {
  await api.http.delete(`/team/members/${memberId}`);
}

export async function decideFlight(api: ApiClient, request: ApprovalRequest): Promise<void> {
  await api.http.post('/team/approvals', request);
}

export async function createTask(api: ApiClient, task: TaskRequest): Promise<void> {
  await api.http.post('/team/tasks', task);
}

export async function setTaskStatus(
  api: ApiClient,
  taskId: string,
  status: TaskStatus,
): Promise<void> {
  await api.http.patch(`/team/tasks/${taskId}`, { status });
}

export async function deleteTask(api: ApiClient, taskId: string): Promise<void> {
  await api.http.delete(`/team/tasks/${taskId}`);
}

export async function sendInvite(api: ApiClient, email: string): Promise<void> {
  await api.http.post('/team/invites', { email });
}

export async function revokeInvite(api: ApiClient, inviteId: string): Promise<void> {
  await api.http.delete(`/team/invites/${inviteId}`);
}

export async function fetchReceivedInvites(api: ApiClient): Promise<ReceivedInvite[]> {
  return (await api.requestJson(receivedInvitesSchema, { url: '/invites' })).invites;
}

export async function answerInvite(
  api: ApiClient,
  inviteId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  await api.http.post(`/invites/${inviteId}/${answer}`);
}
