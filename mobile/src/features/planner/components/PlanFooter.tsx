import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Row, Stack } from '../../../components/ui';
import { appendTimeZone, useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import type { PlanSettings } from '../hooks/usePlanSettings';
import { ValueButton } from './ValueButton';

interface PlanFooterProps {
  settings: PlanSettings;
  canSave: boolean;
  isSaving: boolean;
  onEditHeight(): void;
  onEditTime(): void;
  onSave(): void;
}

export function PlanFooter({
  settings,
  canSave,
  isSaving,
  onEditHeight,
  onEditTime,
  onSave,
}: PlanFooterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { maxHeightM, plannedStart, durationMin, timeZone } = settings;

  return (
    <Row align="stretch" style={[styles.footer, { paddingBottom }]}>
      <ValueButton
        opensEditor
        label={t('planner.height.label')}
        value={formatter.formatHeight(maxHeightM)}
        onPress={onEditHeight}
        style={styles.setting}
      />
      <ValueButton
        opensEditor
        label={t('planner.time.title')}
        caption={appendTimeZone(
          formatter.formatDay(plannedStart, timeZone),
          plannedStart,
          timeZone,
        )}
        value={`${formatter.formatTime(plannedStart, timeZone)} · ${formatter.formatDuration(durationMin)}`}
        onPress={onEditTime}
        style={[styles.setting, styles.time]}
      />
      <Stack justify="center">
        <Button
          compact
          label={t('common.save')}
          disabled={!canSave}
          loading={isSaving}
          onPress={onSave}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  setting: { borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.control },
  time: { flex: 1 },
});
