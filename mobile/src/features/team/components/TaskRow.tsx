import type { TeamTask } from '@vencejo/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTask, setTaskStatus } from '../../../api/team';
import { CheckRow, Icon, IconButton, ListRow, Row, Stack } from '../../../components/ui';
import { requestConfirmation } from '../../../feedback';
import { useRootNavigation, useToday } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useRecord } from '../../../store';
import { useTeamRequest } from '../hooks/useTeamRequest';

interface TaskRowProps {
  task: TeamTask;
  assigneeName?: string;
  canComplete: boolean;
  canDelete: boolean;
}

export function TaskRow({ task, assigneeName, canComplete, canDelete }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { navigate } = useRootNavigation();
  const runRequest = useTeamRequest();
  const today = useToday();
  const flight = useRecord('flight', task.flightId);
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const { id, title, dueDate, status } = task;
  const isOverdue = status === 'open' && dueDate !== null && dueDate < today;
  const dueText =
    dueDate &&
    t(isOverdue ? 'team.tasks.overdue' : 'team.tasks.due', { date: formatter.formatDay(dueDate) });
  const content = {
    title,
    subtitle: [assigneeName, task.flightTitle, dueText].filter(Boolean).join(' · '),
    trailing: isOverdue && <Icon icon={CircleAlert} color="danger" />,
  };

  async function saveStatus(isDone: boolean): Promise<void> {
    setPendingValue(isDone);
    try {
      await runRequest(api => setTaskStatus(api, id, isDone ? 'done' : 'open'));
    } finally {
      setPendingValue(null);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.tasks.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(api => deleteTask(api, id));
  }

  return (
    <Row gap="xs">
      <Stack fill>
        {canComplete ? (
          <CheckRow {...content} value={pendingValue ?? status === 'done'} onChange={saveStatus} />
        ) : (
          <ListRow {...content} />
        )}
      </Stack>
      {flight && (
        <IconButton
          icon={MapPin}
          color="accent"
          label={t('team.tasks.openFlight', { title: flight.title })}
          onPress={() => navigate('FlightDetails', { flightId: flight.id })}
        />
      )}
      {canDelete && (
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('team.tasks.delete', { title })}
          onPress={confirmAndDelete}
        />
      )}
    </Row>
  );
}
