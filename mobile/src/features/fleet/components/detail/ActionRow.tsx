import type { MaintenanceAction } from '@vencejo/core';
import Bell from 'lucide-react-native/icons/bell';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, SplitRow, Text, Touchable } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { spacing } from '../../../../theme';
import type { ScheduleItem } from '../../hooks/useMaintenanceSchedule';
import { describeDeadline } from '../../labels';
import { DueStateBadge } from '../DueStateBadge';

interface ActionRowProps {
  item: ScheduleItem;
  reminderDate: string | undefined;
  canEdit: boolean;
  onPress(): void;
  onSetStatus(status: MaintenanceAction['status']): Promise<void>;
}

export function ActionRow({
  item: { action, dueState },
  reminderDate,
  canEdit,
  onPress,
  onSetStatus,
}: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isDone = action.status === 'done';
  return (
    <Row style={styles.row}>
      {canEdit && (
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('fleet.actions.toggleDone', { title: action.title })}
          onPress={() => onSetStatus(isDone ? 'open' : 'done')}
          style={styles.checkbox}
        >
          <Icon
            icon={isDone ? CircleCheck : Circle}
            size={24}
            color={isDone ? 'accent' : 'controlOutline'}
          />
        </Touchable>
      )}
      <Touchable disabled={!canEdit} onPress={onPress} style={styles.labels}>
        <SplitRow align="flex-start" trailing={<DueStateBadge dueState={dueState} />}>
          <Text variant="bodyStrong" color={isDone ? 'textSecondary' : 'text'}>
            {action.title}
          </Text>
        </SplitRow>
        <Text variant="caption" color="textSecondary">
          {describeDeadline(action, formatter)}
        </Text>
        {reminderDate !== undefined && (
          <Row gap="xs">
            <Icon icon={Bell} size={14} />
            <Text variant="caption" color="textSecondary">
              {t('fleet.actions.nextReminder', { date: formatter.formatDate(reminderDate) })}
            </Text>
          </Row>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  checkbox: { paddingLeft: 6 },
  labels: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
