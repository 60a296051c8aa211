import type { MaintenanceAction } from '@vencejo/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section } from '../../../../components/ui';
import { useNextReminderDates } from '../../../reminders';
import type { DroneSummary } from '../../hooks/useDroneSummaries';
import { ActionRow } from './ActionRow';

export interface ActionsSectionProps {
  drone: DroneSummary;
  canEdit: boolean;
  /** Without `actionId`, starts a new action. */
  onEditAction(actionId?: string): void;
  onSetActionStatus(actionId: string, status: MaintenanceAction['status']): Promise<void>;
}

export function ActionsSection({
  drone,
  canEdit,
  onEditAction,
  onSetActionStatus,
}: ActionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const reminderDates = useNextReminderDates();
  return (
    <Section
      title={t('fleet.actions.title')}
      action={
        canEdit && (
          <Button
            compact
            variant="text"
            icon={Plus}
            label={t('fleet.actions.add')}
            onPress={() => onEditAction()}
          />
        )
      }
    >
      <ListCard>
        {drone.schedule.length === 0 && (
          <ListRow
            icon={CalendarClock}
            tone="neutral"
            title={t('fleet.actions.empty')}
            subtitle={canEdit ? t('fleet.actions.emptyHint') : undefined}
          />
        )}
        {drone.schedule.map(item => (
          <ActionRow
            key={item.action.id}
            item={item}
            reminderDate={reminderDates.get(item.action.id)}
            canEdit={canEdit}
            onPress={() => onEditAction(item.action.id)}
            onSetStatus={status => onSetActionStatus(item.action.id, status)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
