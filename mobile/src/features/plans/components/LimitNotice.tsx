import type { LimitId } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, SplitRow, Text, TONE_ICONS, Touchable } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { radii, spacing, tones } from '../../../theme';
import { useAllowance } from '../hooks/useAllowance';

/** Warns that `limit` is nearly or fully used, and links to Plans. Otherwise it renders nothing. */
export function LimitNotice({ limit }: { limit: LimitId }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const { level, remaining } = useAllowance(limit);
  if (level === 'available') return null;

  const isExhausted = level === 'exhausted';
  const tone = isExhausted ? 'warning' : 'accent';
  const message = isExhausted
    ? t(`plans.exhausted.${limit}`)
    : t(`plans.remaining.${limit}`, { count: remaining, size: formatter.formatBytes(remaining) });
  return (
    <Touchable
      onPress={() => navigation.navigate('Plans', isExhausted ? { reason: limit } : undefined)}
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Row>
        <Icon icon={TONE_ICONS[tone]} tone={tone} />
        <SplitRow
          fill
          trailing={
            <Text variant="bodyStrong" color="accent">
              {t('plans.seePlans')}
            </Text>
          }
        >
          <Text>{message}</Text>
        </SplitRow>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
