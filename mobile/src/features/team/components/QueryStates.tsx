import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState, LoadingState } from '../../../components/ui';
import { useIsOnline } from '../../../hooks';
import { describeError, useFormatter } from '../../../i18n';

/** Stands for a query that has no data yet. */
export function QueryPlaceholder({
  query,
}: {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error) return <LoadingState label={t('common.loading')} />;
  return (
    <EmptyState
      icon={isOnline ? CloudAlert : WifiOff}
      tone="neutral"
      title={t(isOnline ? 'team.loadFailed' : 'common.needsConnection')}
      hint={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

export function LastCopyBanner({ updatedAtMs }: { updatedAtMs: number }): ReactNode {
  const { t } = useTranslation();
  const time = useFormatter().formatDateTime(updatedAtMs);
  return (
    <Banner
      tone="neutral"
      icon={WifiOff}
      title={t('team.noConnection')}
      message={t('team.lastCopy', { time })}
    />
  );
}
