import { MADRID_TIME_ZONE } from '@vencejo/core';
import type { ChangeResult } from '@vencejo/core';
import type { Formatter } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { isTransientHold } from '../../sync/holds';
import { getReapplyPatch } from '../../sync/lostEdit';
import type { SyncIssue } from '../../sync/syncSummary';
import { describeConflict } from './describeConflict';
import type { DescriptionScope, FieldComparison } from './describeConflict';
import { describeRecord } from './describeRecord';
import type { RecordLabel } from './describeRecord';

export interface IssueDescription {
  record: RecordLabel;
  badge: string;
  reason: string;
  comparisons: FieldComparison[];
  dependents: RecordLabel[];
}

export function isRefusedDeletion({ kind, entry }: SyncIssue): boolean {
  return kind === 'held' && entry.queue[0]?.op === 'delete';
}

function describeHold(formatter: Formatter, hold: ChangeResult): string {
  const { code, limit, max, resetsAt } = hold;
  if (limit === 'drones' || limit === 'flights' || limit === 'storage') {
    const date = resetsAt ? formatter.formatDate(resetsAt, MADRID_TIME_ZONE) : '';
    return i18n.t(`sync.held.limits.${limit}`, { max, date });
  }
  if (isTransientHold(hold)) return i18n.t('sync.held.reasons.transient');
  const reasons: Record<string, string | undefined> = i18n.t('sync.held.reasons', {
    returnObjects: true,
  });
  return reasons[code ?? ''] ?? i18n.t('sync.held.reasons.unknown');
}

function describeReason(formatter: Formatter, issue: SyncIssue): string {
  if (issue.kind === 'held') return describeHold(formatter, issue.hold);
  if (issue.kind === 'deleted') return i18n.t('sync.deleted.reason');
  return i18n.t(getReapplyPatch(issue.entry) ? 'sync.conflict.reason' : 'sync.conflict.locked');
}

export function describeIssueKind(issue: SyncIssue): string {
  return i18n.t(isRefusedDeletion(issue) ? 'sync.held.deletionBadge' : `sync.${issue.kind}.badge`);
}

export function describeIssue(scope: DescriptionScope, issue: SyncIssue): IssueDescription {
  const { store, formatter } = scope;
  return {
    record: describeRecord(store, issue.entry),
    badge: describeIssueKind(issue),
    reason: describeReason(formatter, issue),
    comparisons:
      issue.kind === 'conflict' ? describeConflict(scope, issue.entry, issue.lostEdit) : [],
    dependents: issue.dependents.map(entry => describeRecord(store, entry)),
  };
}
