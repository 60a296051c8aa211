import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { getCascadeParentId } from '../../../store/entry';
import { describeIssueKind } from '../describeIssue';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** Shown while a held or lost edit affects the record or one of its children. */
export function RecordSyncNotice({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const issue = useSyncSummary().issues.find(
    ({ entry, dependents }) =>
      getCascadeParentId(entry) === recordId ||
      [entry, ...dependents].some(({ id }) => id === recordId),
  );
  if (!issue) return null;
  return (
    <Banner
      tone="warning"
      title={describeIssueKind(issue)}
      message={t(`sync.notice.${issue.kind}`)}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }}
    />
  );
}
