import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { colors, spacing, tones } from '../../../theme';
import { SYNC_STATE_APPEARANCES } from '../appearances';
import { useSyncState } from '../hooks/useSyncState';
import { useSyncSummary } from '../hooks/useSyncSummary';

/** An ordinary save syncs within this time, and showing it would make the layout jump. */
const SLOW_SYNC_DELAY_MS = 3000;

function useIsSlowSync(isSyncing: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  return isSlow;
}

/** Renders nothing while sync keeps up. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSyncSummary();
  const state = useSyncState(summary);
  const isSlowSync = useIsSlowSync(state === 'syncing');
  if (state === 'synced' || (state === 'syncing' && !isSlowSync)) return null;

  const issueCount = summary.issues.length;
  const waitingCount = summary.waitingEntries.length;
  const { icon, tone } = SYNC_STATE_APPEARANCES[issueCount > 0 ? 'attention' : state];
  const labelParts = [
    state !== 'attention' && t(`sync.status.${state}`),
    issueCount > 0
      ? t('sync.indicator.attention', { count: issueCount })
      : waitingCount > 0 && t('sync.indicator.waiting', { count: waitingCount }),
  ];
  return (
    <Touchable
      testID="sync-indicator"
      onPress={() => navigation.navigate('SyncStatus')}
      style={[styles.bar, { backgroundColor: tones[tone].background }]}
    >
      <Row>
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant="captionStrong" tone={tone} aria-live="polite" style={styles.label}>
          {labelParts.filter(Boolean).join(' · ')}
        </Text>
        <Icon icon={ChevronRight} size={16} tone={tone} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  label: { flex: 1 },
});
