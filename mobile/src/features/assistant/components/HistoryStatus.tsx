import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, LoadingState, Stack } from '../../../components/ui';
import { useIsOnline } from '../../../hooks';
import { spacing } from '../../../theme';
import type { History } from '../hooks/useHistory';

/** Offline, a failure needs no notice of its own: the composer explains it. */
export function HistoryStatus({ history }: { history: History }): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useIsOnline() && history.isError;
  if (!history.isLoading && !hasFailed) return null;
  return (
    <Stack style={styles.status}>
      {history.isLoading ? (
        <LoadingState label={t('common.loading')} />
      ) : (
        <Banner
          tone="neutral"
          message={t('assistant.historyFailed')}
          action={{ label: t('common.retry'), onPress: history.retry }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.lg, paddingBottom: 0 } });
