import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button, Card, IconCircle, Row, Stack, Text } from '../../../components/ui';
import { SYNC_STATE_APPEARANCES } from '../appearances';
import type { SyncState } from '../appearances';
import { IssueCard } from '../components/IssueCard';
import type { IssueCardProps } from '../components/IssueCard';
import { RecordLabelList } from '../components/RecordLabelList';
import type { RecordLabel } from '../describeRecord';

interface SyncStatusViewProps {
  state: SyncState;
  lastSyncedTime: string | null;
  issues: IssueCardProps[];
  waitingRecords: RecordLabel[];
  waitingUploads: RecordLabel[];
  onSync(): unknown;
}

export function SyncStatusView({
  state,
  lastSyncedTime,
  issues,
  waitingRecords,
  waitingUploads,
  onSync,
}: SyncStatusViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={<Button label={t('sync.syncNow')} icon={RefreshCw} onPress={onSync} />}
    >
      <Card>
        <Row gap="md">
          <IconCircle {...SYNC_STATE_APPEARANCES[state]} />
          <Stack fill>
            <Text variant="subheading" aria-live="polite">
              {t(`sync.status.${state}`)}
            </Text>
            {lastSyncedTime !== null && (
              <Text variant="caption" color="textSecondary">
                {t('sync.status.lastSynced', { time: lastSyncedTime })}
              </Text>
            )}
          </Stack>
        </Row>
        {(state === 'offline' || state === 'failing') && (
          <Text color="textSecondary">{t('sync.status.savedHere')}</Text>
        )}
      </Card>
      {issues.map(issue => (
        <IssueCard key={`${issue.record.id} ${issue.badge}`} {...issue} />
      ))}
      {waitingRecords.length > 0 && (
        <Card>
          <RecordLabelList title={t('sync.waitingTitle')} records={waitingRecords} />
        </Card>
      )}
      {waitingUploads.length > 0 && (
        <Card>
          <RecordLabelList title={t('sync.uploadsTitle')} records={waitingUploads} />
        </Card>
      )}
    </Screen>
  );
}
